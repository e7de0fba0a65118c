import * as v from 'valibot';
import { expandSteps } from '@/domain/plan/sets';
import { PLAN_SPORTS } from '@/domain/sports';
import { FileError } from '../FileError';

// The watch writes this file: see docs/watch.md.

/** The watch updates its distance every few seconds. No change for longer than this is a real stop. */
const LONGEST_STALE_S = 10;

const upTo50 = (item) => v.pipe(v.array(item), v.maxLength(50));
const Heading = v.object({
  version: v.literal(1),
  start: v.number(),
  utcOffsetMin: v.number(),
  plan: v.object({
    sport: v.picklist(PLAN_SPORTS),
    indoor: v.boolean(),
    sets: upTo50(
      v.object({
        repeats: v.pipe(v.number(), v.maxValue(50)),
        blocks: upTo50(v.object({ kind: v.string() })),
      }),
    ),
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

/** A lap for each step, and one for whatever was run after the last. */
function readWatchLaps(moments, steps, instantAt) {
  const ends = moments.flatMap(({ t, active, stepEnds = [] }) =>
    stepEnds.map((end) => ({ ...end, t: t - (active - end.active) })),
  );
  const edges = [moments[0], ...ends, moments[moments.length - 1]];
  return edges
    .slice(1)
    .map((to, index) => ({
      start: instantAt(edges[index].t),
      end: instantAt(to.t),
      activeSeconds: to.active - edges[index].active,
      distanceM: to.metres - edges[index].metres,
      rest: steps[index]?.block.kind === 'recovery',
    }))
    .filter(({ activeSeconds }) => activeSeconds > 0);
}

/** @returns {import('../activity').Activity[]} */
export function readWatchRun(bytes) {
  const [first, ...lines] = new TextDecoder().decode(bytes).split('\n');
  const heading = parseLine(first, Heading);
  if (!heading) throw new FileError('damaged');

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
  };
  return [
    {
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
