import { getUsualSpeed } from './effortProfile';

/** Effort runs from minus this to plus this; 0 is the middle of the target. */
export const MOST_EFFORT = 10;

const USUAL_HR = { warmup: 125, work: 165, recovery: 135, cooldown: 120 };
/** The most effort goes this share beyond the band, which is enough to lay the needle flat. */
const OVERSHOOT = 0.2;

/** A one-sided target is simulated as a band this much of its edge wide. */
const ONE_SIDED_WIDTH = 0.06;

const closeBand = ({ low, high }) => ({
  low: low ?? high * (1 - ONE_SIDED_WIDTH),
  high: high ?? low * (1 + ONE_SIDED_WIDTH),
});

function simulateReading({ low, high }, effort, second) {
  const [middle, reach] = [(low + high) / 2, (high - low) / 2];
  // Raw readings jitter, which is what the smoothing is for.
  const jitter = Math.sin(second * 1.3) * Math.min(reach, middle * 0.03);
  return middle + Math.max(-0.8 * middle, (effort / MOST_EFFORT) * (reach + middle * OVERSHOOT)) + jitter;
}

/**
 * One second of a made-up athlete, for the preview.
 * @param {import('./watchMessage').WatchBlock} block
 * @returns {import('./guidance').Tick}
 */
export function simulateTick({ kind, band }, sport, effort, second) {
  const getBand = (metric, usual) =>
    band?.metric === metric ? closeBand(band) : { low: usual * 0.98, high: usual * 1.02 };
  const speed = simulateReading(getBand('speed', getUsualSpeed(kind, sport)), effort, second);
  return {
    seconds: 1,
    metres: speed,
    speed,
    hr: simulateReading(getBand('hr', USUAL_HR[kind]), effort, second),
  };
}
