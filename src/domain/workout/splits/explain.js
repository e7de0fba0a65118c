import { sum } from 'd3-array';
import { METRES_IN } from '@/domain/measures';
import { getSportTraits } from '@/domain/sports';
import { findMedian, memoiseByRef } from '../columns';
import { findIntervals } from '../story/intervals';
import { attributeSeconds, STEP_S } from './attribution';
import { nameHill, nameWind, noteGround } from './causeKinds';
import { measureConditions, measureStops } from './conditions';
import { getModelSpeed } from './effort';

/**
 * @typedef {object} Cause
 * @property {'hill' | 'wind' | 'walking' | 'standing'} of
 * @property {import('./causeKinds').SlowingKind | import('./causeKinds').SpeedingKind} kind
 * @property {number | null} lowS Positive and in steps of 5; null where the sport's causes are only named
 * @property {number | null} highS The same as `lowS`, unless the wind gives a range
 * @property {number} [heightM] The climb or drop
 * @property {number} [dropM] Where it went both up and down
 * @property {number} [lengthM] The part that went into the wind, or with it
 * @property {number} [spentS] How long was walked or stood
 *
 * @typedef {object} Explanation
 * @property {'slower' | 'faster' | 'typical'} verdict Typical is within 5 s over a split, or a group of them. A
 *   short split and a lap go by their pace over a whole split
 * @property {number} typicalMs The speed that it is held against
 * @property {number} lostS Whole seconds against that, over the row's true length; a gain is negative
 * @property {Cause[]} causes The largest first. They never add up to more than was lost or gained
 * @property {number | null} restS What they leave unexplained, and 0 if under 5 s; null where the sport's causes are only named
 * @property {{hill: boolean, wind: boolean}} known Which causes could be looked at
 * @property {ReturnType<noteGround>} ground
 * @property {Record<'walking' | 'standing', {spentS: number, usualS: number}>} stops How long, here and over as
 *   much of the typical split
 */

const UNMEASURED = { hill: null, windLow: null, windHigh: null };
const NO_STOPS = { stoodS: 0, walkedS: 0, walkingCostS: 0, walkedHillS: 0 };

const getPace = (row) => 1 / row.speedMs;
const isJudged = (row) => row.speedMs && !row.inVehicle && !row.rest;

/** The medians over the peers: of each share, and of each stop's cost in seconds a metre. */
function findTypical(peers, { getConditions, getStops }) {
  const pace = findMedian(peers.map(getPace));
  const findUsual = (values) => (values.length ? findMedian(values) : 0);
  const typical = { pace };
  for (const name of Object.keys(UNMEASURED))
    typical[name] = findUsual(peers.map((row) => getConditions(row)[name]).filter(Number.isFinite));
  const stops = peers.map((row) => getStops(row, pace));
  for (const name of Object.keys(NO_STOPS))
    typical[name] = findUsual(peers.map((row, k) => stops[k][name] / row.distanceM));
  return typical;
}

/** What each cause would cost a slow row, or save a fast one. Stops were measured; hill and wind are models. */
function predictCauses(row, own, typical, { isSlower, flatS }) {
  const sign = isSlower ? 1 : -1;
  const fromShare = (name) => sign * (own[name] - typical[name]) * flatS;
  const fromStops = (name) => sign * (own[name] - typical[name] * row.distanceM);
  const between = (a, b = a) => ({ lowS: Math.max(0, Math.min(a, b)), highS: Math.max(a, b) });
  return {
    measured: [
      {
        of: 'standing',
        kind: isSlower ? 'standing' : 'lessStanding',
        spentS: own.stoodS,
        ...between(fromStops('stoodS')),
      },
      {
        of: 'walking',
        kind: isSlower ? 'walking' : 'lessWalking',
        spentS: own.walkedS,
        ...between(fromStops('walkingCostS')),
      },
    ],
    modelled: [
      own.hill !== null && {
        of: 'hill',
        ...nameHill(row, own, typical, isSlower),
        ...between(fromShare('hill') + fromStops('walkedHillS')),
      },
      own.windLow !== null && {
        of: 'wind',
        ...nameWind(row, own, typical, isSlower),
        ...between(fromShare('windLow'), fromShare('windHigh')),
      },
    ].filter(Boolean),
  };
}

const sumClaimed = (causes) => sum(causes, (cause) => cause.highS);
const bySize = (a, b) => b.lowS + b.highS - (a.lowS + a.highS);

