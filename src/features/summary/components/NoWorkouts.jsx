import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { EmptyView } from '@/shared/components/feedback/EmptyView';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { Spinner } from '@/shared/components/feedback/Spinner';
import { YourDataLink } from '@/shared/components/controls/YourDataLink';
import { useLogbook } from '@/state/workouts/logbook';
import { describeError } from '@/state/notices';
import { useImportStore } from '@/state/files/importFiles';
import { useServices } from '@/state/slice';

export function NoWorkouts() {
  const status = useLogbook((logbook) => logbook.status);
  return (
    <ScreenFrame>
      <ScrollingPage>
        {status === 'loading' ? <Spinner /> : <WhyNone hasFailed={status === 'failed'} />}
      </ScrollingPage>
    </ScreenFrame>
  );
}

function WhyNone({ hasFailed }) {
  const { t } = useTranslation();
  const services = useServices();
  const pickFiles = useImportStore((files) => files.pick);
  const access = useLogbook((logbook) => logbook.access);
  const error = useLogbook((logbook) => logbook.error);
  const refresh = useLogbook((logbook) => logbook.refresh);
  const openFile = (
    <ActionButton look="outlined" icon="file" label={t('common:openFile')} onPress={pickFiles} />
  );

  if (hasFailed) {
    return (
      <EmptyView icon="warning" title={t('common:workoutsUnread')} body={describeError(error)}>
        <ActionButton label={t('common:retry')} onPress={() => refresh()} />
        {openFile}
        <YourDataLink />
      </EmptyView>
    );
  }

  return (
    <EmptyView icon="watch" title={t('common:noWorkouts')} body={t('summary:empty.body')}>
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
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  help: { textAlign: 'center' },
});
