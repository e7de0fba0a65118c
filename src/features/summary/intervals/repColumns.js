import { getLapMetrics } from '@/domain/workout/detail/packedLaps';
import { nameTempoColumn } from '../splits/splitColumns';
import { estimateWidth, layOutColumns } from '../splits/tableLayout';

/**
 * The columns of the table by rep. Each has a heading, and gives a rep's cell as a figure that is shown and heard.
 * One that no rep has a value for is left out.
 */
function listColumns({ by }, sport, format, t) {
  const metrics = getLapMetrics(sport);
  const spokenAs = (key, figure) => ({ value: figure.value, spoken: t(key, { value: figure.spoken }) });
  return [
    {
      name: 'index',
      heading: t('story:reps.column.rep'),
      isStrong: true,
      getCell: ({ index }) => ({
        value: String(index),
        spoken: t('story:reps.spoken.rep', { number: index }),
      }),
    },
    {
      name: 'seconds',
      heading: t('story:splits.column.time'),
      getCell: (rep) => format.duration(rep.seconds),
    },
    // The headline gives the length of reps that are alike in it.
    by !== 'distance' && {
      name: 'distanceM',
      heading: format.distance(0, sport).unit,
      getCell: (rep) => format.distance(rep.distanceM, sport),
    },
    {
      name: 'speedMs',
      heading: nameTempoColumn(sport, format, t),
      isStrong: true,
      getCell: (rep) => format.tempo(rep.speedMs, sport),
    },
    {
      name: 'hrPeak',
      heading: t('story:reps.column.peak'),
      getCell: (rep) => spokenAs('story:reps.spoken.peak', format.heartRate(rep.hrPeak)),
    },
    ...Object.entries(metrics).map(([name, metric]) => ({
      name,
      heading: format.metric(metric, 0, sport).unit,
      getCell: (rep) => format.metric(metric, rep[name], sport),
    })),
  ].filter(Boolean);
}

/** @param {import('@/domain/workout/story/intervals').Intervals} intervals */
export function buildRepColumns(intervals, sport, { width, textScale }, format, t) {
  const { reps } = intervals;
  const list = listColumns(intervals, sport, format, t).filter(({ name }) => reps.some((rep) => rep[name]));
  const byName = (getValue) => Object.fromEntries(list.map((column) => [column.name, getValue(column)]));
  const widths = byName(({ heading, getCell }) =>
    estimateWidth([heading, ...reps.map((rep) => getCell(rep).value)], textScale),
  );
  return {
    list,
    headings: byName(({ heading }) => heading),
    styles: layOutColumns(widths, width, ['distanceM']),
  };
}

/** A recovery is told, never judged: how long it was, how it was taken, and how far the heart rate fell. */
export function describeRecovery({ recovery, hrPeak }, style, form, format, t) {
  const hasFallen = recovery.hrLow !== null && recovery.hrLow < (hrPeak ?? recovery.hrPeak);
  const pulse = format.heartRate(recovery.hrLow);
  return t(`story:reps.recovery.${style}.${hasFallen ? 'withPulse' : 'plain'}`, {
    time: format.duration(recovery.seconds)[form],
    value: form === 'text' ? pulse.value : pulse.spoken,
  });
}
