import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { launchWords } from '@/locale/launchWords';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { EmptyView } from '@/shared/components/feedback/EmptyView';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { COLUMN_WIDTH, ground, space } from '@/shared/theme';

/** Needs no provider, service or loaded catalogue, since any of them may be what failed. */
export function LaunchError({ isRetrying = false, onRetry }) {
  const { language, words } = launchWords();
  return (
    <View role="main" lang={language} style={styles.window}>
      <StatusBar style="dark" />
      <ScrollingPage contentContainerStyle={styles.page}>
        <EmptyView icon="warning" title={words.title} body={words.body}>
          <ActionButton label={words.retry} disabled={isRetrying} onPress={onRetry} />
        </EmptyView>
      </ScrollingPage>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: ground.paper },
  page: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH, paddingTop: 2 * space.lg },
});
