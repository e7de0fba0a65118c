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

const midpoint = ({ low, high }) => (low + high) / 2;

/** Rounds an estimate to minutes, or to seconds if it is under two minutes. */
function formatEstimate(seconds, format) {
  if (seconds < 120) return format.amount(seconds, 's');
  return seconds < 3 * 3600 ? format.amount(seconds / 60, 'min') : format.amount(seconds / 3600, 'h', 1);
}

/** In miles on a device that is set to them, and where all of the plan's distances are. */
function formatTotalDistance(metres, blocks, format) {
  const isInMiles =
    format.conventions.distanceUnit === 'mi' || blocks.every(({ unit }) => unit === null || unit === 'mi');
  return format.roundDistance(metres, isInMiles ? 'mi' : metres < 1000 ? 'm' : 'km');
}

function buildTimeFigure({ seconds, isEstimate, openSteps, untimedMetres }, format, t) {
  const time = isEstimate ? formatEstimate(midpoint(seconds), format) : format.duration(seconds.low);
  const isPartial = openSteps > 0 || untimedMetres > 0;
  return {
    label: t('plans:totals.time'),
    value: `${isEstimate ? '≈' : ''}${time.text}${isPartial ? '+' : ''}`,
    spoken: t('plans:totals.spokenTime', {
      time: time.spoken,
      context: isPartial ? 'partial' : isEstimate ? 'estimate' : undefined,
    }),
  };
}

function buildTotalFigures(blocks, totals, format, t) {
  const { steps, seconds, workMetres, workSeconds } = totals;
  const work = [
    workMetres > 0 && formatTotalDistance(workMetres, blocks, format),
    workSeconds > 0 && format.duration(workSeconds),
  ].filter(Boolean);
  const joinWork = (voice) => work.map((figure) => figure[voice]).join(' + ');
  return [
    seconds && buildTimeFigure(totals, format, t),
    work.length > 0 && {
      label: t('plans:totals.work'),
      value: joinWork('text'),
      spoken: t('plans:totals.spokenWork', { amount: joinWork('spoken') }),
    },
    {
      label: t('plans:totals.steps', { count: steps }),
      value: format.number(steps),
      spoken: t('plans:totals.spokenSteps', { count: steps }),
    },
  ].filter(Boolean);
}

/** How far an estimate ranges, and what the totals leave out. */
function listNotes(blocks, { seconds, openSteps, untimedMetres }, format, t) {
  const [from, to] = [seconds?.low, seconds?.high].map((end) => format.duration(end).text);
  const distance = formatTotalDistance(untimedMetres, blocks, format).text;
  return [
    from !== to && t('plans:totals.estimate', { from, to }),
    openSteps > 0 && t('plans:totals.withoutOpen', { count: openSteps }),
    untimedMetres > 0 &&
      (seconds ? t('plans:totals.withoutDistance', { distance }) : t('plans:totals.noEstimate')),
  ].filter(Boolean);
}

/** The plan's profile and the totals that can be calculated from its blocks. */
export function ProfileCard({ sets, sport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useLayoutMetrics();
  const blocks = flattenSets(sets);
  const totals = calculatePlanTotals(blocks);

  return (
    <Card testID="profile" style={styles.card}>
      <ProfileBars sets={sets} sport={sport} width={width - 4 * space.md - 2} height={52} />
      <View style={styles.figures}>
        <FigureRow figures={buildTotalFigures(blocks, totals, format, t)} />
      </View>
      {listNotes(blocks, totals, format, t).map((note, index) => (
        <AppText key={note} variant="small" style={[styles.note, index > 0 && styles.nextNote]}>
          {note}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 12, paddingHorizontal: 0 },
  figures: { alignSelf: 'stretch' },
  note: { textAlign: 'center', paddingHorizontal: space.md },
  nextNote: { marginTop: -space.sm },
});
