import { getLapMetrics } from '@/domain/workout/detail/packedLaps';
import { findSharedTarget, judgeRep } from '@/domain/workout/story/verdicts';
import { nameTempoColumn } from '../splits/splitColumns';
import { estimateWidth, layOutColumns } from '../splits/tableLayout';
import { describeBand, describeVerdict, formatSignedGap } from './verdictText';

/** A rep's cell under Target: a tick, or how far off it was. Any other verdict is a word under the row. */
function buildTargetCell(rep, format, t) {
  const { target } = rep.step;
  const verdict = judgeRep(rep, format.unitM);
  const spoken = [
    target && describeBand(target, 'spoken', format, t),
    verdict && describeVerdict(verdict, target, 'spoken', format, t),
  ];
  return {
    value: verdict?.gap ? formatSignedGap(verdict, target, format) : '–',
    isTick: verdict?.kind === 'on',
    spoken: spoken.filter(Boolean).join(', '),
  };
}

/**
 * The columns of the table by rep. Each has a heading, and gives a rep's cell as a figure that is shown and heard.
 * One that no rep has a value for is left out.
 */
function listColumns({ by, reps, started }, sport, format, t) {
  const targets = started.flatMap((rep) => rep.step?.target ?? []);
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
    (by !== 'distance' || reps.length < started.length) && {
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
    targets.some(({ kind }) => kind === 'hr') && {
      name: 'hrAvg',
      heading: t('story:splits.column.heartRate'),
      isStrong: true,
      getCell: (rep) => format.heartRate(rep.hrAvg),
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
    targets.length > 0 && {
      name: 'step',
      heading: t('story:reps.column.target'),
      isStrong: true,
      getCell: (rep) => buildTargetCell(rep, format, t),
    },
  ].filter(Boolean);
}

/** @param {import('@/domain/workout/story/intervals').Intervals} intervals */
export function buildRepColumns(intervals, sport, { width, textScale }, format, t) {
  const reps = intervals.started;
  const list = listColumns(intervals, sport, format, t).filter(({ name }) => reps.some((rep) => rep[name]));
  const byName = (getValue) => Object.fromEntries(list.map((column) => [column.name, getValue(column)]));
  const widths = byName(({ heading, getCell }) =>
    estimateWidth([heading, ...reps.map((rep) => getCell(rep).value)], textScale),
  );
  // Against a plan, the figure that was asked for and its verdict come before the rest.
  const spare = widths.step ? ['cadence', 'powerW', 'distanceM', 'hrPeak'] : ['distanceM'];
  return {
    list,
    sharedTarget: findSharedTarget(reps),
    headings: byName(({ heading }) => heading),
    styles: layOutColumns(widths, width, spare),
  };
}

/** What a guided rep's cells leave unsaid: its label, a band of its own, and why it was not judged. */
export function describeStep(rep, { sharedTarget }, format, t) {
  const { label, target } = rep.step;
  const verdict = judgeRep(rep, format.unitM);
  const isUnjudged = verdict && verdict.kind !== 'on' && !verdict.gap;
  return [
    label,
    target && !sharedTarget && describeBand(target, 'text', format, t),
    isUnjudged && describeVerdict(verdict, target, 'text', format, t),
  ]
    .filter(Boolean)
    .join(' · ');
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
