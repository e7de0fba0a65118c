import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ExportFilesSheet } from '@/features/data/components/ExportFilesSheet';
import { ImportFilesSheet } from '@/features/data/components/ImportFilesSheet';
import { ground, COLUMN_WIDTH } from '@/shared/theme';
import { useFormat } from '@/shared/hooks/useFormat';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import { AppProviders } from './AppProviders';
import { afterFirstPage, onForeground } from './lifecycle';
import { NoticeBar } from './NoticeBar';
import { RootNavigator } from './navigation/RootNavigator';

/** The whole app on the given services, as a phone-width column. */
export function AppFrame({ services }) {
  useEffect(() => afterFirstPage(services), [services]);
  useOnForeground(() => onForeground(services));

  const { language } = useFormat().conventions;
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <AppProviders services={services}>
      <StatusBar style="dark" />
      <View style={styles.window}>
        <View role="main" style={styles.column}>
          <RootNavigator />
          <NoticeBar />
          <ImportFilesSheet />
          <ExportFilesSheet />
        </View>
      </View>
    </AppProviders>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: ground.paper },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
