import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { TickRow } from '@/shared/components/controls/TickRow';
import { Card } from '@/shared/components/layout/Card';
import { useFormat } from '@/shared/hooks/useFormat';
import { useWorkoutDetail } from '@/state/detail/useWorkoutDetail';
import { useWorkoutWeather } from '@/state/detail/useWorkoutWeather';
import { useServices } from '@/state/slice';
import { writeMessage } from './describeForSharing';
import { SharePicture } from './SharePicture';

/**
 * It is mounted anew each time that the sheet opens, so what is private is never added from an earlier time.
 * `ref` gives the picture's view, or `{message}`.
 */
export function SharePreview({ ref, entry, isPicture }) {
  const { t } = useTranslation();
  const services = useServices();
  const { detail } = useWorkoutDetail(entry);
  const workout = { entry, detail, hours: useWorkoutWeather(entry, detail).hours };
  const [withRoute, setWithRoute] = useState(false);
  const isSample = services.weather.kind === 'sample';
  const credit = isSample ? t('common:weatherCredit.sample') : t('common:weatherCredit.name');

  if (!isPicture) return <Message ref={ref} workout={workout} credit={credit} />;
  return (
    <>
      {detail?.route && (
        <View>
          <TickRow label={t('summary:share.addRoute')} checked={withRoute} onChange={setWithRoute} />
          <AppText variant="small">{t('summary:share.routeWarning')}</AppText>
        </View>
      )}
      <SharePicture
        ref={ref}
        workout={workout}
        withRoute={withRoute && Boolean(detail?.route)}
        credit={credit}
      />
    </>
  );
}

function Message({ ref, workout, credit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [withNote, setWithNote] = useState(false);
  const message = writeMessage(workout, { withNote, credit }, format, t);
  useImperativeHandle(ref, () => ({ message }), [message]);
  return (
    <>
      {workout.entry.note && (
        <TickRow label={t('summary:share.addNote')} checked={withNote} onChange={setWithNote} />
      )}
      <Card>
        <AppText selectable testID="share-text">
          {message}
        </AppText>
      </Card>
    </>
  );
}
