import { METRES_IN } from '@/domain/measures';
import { getSportTraits } from '@/domain/sports';
import { buildStory } from '@/domain/workout/story/buildStory';
import { describeIntervals } from '@/locale/words/describeIntervals';
import { describeBand, describeVerdict, formatMean } from '../intervals/verdictText';
import { createSpanWording, formatRoughLength } from '../splits/roughFigures';
import { buildSplitTable } from '../splits/splitTables';

/**
 * @typedef {object} FactWords
 * @property {string} label As its row shows it
 * @property {string} [value] At the end of that row
 * @property {string} [sentence] The two as one line of text, where there is a value
 */

/** From here, a total of walking or standing is told in whole minutes. */
const IN_WHOLE_MINUTES_S = 120;
const LEAST_TOLD_S = 10;
const MOST_SPELLED_OUT = 9;

const roundTotal = (seconds) =>
  seconds >= IN_WHOLE_MINUTES_S ? Math.round(seconds / 60) * 60 : Math.round(seconds / 5) * 5;

function chooseTally(met, judged, count) {
  if (judged < count) return 'partly';
  if (count === 1) return met ? 'hit' : 'missed';
  if (met === count) return count === 2 ? 'both' : 'all';
  return met === 0 ? 'none' : 'some';
}

function wordIntervals({ intervals, measure, met, judged }, { sport, form, format, t }) {
  const { size, speedMs, powerW } = intervals;
  const count = intervals.reps.length;
  const brief = { sport, count, size, speedMs, ...(measure === 'powerW' && { powerW }) };
  const reps = describeIntervals(brief, form, format, t);
  if (judged === 0) return reps;
  const number = met > 0 && met <= MOST_SPELLED_OUT ? t(`story:target.number.${met}`) : met;
  return t(`story:target.tally.${chooseTally(met, judged, count)}`, { reps, number, met, count: judged });
}

const wordSteadyTarget = ({ lap, verdict }, { form, format, t }) =>
  t('story:target.steady', {
    mean: formatMean(lap, format)[form],
    verdict: describeVerdict(verdict, lap.step.target, form, format, t),
  });

function wordHeadline(headline, wording) {
  const { sport, form, format, t } = wording;
  const { kind, cause, slowerHalf, atM, seconds } = headline;
  if (kind === 'intervals') return wordIntervals(headline, wording);
  if (kind === 'target') return wordSteadyTarget(headline, wording);
  if (kind === 'cause') return t(`story:headline.cause.${cause}.${slowerHalf}`);
  return t(`story:headline.${kind}`, {
    distance: atM && format.roundDistance(atM, format.getDistanceUnit(sport))[form],
    time: seconds && format.timeSpan(seconds)[form],
  });
}

function wordHalves({ halves }, { form, format, t }) {
  const [first, second] = halves.map((half) => format.duration(half.seconds)[form]);
  const [firstHr, secondHr] = halves.map((half) => format.heartRate(half.hrAvg));
  const values = { first, second, firstHr: firstHr.value, secondHr: secondHr[form] };
  const part = halves.every((half) => half.hrAvg) ? 'withPulse' : 'plain';
  return {
    label: t(`story:fact.halves.${part}.label`, values),
    value: `${first} · ${second}`,
    sentence: t(`story:fact.halves.${part}.sentence`, values),
  };
}

function wordSlowSplit({ split, lostS, causes }, { unit, form, format, t }) {
  const kinds = causes.map((cause) => (cause.kind === 'steeperClimb' ? 'climb' : cause.kind));
  const cause = kinds.slice(0, 2).sort().join() === 'climb,headwind' ? 'climbAndHeadwind' : kinds[0];
  const { spentS = 0 } = causes[0];
  const span = createSpanWording([lostS, spentS], form, format, t);
  const label = t(`story:fact.${unit}.${cause}`, { number: split.index, spent: span(spentS) });
  const time = span(lostS);
  return { label, value: `+${time}`, sentence: t('story:fact.slowSplit', { fact: label, time }) };
}

