import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ExportFilesSheet } from '@/features/data/components/ExportFilesSheet';
import { ImportFilesSheet } from '@/features/data/components/ImportFilesSheet';
import { Deferred } from '@/shared/components/layout/Deferred';
import { TapShield } from '@/shared/doubleTap/TapShield';
import { noteTap } from '@/shared/doubleTap/tapShieldStore';
import { ground, COLUMN_WIDTH } from '@/shared/theme';
import { useFormat } from '@/shared/hooks/useFormat';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import { AppProviders } from './AppProviders';
import { afterFirstPage, onForeground } from './lifecycle';
import { NoticeBar } from './NoticeBar';
import { RootNavigator } from './navigation/RootNavigator';

/** Phones send no pointer events, and a mouse sends no touches. */
const TAP_LISTENER = Platform.OS === 'web' ? { onPointerDown: noteTap } : { onTouchStart: noteTap };

/** What the first page does not need: the background work, and the notices and sheets that lie over every screen. */
function AfterFirstPage({ services }) {
  useEffect(() => afterFirstPage(services), [services]);
  return (
    <>
      <NoticeBar />
      <ImportFilesSheet />
      <ExportFilesSheet />
    </>
  );
}

/** The whole app on the given services, as a phone-width column. */
export function AppFrame({ services }) {
  useOnForeground(() => onForeground(services));

  const { language } = useFormat().conventions;
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <AppProviders services={services}>
      <StatusBar style="dark" />
      <View style={styles.window} {...TAP_LISTENER}>
        <View role="main" style={styles.column}>
          <RootNavigator />
          <Deferred render={() => <AfterFirstPage services={services} />} />
        </View>
        <TapShield />
      </View>
    </AppProviders>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', overflow: 'hidden', backgroundColor: ground.paper },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
