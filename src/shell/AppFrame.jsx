import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ExportingSheet } from '@/features/data/components/ExportingSheet';
import { OpeningFilesSheet } from '@/features/data/components/OpeningFilesSheet';
import { ground, COLUMN_WIDTH } from '@/shared/theme';
import { useFormat } from '@/shared/hooks/useFormat';
import { useOnReturn } from '@/shared/hooks/useOnReturn';
import { AppProviders } from './AppProviders';
import { afterFirstPage, onReturnToApp } from './lifecycle';
import { NoticeBar } from './NoticeBar';
import { RootNavigator } from './RootNavigator';

/** The whole app on the given services, as a phone-width column. */
export function AppFrame({ services }) {
  useEffect(() => afterFirstPage(services), [services]);
  useOnReturn(() => onReturnToApp(services));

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
          <OpeningFilesSheet />
          <ExportingSheet />
        </View>
      </View>
    </AppProviders>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: ground.paper },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
