import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { CentredMessage } from '@/shared/components/CentredMessage';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { ScrollingPage } from '@/shared/components/ScrollingPage';
import { Waiting } from '@/shared/components/Waiting';
import { YourDataLink } from '@/shared/components/YourDataLink';
import { useLogbook } from '@/state/logbook/logbook';
import { describeFault } from '@/state/notices';
import { useOpeningFiles } from '@/state/openingFiles';
import { useServices } from '@/state/slice';

export function NoWorkouts() {
  const status = useLogbook((logbook) => logbook.status);
  return (
    <ScreenFrame>
      <ScrollingPage>
        {status === 'loading' ? <Waiting /> : <WhyNone hasFailed={status === 'failed'} />}
      </ScrollingPage>
    </ScreenFrame>
  );
}

function WhyNone({ hasFailed }) {
  const { t } = useTranslation();
  const services = useServices();
  const pickFiles = useOpeningFiles((files) => files.pick);
  const access = useLogbook((logbook) => logbook.access);
  const fault = useLogbook((logbook) => logbook.fault);
  const refresh = useLogbook((logbook) => logbook.refresh);
  const openFile = (
    <ActionButton look="outlined" glyph="file" label={t('common:openFile')} onPress={pickFiles} />
  );

  if (hasFailed) {
    return (
      <CentredMessage glyph="warning" title={t('common:workoutsUnread')} body={describeFault(fault)}>
        <ActionButton label={t('common:retry')} onPress={() => refresh()} />
        {openFile}
        <YourDataLink />
      </CentredMessage>
    );
  }

  return (
    <CentredMessage glyph="watch" title={t('common:noWorkouts')} body={t('summary:empty.body')}>
      {openFile}
      {/* iOS hides a refusal, which looks just like this. */}
      {access === 'unknown' && (
        <>
          <AppText variant="small" style={styles.help}>
            {t('summary:empty.hiddenRefusal')}
          </AppText>
          <ActionButton
            look="plain"
            label={t('common:openSettings')}
            onPress={() => services.health.openSettings()}
          />
        </>
      )}
      <YourDataLink />
    </CentredMessage>
  );
}

const styles = StyleSheet.create({
  help: { textAlign: 'center' },
});
