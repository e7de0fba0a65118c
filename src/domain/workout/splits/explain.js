import { sum } from 'd3-array';
import { getSportTraits } from '@/domain/sports';
import { attributeSeconds, STEP_S } from './attribution';
import { findMedian } from '../columns';
import { CHEST_WIND_SHARES, calculateSlopeFactor, calculateWindFactor } from './effort';
import { buildStretches } from './stretches';

/**
 * @typedef {object} Cause
 * @property {'hill' | 'wind'} of
 * @property {'climb' | 'lessDescent' | 'headwind' | 'lessTailwind' | 'descent' | 'lessClimb' | 'tailwind' |
 *   'lessHeadwind'} kind The first four slow a split. "Less" is against the typical split, as when a flat
 *   kilometre is fast because the others went uphill
 * @property {number | null} lowS Positive and in steps of 5; null where the sport's causes are only named
 * @property {number | null} highS The same as `lowS`, unless the wind gives a range
 * @property {number} [heightM] How far it climbed, or for a fast split descended
 *
 * @typedef {object} Explanation
 * @property {'slower' | 'faster' | 'typical'} verdict Typical is within 5 s
 * @property {number} lostS Whole seconds against the typical pace, over the split's true length; a gain is negative
 * @property {Cause[]} causes The largest first. They never add up to more than was lost or gained
 * @property {number | null} restS What they leave unexplained, and 0 if under 5 s; null where the sport's causes are only named
 * @property {{hill: boolean, wind: boolean}} known Which causes could be looked at
 * @property {number} [steepDescentM] On a slow split of a run that is not fully explained: how far it dropped
 *   so steeply that runners brake. The model counts every descent as a gain, so this has no seconds
 */

/** The models are for running. Other sports use them at this speed, only to see whether a cause stands out. */
const REFERENCE_SPEED_MS = 1000 / 300;
const KINDS = {
  hill: { slower: ['climb', 'lessDescent'], faster: ['descent', 'lessClimb'] },
  wind: { slower: ['headwind', 'lessTailwind'], faster: ['tailwind', 'lessHeadwind'] },
};
/** A cause has its plain name if the split's own hill or wind makes up this share of it. */
const OWN_SHARE = 1 / 4;

const BRAKING_GRADIENT = -0.12;
/** A split is a steep descent if this share of its length is. */
const STEEP_SHARE = 1 / 3;

const getPace = (row) => row.seconds / row.distanceM;

/** The share of time that `factor` adds over a split, or null where what it needs is unknown. */
function calculateAddedShare(stretches, needs, factor) {
  if (stretches.some((stretch) => stretch[needs] === null)) return null;
  const addedM = sum(stretches, (stretch) => stretch.lengthM * (factor(stretch) - 1));
  return addedM / sum(stretches, (stretch) => stretch.lengthM);
}

function measureConditions(detail, row, hours, speedMs) {
  if (row.fromM === null || row.toM <= row.fromM || !getSportTraits(detail.sport).splitCauses) return {};
  const stretches = buildStretches(detail, row, hours);
  const [windLow, windHigh] = CHEST_WIND_SHARES.map((share) =>
    calculateAddedShare(stretches, 'headwindMs', ({ headwindMs }) =>
      calculateWindFactor(speedMs, headwindMs * share),
    ),
  );
  const steep = stretches.filter(({ riseM, lengthM }) => riseM / lengthM <= BRAKING_GRADIENT);
  const isSteep = sum(steep, (stretch) => stretch.lengthM) >= (row.toM - row.fromM) * STEEP_SHARE;
  return {
    steepDescentM: isSteep ? -sum(steep, (stretch) => stretch.riseM) : 0,
    hill: calculateAddedShare(stretches, 'riseM', ({ riseM, lengthM }) =>
      calculateSlopeFactor(riseM / lengthM),
    ),
    windLow,
    windHigh,
    climbM: sum(stretches, ({ riseM }) => Math.max(0, riseM)),
    descentM: sum(stretches, ({ riseM }) => Math.max(0, -riseM)),
  };
}

