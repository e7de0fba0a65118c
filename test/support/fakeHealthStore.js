const PREFIX = 'HKQuantityTypeIdentifier';
export const ROUTE_TYPE = 'HKWorkoutRouteTypeIdentifier';
const ACTIVITIES = { run: 'running', cycle: 'cycling', walk: 'walking', swim: 'swimming' };
const DISTANCES = { cycle: 'DistanceCycling', swim: 'DistanceSwimming' };
const LEVELS = {
  hr: ['HeartRate', 'count/min'],
  runPower: ['RunningPower', 'W'],
  stride: ['RunningStrideLength', 'm'],
  gct: ['RunningGroundContactTime', 'ms'],
  vertOsc: ['RunningVerticalOscillation', 'cm'],
  speed: ['CyclingSpeed', 'm/s'],
  cyclePower: ['CyclingPower', 'W'],
  cycleCadence: ['CyclingCadence', 'count/min'],
};

/** What one source recorded of one quantity, from rows of start, end and value. */
export const quantitySamples = ([name, unit], rows, more) => ({
  type: PREFIX + name,
  unit,
  linked: true,
  start: rows.map((row) => row[0]),
  end: rows.map((row) => row[1]),
  value: rows.map((row) => row[2]),
  ...more,
});

/** A recording as HealthKit would hold it. Instants have fractions of a millisecond, as Swift's do. */
export function inHealthKit(recording) {
  const { id, sport, start, end, series, pauses, laps, route } = recording;
  const at = (seconds) => start + 0.25 + seconds * 1000;
  const source = {
    sourceId: recording.sourceId,
    productType: recording.fromWatch ? 'Watch7,1' : 'iPhone16,1',
  };
  const amounts = ({ t }, amountAt) =>
    Array.from(t, (to, i) => [
      at(pauses.find(([fromS]) => fromS === t[i - 1])?.[1] ?? t[i - 1]),
      at(to),
      i,
    ]).flatMap(([from, to, i]) => (i === 0 ? [] : [[from, to, amountAt(i, to - from)]]));

  const quantities = Object.entries(series).flatMap(([name, column]) => {
    const { t, v } = column;
    if (name === 'distance') {
      const kind = [DISTANCES[sport] ?? 'DistanceWalkingRunning', 'm'];
      return quantitySamples(
        kind,
        amounts(column, (i) => v[i] - v[i - 1]),
        source,
      );
    }
    if (name === 'cadence') {
      return quantitySamples(
        ['StepCount', 'count'],
        amounts(column, (i, ms) => (v[i] * ms) / 60_000),
        source,
      );
    }
    const rows = Array.from(t, (seconds, i) => [at(seconds), at(seconds), v[i]]);
    return LEVELS[name] ? quantitySamples(LEVELS[name], rows, source) : [];
  });

  const event = (type, seconds) => ({ type, start: at(seconds), end: at(seconds) });
  const wholeWorkout = { startS: 0, endS: (end - start) / 1000, activeSeconds: recording.activeSeconds };
  return {
    fields: {
      id,
      ...source,
      sourceName: recording.sourceName,
      activity: ACTIVITIES[sport],
      start: at(0),
      end: end + 0.25,
      duration: recording.activeSeconds,
      distanceM: recording.distanceM ?? undefined,
      indoor: recording.indoor || undefined,
    },
    events: pauses.flatMap(([fromS, toS]) => [event('pause', fromS), event('resume', toS)]),
    steps: (laps.length > 0 ? laps : [wholeWorkout]).map((lap) => ({
      start: at(lap.startS),
      end: at(lap.endS),
      duration: lap.activeSeconds,
      distanceM: lap.distanceM,
    })),
    quantities,
    fixes: Array.from(route?.t ?? [], (seconds, i) => ({
      time: at(seconds),
      lat: route.lat[i],
      lon: route.lon[i],
      alt: series.altitude.v[i],
      horizontalAccuracy: 3,
      verticalAccuracy: 2,
    })),
  };
}

/**
 * Stands in for modules/health-store. It follows Apple's documentation, and has never been held against a phone.
 * A test sets the fields at its head, and calls `add` and `remove`.
 */
export function fakeHealthStore(workouts = []) {
  let log = [...workouts].sort((a, b) => a.fields.start - b.fields.start);
  let asked = [];
  const known = (types) => [ROUTE_TYPE, ...types].filter((type) => !fake.unknownTypes.includes(type));
  const visible = () => (fake.refuses ? [] : log.filter((entry) => entry?.fields));

  function find(id) {
    const workout = visible().find(({ fields }) => fields.id === id);
    if (!workout)
      throw Object.assign(new Error(`There is no workout ${id}`), { code: 'ERR_NO_SUCH_WORKOUT' });
    return workout;
  }

  function mayRead(type) {
    if (fake.unknownTypes.includes(type)) return false;
    if (!asked.includes(type)) throw new Error(`${type} was never asked for`);
    return !fake.refusedTypes.includes(type);
  }

  const reading =
    (read) =>
    async (...args) => {
      if (fake.isLocked) throw Object.assign(new Error('The phone is locked'), { code: 'ERR_HEALTH_LOCKED' });
      return read(...args);
    };

  const fake = {
    isLocked: false,
    refuses: false,
    /** Types that the user has switched off, and those that this version of iOS lacks. */
    refusedTypes: [],
    unknownTypes: [],
    /** The types of each prompt so far. */
    prompts: [],
    add: (workout) => log.push(workout),
    remove(id) {
      log = [...log.map((entry) => (entry?.fields?.id === id ? null : entry)), { deletedId: id }];
    },

    isAvailable: () => true,
    needsPrompt: async (types) => known(types).some((type) => !asked.includes(type)),
    async prompt(types) {
      fake.prompts.push(types);
      asked = [...asked, ...known(types)];
    },
    hasSamples: reading(
      (type) =>
        mayRead(type) &&
        visible().some(({ fixes, quantities }) =>
          type === ROUTE_TYPE ? fixes.length > 0 : quantities.some((each) => each.type === type),
        ),
    ),
    readAnchor: reading(() => String(log.length)),
    readChanges: reading((anchor, limit) => {
      const changes = [];
      let next = Number(anchor);
      for (; next < log.length && changes.length < limit; next++) {
        if (log[next] && !fake.refuses) changes.push(log[next]);
      }
      return {
        workouts: changes.flatMap(({ fields }) => fields ?? []),
        deletedIds: changes.flatMap(({ deletedId }) => deletedId ?? []),
        anchor: String(next),
      };
    }),
    readOlder: reading((before, limit) =>
      visible()
        .map(({ fields }) => fields)
        .filter(({ start }) => start < before)
        .sort((a, b) => b.start - a.start)
        .slice(0, limit),
    ),
    readWorkout: reading((id) => ({ ...find(id).fields, events: find(id).events, steps: find(id).steps })),
    readQuantity: reading((id, type, unit, linked) => {
      if (!mayRead(type)) return [];
      const found = find(id).quantities.filter((each) => each.type === type && (each.linked || !linked));
      if (found.some((each) => each.unit !== unit)) throw new Error(`${type} is not in ${unit}`);
      return found;
    }),
    readRoute: reading((id) =>
      Object.fromEntries(
        ['time', 'lat', 'lon', 'alt', 'horizontalAccuracy', 'verticalAccuracy'].map((column) => [
          column,
          (fake.refusedTypes.includes(ROUTE_TYPE) ? [] : find(id).fixes).map((fix) => fix[column]),
        ]),
      ),
    ),
  };
  return fake;
}
