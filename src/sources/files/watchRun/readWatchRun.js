import * as v from 'valibot';
import { countSteps, expandSteps } from '@/domain/plan/sets';
import { TARGET_KINDS } from '@/domain/plan/shapes';
import { fromEffortBand } from '@/domain/plan/targets';
import { LIMITS } from '@/domain/plan/validate';
import { getSportTraits, PLAN_SPORTS } from '@/domain/sports';
import { FileError } from '../FileError';

// The watch writes this file: see docs/watch.md.

/** The watch updates its distance every few seconds. No change for longer than this is a real stop. */
const LONGEST_STALE_S = 10;

/** The file's times and distances are rounded to thousandths. */
const ROUNDING = 0.01;

const upTo50 = (item) => v.pipe(v.array(item), v.maxLength(50));
const Band = v.object({
  shows: v.picklist(TARGET_KINDS),
  low: v.nullish(v.number()),
  high: v.nullish(v.number()),
});
const blockSet = {
  repeats: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(LIMITS.repeats)),
  blocks: upTo50(
    v.object({
      kind: v.string(),
      measure: v.string(),
      amount: v.number(),
      label: v.string(),
      band: v.nullish(Band),
    }),
  ),
};
const InnerSet = v.object({ ...blockSet, sets: v.optional(v.never()) });
const Heading = v.object({
  version: v.literal(1),
  start: v.number(),
  utcOffsetMin: v.number(),
  plan: v.object({
    name: v.string(),
    sport: v.picklist(PLAN_SPORTS),
    indoor: v.boolean(),
    sets: upTo50(v.object({ ...blockSet, sets: v.optional(upTo50(InnerSet)) })),
  }),
});
const progress = { active: v.number(), metres: v.number() };
const Moment = v.object({ t: v.number(), ...progress, stepEnds: v.optional(v.array(v.object(progress))) });

/** Null for a line that a crash cut short. */
function parseLine(line, shape) {
  try {
    const value = JSON.parse(line);
    return v.is(shape, value) ? value : null;
  } catch {
    return null;
  }
}

/** Repeating a distance until the next one comes would read as stopping and sprinting. */
function dropRepeatedDistances(moments) {
  const distances = Float64Array.from(moments, ({ metres }) => metres);
  for (let from = 0, to = 1; to < moments.length; to++) {
    if (moments[to].metres === moments[from].metres) continue;
    if (moments[to].active - moments[from].active <= LONGEST_STALE_S) distances.fill(NaN, from + 1, to);
    from = to;
  }
  return distances;
}

function readWatchPauses(moments, instantAt) {
  const pauses = [];
  let pausedAt = null;
  for (const { t, mark } of moments) {
    if (mark === 'pause') pausedAt ??= t;
    if (mark !== 'resume' || pausedAt === null) continue;
    pauses.push([instantAt(pausedAt), instantAt(t)]);
    pausedAt = null;
  }
  return pauses;
}

const GOAL_FIELDS = { time: 'seconds', distance: 'distanceM' };

/**
 * Only a skip ends a step short of its goal, and an open step is done whenever it ends.
 * @returns {import('@/domain/plan/shapes').LapStep}
 */
function readLapStep({ block, round, repeat }, covered, endsRun) {
  const { kind, measure, amount, label, hasOwnLabel, band } = block;
  const field = GOAL_FIELDS[measure];
  const isDone = !field || covered[field] >= amount - ROUNDING;
  return {
    kind,
    label: hasOwnLabel ? label : null,
    goal: field ? { [field]: amount } : null,
    target: band
      ? {
          kind: band.shows,
          ...fromEffortBand(band.shows, { low: band.low ?? null, high: band.high ?? null }),
        }
      : null,
    round,
    repeat,
    outcome: isDone ? 'done' : endsRun ? 'unfinished' : 'skipped',
  };
}

/** A lap for each step, and one for whatever was run after the last. */
function readWatchLaps(moments, steps, instantAt) {
  const ends = moments.flatMap(({ t, active, stepEnds = [] }) =>
    stepEnds.map((end) => ({ ...end, t: t - (active - end.active) })),
  );
  const edges = [moments[0], ...ends, moments[moments.length - 1]];
  return edges
    .slice(1)
    .map((to, index) => {
      const [from, step] = [edges[index], steps[index]];
      const covered = { seconds: to.active - from.active, distanceM: to.metres - from.metres };
      return {
        start: instantAt(from.t),
        end: instantAt(to.t),
        activeSeconds: covered.seconds,
        distanceM: covered.distanceM,
        rest: step?.block.kind === 'recovery',
        ...(step && { step: readLapStep(step, covered, index === ends.length) }),
      };
    })
    .filter(({ activeSeconds }) => activeSeconds > 0);
}

/** @returns {import('../activity').Activity[]} */
export function readWatchRun(bytes) {
  const [first, ...lines] = new TextDecoder().decode(bytes).split('\n');
  const heading = parseLine(first, Heading);
  if (!heading || countSteps(heading.plan.sets) > LIMITS.steps) throw new FileError('damaged');

  const { start, utcOffsetMin, plan } = heading;
  const moments = [{ t: 0, active: 0, metres: 0 }, ...lines.flatMap((line) => parseLine(line, Moment) ?? [])];
  const last = moments[moments.length - 1];
  const instantAt = (seconds) => start + Math.round(seconds * 1000);
  const column = (name) => Float64Array.from(moments, (moment) => moment[name] ?? NaN);
  const points = {
    time: column('t').map(instantAt),
    distance: dropRepeatedDistances(moments),
    speed: column('speed'),
    hr: column('hr'),
    lat: column('lat'),
    lon: column('lon'),
    altitude: column('alt'),
    // The watch counts steps. Given as strides, as other files do, a slow cadence is not doubled by mistake.
    cadence: column('cadence').map((count) => (getSportTraits(plan.sport).onFoot ? count / 2 : count)),
    cyclePower: column('power'),
    stride: column('stride'),
    gct: column('gct'),
    vertOsc: column('vertOsc'),
  };
  return [
    {
      title: plan.name,
      sport: plan.sport,
      indoor: plan.indoor,
      sourceName: 'Apple Watch',
      fromWatch: true,
      utcOffsetMin,
      activeSeconds: last.active,
      distanceM: last.metres,
      points: [points],
      pauses: readWatchPauses(moments, instantAt),
      laps: readWatchLaps(moments, expandSteps(plan.sets), instantAt),
    },
  ];
}
