import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { EmptyView } from '@/shared/components/feedback/EmptyView';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { YourDataLink } from '@/shared/components/controls/YourDataLink';
import { amber, space } from '@/shared/theme';
import { useLogbook } from '@/state/workouts/logbook';
import { mayRead } from '@/state/workouts/entries';
import { getNoticeStore } from '@/state/notices';
import { useImportStore } from '@/state/files/importFiles';
import { useServices } from '@/state/slice';

/** Blocks a workout screen while health access is missing. Workouts stored in the app need no access, so they still show. */
export function HealthGate({ children }) {
  const { t } = useTranslation();
  const services = useServices();
  const pickFiles = useImportStore((files) => files.pick);
  const access = useLogbook((logbook) => logbook.access);
  const hasKept = useLogbook((logbook) => logbook.hasKept);
  const { health } = services;
  const problem = access === 'unavailable' ? 'unavailable' : 'denied';

  function openSettings() {
    const notices = getNoticeStore(services).getState();
    if (health.kind === 'sample') notices.show({ text: t('onboarding:blocked.noSettings') });
    else health.openSettings().catch(notices.showError);
  }

  if (!mayRead(access) && !hasKept) {
    return (
      <ScreenFrame>
        <ScrollingPage>
          <EmptyView
            icon="heart"
            title={t(`onboarding:blocked.${problem}.title`)}
            body={t(
              `onboarding:blocked.${problem}.${health.kind === 'healthConnect' ? 'healthConnect' : 'body'}`,
            )}
          >
            <ActionButton label={t('common:openSettings')} onPress={openSettings} />
            <ActionButton look="outlined" icon="file" label={t('common:openFile')} onPress={pickFiles} />
            <YourDataLink />
          </EmptyView>
        </ScrollingPage>
      </ScreenFrame>
    );
  }

  return (
    <>
      {children}
      {!mayRead(access) && (
        <View style={styles.reminder}>
          <AppText variant="small">{t(`onboarding:blocked.${problem}.title`)}</AppText>
          <ActionButton look="plain" label={t('common:openSettings')} onPress={openSettings} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reminder: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: amber.tint,
  },
});
