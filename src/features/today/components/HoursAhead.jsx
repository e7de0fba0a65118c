import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { adviseOuting } from '@/domain/score/outing';
import { dayNumber } from '@/domain/score/outlook';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { space } from '@/shared/theme';
import { useOutingSettings } from '../hooks/useOutingSettings';
import { HourRow } from './HourRow';
import { WhenToGoCard } from './WhenToGoCard';

/** When to go, over the hours until midnight. Both follow the toggle for tomorrow, and once today is over show only that. */
export const HoursAhead = memo(function HoursAhead({ outlook, activity, now, place, onOpenHour }) {
  const { t } = useTranslation();
  const { minutes, wakingHours } = useOutingSettings(activity);
  // A day, not a flag, so that at midnight tomorrow becomes today.
  const [chosenDay, setChosenDay] = useState(null);
  const nextDay = dayNumber(now) + 1;
  const wantsTomorrow = chosenDay === nextDay;
  const todayIsOver = Boolean(outlook.best?.tomorrow);
  const day = todayIsOver || wantsTomorrow ? 'tomorrow' : 'today';

  const advice = useMemo(
    () => adviseOuting(outlook, { activity, minutes, wakingHours, now }),
    [outlook, activity, minutes, wakingHours, now],
  );
  // The row is the costly part, so it follows the card in slices.
  const rowHours = useDeferredValue(outlook[day].hours);
  const rowOuting = useDeferredValue(advice[day].outing);

  return (
    <>
      <WhenToGoCard outlook={outlook} advice={advice} day={day} activity={activity} place={place} />
      <SectionHeading title={day === 'tomorrow' ? t('today:tomorrow') : t('today:untilMidnight')}>
        {!todayIsOver && (
          <ActionButton
            look="plain"
            style={styles.toggle}
            label={wantsTomorrow ? t('today:showToday') : t('today:showTomorrow')}
            onPress={() => setChosenDay(wantsTomorrow ? null : nextDay)}
          />
        )}
      </SectionHeading>
      <HourRow hours={rowHours} outing={rowOuting} onOpen={onOpenHour} />
    </>
  );
});

const styles = StyleSheet.create({
  toggle: { marginVertical: -space.sm },
});
