import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { flattenSets } from '@/domain/plan/sets';
import { calculatePlanTotals } from '@/domain/plan/totals';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { FigureRow } from '@/shared/components/layout/FigureRow';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { space } from '@/shared/theme';
import { ProfileBars } from '../ProfileBars';

const isExact = (span) => span !== null && span.low === span.high;
const midpoint = ({ low, high }) => (low + high) / 2;

/** Rounds an estimate to minutes, or to seconds if it is under two minutes. */
function formatEstimate(seconds, format) {
  if (seconds < 120) return format.amount(seconds, 's');
  return seconds < 3 * 3600 ? format.amount(seconds / 60, 'min') : format.amount(seconds / 3600, 'h', 1);
}

/** Metric work stays metric on any device, as its blocks do. */
function formatWorkDistance(metres, blocks, format) {
  if (blocks.some((block) => block.kind === 'work' && block.unit === 'mi'))
    return format.roundDistance(metres, 'mi');
  return format.roundDistance(metres, metres < 1000 ? 'm' : 'km');
}

function buildTotalFigures(blocks, { steps, seconds, workMetres, workSeconds }, format, t) {
  const time =
    seconds && (isExact(seconds) ? format.duration(seconds.low) : formatEstimate(midpoint(seconds), format));
  const work = isExact(workMetres)
    ? formatWorkDistance(workMetres.low, blocks, format)
    : isExact(workSeconds) && format.duration(workSeconds.low);
  const hasWork = blocks.some((block) => block.kind === 'work');
  return [
    time && {
      label: t('plans:totals.time'),
      value: isExact(seconds) ? time.text : `≈${time.text}`,
      spoken: t('plans:totals.spokenTime', {
        time: time.spoken,
        context: isExact(seconds) ? undefined : 'estimate',
      }),
    },
    hasWork &&
      work && {
        label: t('plans:totals.work'),
        value: work.text,
        spoken: t('plans:totals.spokenWork', { amount: work.spoken }),
      },
    {
      label: t('plans:totals.steps', { count: steps }),
      value: format.number(steps),
      spoken: t('plans:totals.spokenSteps', { count: steps }),
    },
  ].filter(Boolean);
}

/** The plan's profile and the totals that can be calculated from its blocks. */
export function ProfileCard({ sets, sport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useLayoutMetrics();
  const blocks = flattenSets(sets);
  const totals = calculatePlanTotals(blocks);
  const { seconds } = totals;
  const [from, to] = seconds ? [seconds.low, seconds.high].map(format.duration) : [];

  return (
    <Card testID="profile" style={styles.card}>
      <ProfileBars sets={sets} sport={sport} width={width - 4 * space.md - 2} height={52} />
      <View style={styles.figures}>
        <FigureRow figures={buildTotalFigures(blocks, totals, format, t)} />
      </View>
      {!isExact(seconds) && (
        <AppText variant="small" style={styles.note}>
          {seconds
            ? t('plans:totals.estimate', { from: from.text, to: to.text })
            : t('plans:totals.noEstimate')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 12, paddingHorizontal: 0 },
  figures: { alignSelf: 'stretch' },
  note: { textAlign: 'center', paddingHorizontal: space.md },
});
