import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { wallClock } from '@/domain/measures';
import { toInlineText } from '@/locale/inlineText';
import { nameWorkout } from '@/locale/words/nameWorkout';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { AccessibleGroup } from '@/shared/components/layout/AccessibleGroup';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { amber, ink, space } from '@/shared/theme';
import { useServices } from '@/state/slice';
import { MedalChip } from './MedalChip';

const ROOM_FOR_LONG_DAY = 385;
const LONG_NAME = 24;

export function WorkoutHeading({ entry, onNewer, onOlder, onMenu, onMark }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { now } = useServices();
  const { isCompact, room } = useLayoutMetrics();
  const { start, utcOffsetMin } = entry;
  const isThisYear = wallClock(start, utcOffsetMin).getUTCFullYear() === wallClock(now()).getUTCFullYear();
  const dayThisYear = room < ROOM_FOR_LONG_DAY ? format.shortDay : format.day;
  const day = (isThisYear ? dayThisYear : format.shortDayInYear)(start, utcOffsetMin);

  const name = nameWorkout(entry, t);

  const origin = [
    // A title takes the sport's place as the name.
    entry.title && t(`common:workout.${entry.sport}`),
    format.time(start, utcOffsetMin),
    entry.sample ? t('common:sampleWorkouts') : toInlineText(entry.sourceName),
    entry.leftOut && t('summary:leftOut'),
  ];

  return (
    <View style={styles.heading}>
      <View style={isCompact ? styles.stacked : styles.row}>
        <View style={!isCompact && styles.grown}>
          <AppText variant="label" testID="workout-date">
            {day}
          </AppText>
          <AppText variant="small">{origin.filter(Boolean).join(' · ')}</AppText>
        </View>
        <View style={styles.controls}>
          <TurnButton testID="newer-workout" icon="left" label={t('summary:newer')} onPress={onNewer} />
          <TurnButton testID="older-workout" icon="right" label={t('summary:older')} onPress={onOlder} />
          <RoundButton testID="summary-menu" icon="more" label={t('summary:menu.open')} onPress={onMenu} />
        </View>
      </View>

      <View style={[styles.row, styles.wrapping]}>
        <View style={[styles.row, styles.name]}>
          <AppText
            variant={name.length > LONG_NAME ? 'statement' : 'pageTitle'}
            role="heading"
            aria-level={1}
            style={styles.shrunk}
          >
            {name}
          </AppText>
          {entry.favourite && (
            <AccessibleGroup label={t('summary:favourite')}>
              <Icon name="star" filled color={amber.line} />
            </AccessibleGroup>
          )}
        </View>
        {entry.medals.length > 0 && <MedalChip entry={entry} onMark={onMark} />}
      </View>
    </View>
  );
}

function TurnButton({ onPress, ...button }) {
  return <RoundButton bare color={ink.soft} disabled={!onPress} onPress={onPress || undefined} {...button} />;
}

const styles = StyleSheet.create({
  // Over the tall line of the figure below, which would take the medal's taps.
  heading: { zIndex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  stacked: { flexDirection: 'column-reverse' },
  wrapping: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm, minHeight: 44 },
  grown: { flex: 1 },
  shrunk: { flexShrink: 1 },
  name: { gap: space.sm, maxWidth: '100%' },
  controls: { flexDirection: 'row', justifyContent: 'flex-end' },
});
