import { createWave } from './waves';

const NORTH_LEG_M = 1700;

/** A winding loop of `steps` equal steps, as metres east and north of its start. */
function drawWindingLoop(random, steps, stepM) {
  const lengthM = steps * stepM;
  const bend = createWave(random, [
    [lengthM / 2.3, 0.55],
    [lengthM / 5.1, 0.6],
    [lengthM / 11.7, 0.45],
    [310, 0.25],
  ]);
  const firstHeading = random() * 2 * Math.PI;
  const headings = Array.from(
    { length: steps },
    (_, i) => firstHeading + (2 * Math.PI * i) / steps + bend(i * stepM),
  );
  // Taking the mean drift out of every step closes the loop.
  const mean = (part) => headings.reduce((sum, heading) => sum + part(heading), 0) / steps;
  const [driftEast, driftNorth] = [mean(Math.sin), mean(Math.cos)];
  let [east, north] = [0, 0];
  return headings.map((heading) => {
    const [toEast, toNorth] = [Math.sin(heading) - driftEast, Math.cos(heading) - driftNorth];
    const scale = stepM / Math.hypot(toEast, toNorth);
    return [(east += toEast * scale), (north += toNorth * scale)];
  });
}

/** Due north for over a mile, round a loop, and back south. */
function drawOutAndLoop(random, steps, stepM) {
  const legSteps = Math.ceil(NORTH_LEG_M / stepM);
  const leg = Array.from({ length: legSteps }, (_, i) => (i + 1) * stepM);
  const loop = drawWindingLoop(random, steps - 2 * legSteps, stepM).map(([east, north]) => [
    east,
    north + leg.at(-1),
  ]);
  const [endEast, endNorth] = loop.at(-1);
  return [...leg.map((north) => [0, north]), ...loop, ...leg.map((south) => [endEast, endNorth - south])];
}

/** Scales the times at each step, so that each stretch takes its seconds. */
function scaleTimes(times, stretches, stepM) {
  const scaled = [0];
  for (const { toM, seconds } of stretches) {
    const [from, to] = [scaled.length - 1, Math.round(toM / stepM)];
    const toSeconds = seconds / (times[to] - times[from]);
    for (let i = from + 1; i <= to; i++) scaled.push(scaled[from] + (times[i] - times[from]) * toSeconds);
  }
  return scaled;
}

/**
 * The ground that a sample workout covers, at equal steps along it, with the active time at each.
 * @param {import('./recipes').Recipe} recipe
 */
export function layCourse(recipe, random) {
  const { distanceM, activeSeconds, hillM = 0, efforts = [], sport } = recipe;
  const steps = Math.ceil(distanceM / (sport === 'cycle' ? 50 : 20));
  const stepM = distanceM / steps;
  const points = [[0, 0], ...(recipe.startsNorth ? drawOutAndLoop : drawWindingLoop)(random, steps, stepM)];

  const hills = createWave(random, [
    [distanceM, hillM],
    [distanceM / 3, hillM * 0.55],
    [distanceM / 7, hillM * 0.16],
  ]);
  const legs = createWave(random, [
    [2900, 0.008],
    [730, 0.012],
    [270, 0.01],
  ]);
  const altitude = points.map((_, i) => 30 + 2 * hillM + hills(i * stepM));
  const effort = points.map((_, i) => efforts.find(({ toM }) => (i - 0.5) * stepM < toM)?.speed ?? 1);

  const times = [0];
  for (let i = 1; i <= steps; i++) {
    const gradient = (altitude[i] - altitude[i - 1]) / stepM;
    const hillCost = sport === 'cycle' ? Math.exp(11 * gradient) : 1 + (gradient > 0 ? 5.4 : 3.4) * gradient;
    times.push(times[i - 1] + (hillCost * (1 + legs(i * stepM))) / effort[i]);
  }
  const stretches = efforts[0]?.seconds ? efforts : [{ toM: distanceM, seconds: activeSeconds }];
  return { stepM, points, altitude, effort, activeS: scaleTimes(times, stretches, stepM) };
}
