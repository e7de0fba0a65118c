import { METRES_PER_DEGREE, RADIANS, wrapDegrees } from '@/domain/workout/geo';

const DEFAULT_LEG = { speedMs: 1000 / 300, headingDeg: 0, gradient: 0 };

/**
 * An exact recording, leg by leg. By default it is a 5 km run due north on the flat at 5:00 /km.
 *
 * A leg is `{ distanceM or seconds, speedMs or paceS (a km), headingDeg, gradient, rest, ...metrics }`,
 * where a metric is such as `hr: 150`. A pause is `{ pauseS, movedM }`, and has no samples.
 *
 * @param {object} recipe Whatever else it holds replaces that field of the recording, such as `id` or `start`
 * @param {('route' | 'distance' | 'altitude' | 'totals' | 'pauses')[]} [recipe.without] What the source lacks
 * @param {boolean} [recipe.lapPerLeg]
 * @returns {import('@/domain/workout/shapes').Recording}
 */
export function buildRecording({
  legs = [{ distanceM: 5000 }],
  without = [],
  stepS = 1,
  from = { lat: 52, lon: 5, altitude: 20 },
  lapPerLeg = false,
  ...fields
} = {}) {
  const rows = [];
  const [pauses, laps] = [[], []];
  let at = { t: 0, distance: 0, altitude: 20, ...from };

  const moved = (metres, headingDeg) => {
    const lat = at.lat + (metres * Math.cos(headingDeg * RADIANS)) / METRES_PER_DEGREE;
    const east = (metres * Math.sin(headingDeg * RADIANS)) / Math.cos(((at.lat + lat) / 2) * RADIANS);
    return { lat, lon: wrapDegrees(at.lon + east / METRES_PER_DEGREE) };
  };

  for (const leg of legs) {
    if (leg.pauseS) {
      pauses.push([at.t, at.t + leg.pauseS]);
      at = { ...at, ...moved(leg.movedM ?? 0, 90), t: at.t + leg.pauseS };
      continue;
    }
    const { distanceM, seconds, paceS, speedMs, headingDeg, gradient, rest, ...metrics } = {
      ...DEFAULT_LEG,
      ...leg,
    };
    const speed = paceS ? 1000 / paceS : speedMs;
    const legS = seconds ?? distanceM / speed;
    const after = (time) => ({
      t: at.t + time,
      distance: at.distance + speed * time,
      altitude: at.altitude + speed * time * gradient,
      ...moved(speed * time, headingDeg),
    });
    if (rows.at(-1)?.t === at.t) rows.pop();
    for (let k = 0; k * stepS < legS - 1e-6; k++) rows.push({ ...after(k * stepS), ...metrics });
    laps.push({ startS: at.t, endS: at.t + legS, activeSeconds: legS, distanceM: speed * legS, rest });
    at = after(legS);
    rows.push({ ...at, ...metrics });
  }

  const has = (part) => !without.includes(part);
  const column = (name) => rows.map((row) => row[name] ?? NaN);
  const t = column('t');
  const names = new Set();
  for (const row of rows) for (const name in row) names.add(name);
  const metrics = [...names].filter((name) => has(name) && !['t', 'lat', 'lon'].includes(name));
  const start = fields.start ?? Date.UTC(2026, 4, 10, 7);
  return {
    id: 'built',
    sourceId: 'test.watch',
    sourceName: 'Test watch',
    sport: 'run',
    indoor: false,
    fromWatch: true,
    start,
    end: start + Math.round(at.t * 1000),
    utcOffsetMin: 120,
    activeSeconds: has('totals') ? laps.reduce((sum, lap) => sum + lap.activeSeconds, 0) : null,
    distanceM: has('totals') ? at.distance : null,
    avgHr: null,
    series: Object.fromEntries(metrics.map((name) => [name, { t, v: column(name) }])),
    route: has('route') ? { t, lat: column('lat'), lon: column('lon') } : null,
    pauses: has('pauses') ? pauses : [],
    breaks: [],
    laps: lapPerLeg ? laps : [],
    ...fields,
  };
}

/** Weather for the hours from the default recording's start, one for each change given. */
export const weatherHours = (...changes) =>
  changes.map((change, k) => ({
    hour: new Date(Date.UTC(2026, 4, 10, 7 + k)).toISOString(),
    tempC: 14,
    feelsC: 13,
    windMs: 0,
    windFromDeg: 0,
    ...change,
  }));