function findTypical(peers, conditions) {
  const median = (name) => {
    const shares = peers.map((row) => conditions.get(row)[name]).filter(Number.isFinite);
    return shares.length ? findMedian(shares) : 0;
  };
  const pace = findMedian(peers.map(getPace));
  return { pace, hill: median('hill'), windLow: median('windLow'), windHigh: median('windHigh') };
}

function explain(row, own, typical, isTimed) {
  const lostS = Math.round(row.seconds - typical.pace * row.distanceM) || 0;
  const wholeS = Math.abs(lostS);
  const known = { hill: Number.isFinite(own.hill), wind: Number.isFinite(own.windLow) };
  if (wholeS < STEP_S) return { verdict: 'typical', lostS, causes: [], restS: isTimed ? 0 : null, known };

  const verdict = lostS > 0 ? 'slower' : 'faster';
  const flatS = row.distanceM * (isTimed ? typical.pace / (1 + typical.hill) : 1 / REFERENCE_SPEED_MS);
  const toSeconds = (share) => Math.sign(lostS) * share * flatS;
  const predict = (of, ends) => {
    const [lowS, highS] = ends.map((end) => toSeconds(own[end] - typical[end]));
    const kind = KINDS[of][verdict][toSeconds(own[ends[0]]) >= lowS * OWN_SHARE ? 0 : 1];
    return { of, kind, lowS: Math.max(0, Math.min(lowS, highS)), highS: Math.max(lowS, highS) };
  };
  const predicted = [
    known.hill && { ...predict('hill', ['hill', 'hill']), heightM: lostS > 0 ? own.climbM : own.descentM },
    known.wind && predict('wind', ['windLow', 'windHigh']),
  ].filter(Boolean);

  if (!isTimed) {
    const causes = attributeSeconds(predicted, Infinity).map((cause) => ({
      ...cause,
      lowS: null,
      highS: null,
    }));
    return { verdict, lostS, causes, restS: null, known };
  }
  const causes = attributeSeconds(predicted, wholeS);
  const restS = causes.reduce((left, cause) => left - cause.highS, wholeS);
  if (restS < STEP_S) return { verdict, lostS, causes, restS: 0, known };
  const { steepDescentM } = own;
  return { verdict, lostS, causes, restS, known, ...(lostS > 0 && steepDescentM > 0 && { steepDescentM }) };
}

/** @param {(row: object) => object[] | null} peersOf The rows that one is compared with */
function explainRows(detail, rows, hours, peersOf) {
  const timed = rows.filter((row) => row.speedMs);
  const isTimed = getSportTraits(detail.sport).splitCauses === 'timed';
  const speedMs = isTimed ? findMedian(timed.map((row) => row.speedMs)) : REFERENCE_SPEED_MS;
  const conditions = new Map(timed.map((row) => [row, measureConditions(detail, row, hours, speedMs)]));
  const typicals = new Map();
  return rows.map((row) => {
    const peers = row.speedMs && peersOf(row);
    if (!peers) return null;
    if (!typicals.has(peers)) typicals.set(peers, findTypical(peers, conditions));
    return explain(row, conditions.get(row), typicals.get(peers), isTimed);
  });
}

/**
 * Each split against the workout's median whole split.
 * @param {import('./splits').Split[]} splits
 * @returns {(Explanation | null)[]} One for each; null with fewer than two whole splits
 */
export function explainSplits(detail, splits, { hours }) {
  const whole = splits.filter((split) => split.isWhole && split.speedMs);
  return explainRows(detail, splits, hours, () => (whole.length >= 2 ? whole : null));
}

const isNear = (a, b, share) => Math.abs(a - b) <= a * share;

/**
 * Each lap against the median of those like it, so that a repeat is not compared with a recovery.
 * @returns {(Explanation | null)[]} One for each; null for a recovery, or with fewer than three alike
 */
export function explainLaps(detail, laps, { hours }) {
  const efforts = laps.filter((lap) => lap.speedMs && !lap.rest);
  return explainRows(detail, laps, hours, (lap) => {
    const alike = efforts.filter(
      (other) => isNear(lap.distanceM, other.distanceM, 0.1) && isNear(lap.speedMs, other.speedMs, 0.25),
    );
    return !lap.rest && alike.length >= 3 ? alike : null;
  });
}
