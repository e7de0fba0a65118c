import * as v from 'valibot';
import { PLAN_SPORTS } from '../sports';

export const PLAN_TYPES = ['pace', 'hr', 'speed', 'interval'];
export const TARGET_KINDS = ['pace', 'hr', 'speed'];
const BLOCK_KINDS = ['warmup', 'work', 'recovery', 'cooldown'];
export const DISTANCE_UNITS = ['m', 'km', 'mi'];

/**
 * @typedef {object} Target Pace in s/km, so its low end is the faster; heart rate in bpm; speed in km/h.
 * @property {'pace' | 'hr' | 'speed' | null} targetKind Null for no target
 * @property {number | null} targetLow
 * @property {number | null} targetHigh
 *
 * @typedef {object} BlockParts
 * @property {'warmup' | 'work' | 'recovery' | 'cooldown'} kind
 * @property {'distance' | 'time'} measure
 * @property {number} amount Metres or seconds
 * @property {'m' | 'km' | 'mi' | null} unit What a distance was typed in, and is shown in on any device
 * @property {number} set Neighbouring work and recovery blocks with the same number repeat together
 * @property {number} repeats The same for all blocks of a set
 *
 * @typedef {BlockParts & Target} Block
 * @typedef {{repeats: number, blocks: Block[]}} BlockSet A warm-up or cool-down is a set of one
 *
 * @typedef {object} Plan What the user wrote.
 * @property {string} id
 * @property {string} name
 * @property {'pace' | 'hr' | 'speed' | 'interval'} type
 * @property {import('../sports').Sport} sport One of PLAN_SPORTS
 * @property {boolean} indoor
 * @property {number | null} targetLow In the unit of the type, as in Target; null for intervals
 * @property {number | null} targetHigh
 * @property {Block[]} blocks Empty for all but intervals
 */

export const NO_TARGET = { targetKind: null, targetLow: null, targetHigh: null };

const band = { targetLow: v.nullable(v.number()), targetHigh: v.nullable(v.number()) };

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
      measure: v.picklist(['distance', 'time']),
      amount: v.number(),
      unit: v.nullable(v.picklist(DISTANCE_UNITS)),
      set: v.number(),
      repeats: v.number(),
      targetKind: v.nullable(v.picklist(TARGET_KINDS)),
      ...band,
    }),
  ),
});

/** @returns {Target} */
export const getPlanTarget = ({ type, targetLow, targetHigh }) =>
  type === 'interval' ? NO_TARGET : { targetKind: type, targetLow, targetHigh };