function wordStops({ count, walkedS, stoodS }, { form, format, t }) {
  const [walked, stood] = [walkedS, stoodS].map((seconds) => format.timeSpan(roundTotal(seconds))[form]);
  const what = stoodS < LEAST_TOLD_S ? 'walked' : walkedS < LEAST_TOLD_S ? 'stood' : 'both';
  return { label: t(`story:fact.stops.${what}`, { count, walked, stood }) };
}

const formatRep = (value, measure, { sport, format }) =>
  measure === 'powerW' ? format.amount(value, 'w') : format.tempo(value, sport);

function wordRepTrend({ measure, first, last }, wording) {
  const { sport, form, format, t } = wording;
  if (!getSportTraits(sport).showsPace) {
    const [from, to] = [first, last].map((value) => formatRep(value, measure, wording)[form]);
    return { label: t('story:fact.reps.trend', { first: from, last: to }) };
  }
  // The gap between the two paces as the table rounds them.
  const unitM = format.getSplitM(sport);
  const gapS = Math.abs(Math.round(unitM / last) - Math.round(unitM / first));
  const gap = format.tempo(unitM / gapS, sport);
  const time = form === 'text' ? format.timeSpan(gapS).text + gap.unit : gap.spoken;
  return { label: t(last < first ? 'story:fact.reps.slower' : 'story:fact.reps.faster', { time }) };
}

function wordRepRange({ measure, least, most }, wording) {
  const { sport, form, t } = wording;
  const ends = [least, most].map((value) => formatRep(value, measure, wording));
  const [from, to] = getSportTraits(sport).showsPace ? ends.reverse() : ends;
  if (from.value === to.value) return { label: t('story:fact.reps.same', { tempo: to[form] }) };
  return {
    label: t('story:fact.reps.range', { from: from[form === 'text' ? 'value' : form], to: to[form] }),
  };
}

const wordCutShort = ({ kind, count, index }, { t }) => ({
  label: t(`story:fact.reps.${kind}`, { count, number: index }),
});

function wordTarget({ target, verdict }, { form, format, t }) {
  const band = describeBand(target, form, format, t);
  return { label: verdict.kind === 'unmeasured' ? t('story:target.unmeasured', { band }) : band };
}

const wordLength =
  (key) =>
  ({ distanceM }, { form, format, t }) => ({
    label: t(key, { distance: formatRoughLength(distanceM, format)[form] }),
  });

/** @type {Record<string, (fact: object, wording: object) => FactWords>} */
const FACT_WORDING = {
  vehicle: wordLength('story:fact.vehicle'),
  halves: wordHalves,
  slowSplit: wordSlowSplit,
  stops: wordStops,
  wind: wordLength('story:fact.wind'),
  repTrend: wordRepTrend,
  repRange: wordRepRange,
  skipped: wordCutShort,
  unfinished: wordCutShort,
  target: wordTarget,
};

/**
 * @param {import('@/domain/workout/story/buildStory').Story} story
 * @param {import('../splits/splitTables').SplitTable} splits
 * @param {'text' | 'spoken'} form
 * @returns {{headline: string | null, facts: FactWords[]}}
 */
export function wordStory({ headline, facts }, { sport, kind }, form, format, t) {
  const wording = { sport, unit: kind, form, format, t };
  return {
    headline: headline && wordHeadline(headline, wording),
    facts: facts.map((fact) => FACT_WORDING[fact.kind](fact, wording)),
  };
}

export const findStory = (detail, hours, { kind, rows, explanations }) =>
  buildStory(detail, { splits: rows, explanations, hours, unitM: METRES_IN[kind] });

/**
 * The story as plain lines, for sharing as text.
 * @param {import('@/domain/workout/shapes').WorkoutDetail} detail
 * @returns {{headline: string | null, facts: string[]}}
 */
export function describeStory(detail, hours, format, t) {
  const splits = buildSplitTable(detail, hours, format);
  const { headline, facts } = wordStory(findStory(detail, hours, splits), splits, 'text', format, t);
  return { headline, facts: facts.map(({ label, sentence }) => sentence ?? label) };
}