function explain(row, own, typical, { sport, unitM }) {
  const isTimed = getSportTraits(sport).splitCauses === 'timed';
  const slowerBy = getPace(row) - typical.pace;
  const lostS = Math.round(slowerBy * row.distanceM) || 0;
  const wholeS = Math.abs(lostS);
  const isSlower = slowerBy > 0;
  const isTypical = Math.round(Math.abs(slowerBy) * (unitM ?? row.distanceM)) < STEP_S;
  const base = {
    verdict: isTypical ? 'typical' : isSlower ? 'slower' : 'faster',
    typicalMs: 1 / typical.pace,
    lostS,
    causes: [],
    restS: isTimed ? 0 : null,
    known: { hill: own.hill !== null, wind: own.windLow !== null },
    ground: null,
    stops: {
      walking: { spentS: own.walkedS, usualS: typical.walkedS * row.distanceM },
      standing: { spentS: own.stoodS, usualS: typical.stoodS * row.distanceM },
    },
  };
  if (isTypical || wholeS < STEP_S) return base;

  const flatPace = isTimed ? typical.pace / (1 + typical.hill) : 1 / getModelSpeed(sport);
  const { measured, modelled } = predictCauses(row, own, typical, {
    isSlower,
    flatS: row.distanceM * flatPace,
  });
  const stops = attributeSeconds(measured, wholeS);
  const leftS = wholeS - sumClaimed(stops);
  const causes = [...stops, ...(leftS < STEP_S ? [] : attributeSeconds(modelled, leftS))].sort(bySize);
  const restS = wholeS - sumClaimed(causes);
  const isHillBlameless = isSlower && !causes.some((cause) => cause.of === 'hill');
  const ground = isHillBlameless ? noteGround(row, own, typical, isTimed) : null;
  if (!isTimed)
    return { ...base, ground, causes: causes.map((cause) => ({ ...cause, lowS: null, highS: null })) };
  return { ...base, causes, restS: restS < STEP_S ? 0 : restS, ground };
}

/** @param {(row: object) => {peers: object[] | null, unitM?: number}} compare `unitM` compares it by pace */
function explainRows(detail, rows, hours, compare) {
  const { sport } = detail;
  const hasCauses = (row) => getSportTraits(sport).splitCauses && row.fromM !== null;
  const speedMs = getModelSpeed(sport, findMedian(rows.filter(isJudged).map((row) => row.speedMs)));
  const getConditions = memoiseByRef((row) =>
    hasCauses(row) ? measureConditions(detail, row, hours, speedMs) : UNMEASURED,
  );
  const getStops = (row, pace) => (hasCauses(row) ? measureStops(detail, row, pace) : NO_STOPS);
  const getTypical = memoiseByRef((peers) => findTypical(peers, { getConditions, getStops }));
  return rows.map((row) => {
    const { peers, unitM } = isJudged(row) ? compare(row) : {};
    if (!peers) return null;
    const typical = getTypical(peers);
    return explain(row, { ...getConditions(row), ...getStops(row, typical.pace) }, typical, { sport, unitM });
  });
}

/**
 * Each split against the workout's median whole split, or each of `groups` against as many of those.
 * @param {import('./splits').Split[]} splits
 * @returns {(Explanation | null)[]} One for each; null for one that was driven, or with fewer than two whole splits
 */
export function explainSplits(detail, splits, { hours, groups }) {
  const whole = splits.filter((split) => split.isWhole && isJudged(split));
  return explainRows(detail, groups ?? splits, hours, (row) =>
    whole.length >= 2 ? { peers: whole, unitM: row.isWhole ? undefined : whole[0].distanceM } : {},
  );
}

const isNear = (a, b, share) => Math.abs(a - b) <= a * share;

/**
 * Each lap, by pace, against the median of those as long or as far. A rep is held against other reps only.
 * @returns {(Explanation | null)[]} One for each; null for a recovery, a warm-up or a cool-down, and with fewer than three alike
 */
export function explainLaps(detail, laps, { hours, unitM = METRES_IN.km }) {
  const repLaps = findIntervals(detail)?.reps.flatMap((rep) => rep.lapIndexes.map((k) => laps[k]));
  const efforts = (repLaps ?? laps).filter(isJudged);
  return explainRows(detail, laps, hours, (lap) => {
    const alike = efforts.filter(
      (other) => isNear(lap.distanceM, other.distanceM, 0.1) || isNear(lap.seconds, other.seconds, 0.05),
    );
    return efforts.includes(lap) && alike.length >= 3 ? { peers: alike, unitM } : {};
  });
}
