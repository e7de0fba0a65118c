// The watch's Swift follows the same rules; guidanceCases.json holds both to them.

const SMOOTHING_S = 5;
const TAP_GAP_S = 15;
const SETTLING_S = 15;
/** Just outside the band the needle leans this far, so that a glance tells it from upright. */
const LEAST_LEAN = 0.25;
/** The needle lies flat once the reading is past the band's edge by this share of the edge's value. */
const FULL_LEAN_AT = 0.15;
const ROUNDING = 1e-6;

/**
 * @typedef {ReturnType<typeof import('./sets').expandSteps>} Steps
 *
 * @typedef {object} Tick What happened since the last one.
 * @property {number} seconds
 * @property {number} metres
 * @property {number | null} [speed] A new reading, in metres a second
 * @property {number | null} [hr] A new reading
 * @property {boolean} [paused]
 *
 * @typedef {object} Progress All times are active seconds.
 * @property {number} seconds
 * @property {number} metres
 * @property {number} step Equals the number of steps once the plan is finished
 * @property {number} done Of the step, in its own measure; seconds if it is open
 * @property {{at: number, speed: number | null, hr: number | null}[]} readings
 * @property {number} settlingUntil
 * @property {number} quietUntil
 * @property {'low' | 'high' | 'step' | 'finish' | null} tap What the wrist should feel now
 */

/** @type {Progress} */
export const AT_START = {
  seconds: 0,
  metres: 0,
  step: 0,
  done: 0,
  readings: [],
  settlingUntil: SETTLING_S,
  quietUntil: 0,
  tap: null,
};

/** The mean of the readings of the last 5 seconds, or null if there is none. */
export function smoothed({ readings }, metric) {
  const values = readings.map((reading) => reading[metric]).filter(Number.isFinite);
  return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;
}

function calculateNeedle(progress, band) {
  const reading = band ? smoothed(progress, band.metric) : null;
  if (reading === null) return { reading, zone: null, needle: null };
  const lean = (edge) =>
    LEAST_LEAN + (1 - LEAST_LEAN) * Math.min(1, Math.abs(reading - edge) / (edge * FULL_LEAN_AT));
  if (reading < (band.low ?? -Infinity) - ROUNDING) return { reading, zone: 'low', needle: -lean(band.low) };
  if (reading > (band.high ?? Infinity) + ROUNDING) return { reading, zone: 'high', needle: lean(band.high) };
  return { reading, zone: 'in', needle: 0 };
}

/** Advances by one tick. Time or distance past a step's end carries over to the next step. */
function moveOn(steps, { step, done }, tick) {
  let unspent = 1;
  for (; step < steps.length; step++, done = 0) {
    const { measure, amount } = steps[step].block;
    const gain = unspent * (measure === 'distance' ? tick.metres : tick.seconds);
    if (measure === 'open' || done + gain < amount - ROUNDING) return { step, done: done + gain };
    unspent *= Math.max(0, 1 - (amount - done) / gain);
  }
  return { step, done: 0 };
}

const enterStep = (steps, progress) => ({
  ...progress,
  settlingUntil: progress.seconds + SETTLING_S,
  tap: progress.step < steps.length ? 'step' : 'finish',
});

function addBandTap(steps, progress) {
  const { zone } = calculateNeedle(progress, steps[progress.step]?.block.band);
  if (zone === 'in') return { ...progress, settlingUntil: 0 };
  const mayTap = progress.seconds >= Math.max(progress.settlingUntil, progress.quietUntil) - ROUNDING;
  return zone && mayTap ? { ...progress, tap: zone, quietUntil: progress.seconds + TAP_GAP_S } : progress;
}

/** @type {(steps: Steps, progress: Progress, tick: Tick) => Progress} */
export function advance(steps, progress, tick) {
  if (tick.paused)
    return { ...progress, readings: [], settlingUntil: progress.seconds + SETTLING_S, tap: null };
  const seconds = progress.seconds + tick.seconds;
  const moved = {
    ...progress,
    ...moveOn(steps, progress, tick),
    seconds,
    metres: progress.metres + tick.metres,
    readings: [
      ...progress.readings.filter(({ at }) => at > seconds - SMOOTHING_S + ROUNDING),
      { at: seconds, speed: tick.speed ?? null, hr: tick.hr ?? null },
    ],
    tap: null,
  };
  return moved.step > progress.step ? enterStep(steps, moved) : addBandTap(steps, moved);
}

/** @type {(steps: Steps, progress: Progress) => Progress} */
export const skipStep = (steps, progress) =>
  progress.step < steps.length
    ? enterStep(steps, { ...progress, step: progress.step + 1, done: 0 })
    : { ...progress, tap: null };

/** What the watch's pages show. `needle` runs from −1 (left) through 0 (up) to 1, and is null at rest. */
export function getGuidance(steps, progress) {
  const {
    block = null,
    repeat = null,
    repeats = null,
    round = null,
    rounds = null,
  } = steps[progress.step] ?? {};
  return {
    finished: !block,
    block,
    repeat,
    repeats,
    round,
    rounds,
    left: block && block.measure !== 'open' ? block.amount - progress.done : null,
    next: steps[progress.step + 1]?.block ?? null,
    ...calculateNeedle(progress, block?.band),
  };
}
