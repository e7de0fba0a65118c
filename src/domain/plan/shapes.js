import * as v from 'valibot';
import { PLAN_SPORTS } from '../sports';

export const PLAN_TYPES = ['pace', 'hr', 'speed', 'interval'];
export const TARGET_KINDS = ['pace', 'hr', 'speed'];
const BLOCK_KINDS = ['warmup', 'work', 'recovery', 'cooldown'];
export const MEASURES = ['distance', 'time', 'open'];
export const DISTANCE_UNITS = ['m', 'km', 'mi'];

/**
 * @typedef {object} Target Pace in s/km, so its low end is the faster; heart rate in bpm; speed in km/h.
 * @property {'pace' | 'hr' | 'speed' | null} targetKind Null for no target
 * @property {number | null} targetLow
 * @property {number | null} targetHigh
 * @property {'low' | 'high'} [openEnd] Of a one-sided target: the end that is only its kind's limit
 *
 * @typedef {object} BlockParts
 * @property {'warmup' | 'work' | 'recovery' | 'cooldown'} kind
 * @property {'distance' | 'time' | 'open'} measure An open block ends when the user taps
 * @property {number} amount Metres or seconds; 0 if open
 * @property {'m' | 'km' | 'mi' | null} unit What a distance was typed in, and is shown in on any device
 * @property {number} set Neighbouring work and recovery blocks with the same number repeat together
 * @property {number} repeats The same for all blocks of a set
 * @property {string} [label] The user's own word for it
 * @property {true} [notAfterLast] A recovery that its set's last repeat leaves out
 * @property {number} [group] Neighbouring sets with the same number repeat together, in rounds
 * @property {number} [rounds] The same for all blocks of a group
 * @property {true} [betweenRounds] The recovery that ends each of its group's rounds but the last
 *
 * @typedef {BlockParts & Target} Block
 *
 * @typedef {object} BlockSet A warm-up or cool-down is a set of one.
 * @property {number} repeats
 * @property {BlockSet[]} [sets] Makes it a group: `repeats` rounds of these sets, which hold no sets themselves
 * @property {Block[]} blocks Of a group: the recovery between rounds, if it has one
 *
 * @typedef {object} Plan What the user wrote.
 * @property {string} id
 * @property {string} name
 * @property {'pace' | 'hr' | 'speed' | 'interval'} type
 * @property {import('../sports').Sport} sport One of PLAN_SPORTS
 * @property {boolean} indoor
 * @property {number | null} targetLow In the unit of the type, as in Target; null for intervals
 * @property {number | null} targetHigh
 * @property {'low' | 'high'} [openEnd]
 * @property {Block[]} blocks Empty for all but intervals
 *
 * @typedef {object} LapStep A lap's `step` in a guided run: what the plan asked of it.
 * @property {'warmup' | 'work' | 'recovery' | 'cooldown'} kind
 * @property {string | null} label The user's own word for it
 * @property {{seconds: number} | {distanceM: number} | null} goal Null for an open step
 * @property {{kind: 'pace' | 'hr' | 'speed', low: number | null, high: number | null} | null} target In the units
 *   of Target, so a pace's `low` is the faster. The open end of a one-sided target is null
 * @property {number} round From 1, also outside rounds
 * @property {number} repeat From 1
 * @property {'done' | 'skipped' | 'unfinished'} outcome A step is unfinished if the run ended in it
 */

export const NO_TARGET = { targetKind: null, targetLow: null, targetHigh: null };

const band = {
  targetLow: v.nullable(v.number()),
  targetHigh: v.nullable(v.number()),
  openEnd: v.optional(v.picklist(['low', 'high'])),
};

export const PlanShape = v.object({
  id: v.string(),
  name: v.string(),
  type: v.picklist(PLAN_TYPES),
  sport: v.picklist(PLAN_SPORTS),
  indoor: v.boolean(),
  ...band,
  blocks: v.array(
    v.object({
      kind: v.picklist(BLOCK_KINDS),
      measure: v.picklist(MEASURES),
      amount: v.number(),
      unit: v.nullable(v.picklist(DISTANCE_UNITS)),
      set: v.number(),
      repeats: v.number(),
      targetKind: v.nullable(v.picklist(TARGET_KINDS)),
      ...band,
      label: v.optional(v.string()),
      notAfterLast: v.optional(v.literal(true)),
      group: v.optional(v.number()),
      rounds: v.optional(v.number()),
      betweenRounds: v.optional(v.literal(true)),
    }),
  ),
});

/** @returns {Target} */
export const getPlanTarget = ({ type, targetLow, targetHigh, openEnd }) =>
  type === 'interval' ? NO_TARGET : { targetKind: type, targetLow, targetHigh, openEnd };

/** The block with another's target, or with NO_TARGET. */
export const withTarget = (
  { openEnd: replaced, ...block },
  { targetKind, targetLow, targetHigh, openEnd },
) => ({
  ...block,
  targetKind,
  targetLow,
  targetHigh,
  ...(openEnd && { openEnd }),
});
