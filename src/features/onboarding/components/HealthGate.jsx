import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { CentredMessage } from '@/shared/components/CentredMessage';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { ScrollingPage } from '@/shared/components/ScrollingPage';
import { YourDataLink } from '@/shared/components/YourDataLink';
import { amber, space } from '@/shared/theme';
import { useLogbook } from '@/state/logbook/logbook';
import { mayRead } from '@/state/logbook/view';
import { noticesOf } from '@/state/notices';
import { useOpeningFiles } from '@/state/openingFiles';
import { useServices } from '@/state/slice';

/** Blocks a workout screen while health access is missing. Kept workouts need no access, so they still show. */
export function HealthGate({ children }) {
  const { t } = useTranslation();
  const services = useServices();
  const pickFiles = useOpeningFiles((files) => files.pick);
  const access = useLogbook((logbook) => logbook.access);
  const hasKept = useLogbook((logbook) => logbook.hasKept);
  const { health } = services;
  const problem = access === 'unavailable' ? 'unavailable' : 'denied';

  function openSettings() {
    const notices = noticesOf(services).getState();
    if (health.kind === 'sample') notices.show({ text: t('onboarding:blocked.noSettings') });
    else health.openSettings().catch(notices.showFault);
  }

  if (!mayRead(access) && !hasKept) {
    return (
      <ScreenFrame>
        <ScrollingPage>
          <CentredMessage
            glyph="heart"
            title={t(`onboarding:blocked.${problem}.title`)}
            body={t(
              `onboarding:blocked.${problem}.${health.kind === 'healthConnect' ? 'healthConnect' : 'body'}`,
            )}
          >
            <ActionButton label={t('common:openSettings')} onPress={openSettings} />
            <ActionButton look="outlined" glyph="file" label={t('common:openFile')} onPress={pickFiles} />
            <YourDataLink />
          </CentredMessage>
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
