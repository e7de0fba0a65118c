import { getSportTraits } from '@/domain/sports';
import { buildSplits } from '@/domain/workout/splits/splits';
import { findIntervals } from '@/domain/workout/story/intervals';
import { findSharedTarget, judgeRep } from '@/domain/workout/story/verdicts';
import { describeBand, describeVerdict } from '../intervals/verdictText';

/** A marathon still goes by the kilometre; anything longer in larger steps. */
const MOST_ROWS = 43;
const STEPS = [1, 5, 10, 50, 100];
/** The last few strides have no pace to speak of. */
const SHORTEST_SHARE = 0.01;

export const joinParts = (parts) => parts.filter(Boolean).join(' · ');

const wordEffort = ({ speedMs, hrAvg }, sport, format) => [
  speedMs && format.tempo(speedMs, sport).text,
  hrAvg && format.heartRate(hrAvg).text,
];

function listReps(reps, sport, format, t) {
  const shared = findSharedTarget(reps);
  const wordBand = (target) => target && describeBand(target, 'text', format, t);
  const lines = reps.map((rep) => {
    const { label, target } = rep.step ?? {};
    const verdict = judgeRep(rep, format.unitM);
    const planned = [
      !shared && wordBand(target),
      verdict && describeVerdict(verdict, target, 'text', format, t),
    ];
    const length = [
      rep.distanceM && format.distance(rep.distanceM, sport).text,
      format.duration(rep.seconds).text,
    ];
    return `${rep.index}. ${joinParts([label, ...length, ...wordEffort(rep, sport, format), ...planned])}`;
  });
  return shared ? [wordBand(shared), ...lines] : lines;
}

function listSplits(detail, format) {
  const { sport, distanceM } = detail;
  const splitM = format.getSplitM(sport);
  const unitM = splitM * (STEPS.find((step) => distanceM / (splitM * step) <= MOST_ROWS) ?? STEPS.at(-1));
  const wordEnd = getSportTraits(sport).inPool ? (toM) => format.distance(toM, sport) : format.roundDistance;
  return buildSplits(detail, { unitM })
    .filter((split) => split.distanceM >= splitM * SHORTEST_SHARE)
    .map((split) => joinParts([wordEnd(split.toM).text, ...wordEffort(split, sport, format)]));
}

/** The lines of a message that give an interval workout's reps, or else the splits, under their heading. */
export function listRows(detail, format, t) {
  const intervals = findIntervals(detail);
  if (intervals) return [t('summary:share.reps'), ...listReps(intervals.started, detail.sport, format, t)];
  const splits = listSplits(detail, format);
  return splits.length > 1 ? [t('summary:share.splits'), ...splits] : [];
}
