const EXERCISE_TYPES = { run: [56, 57], cycle: [8, 9], walk: [79, 79], swim: [73, 74], other: [0, 0] };
const SAMPLED = {
  hr: ['HeartRate', (beatsPerMinute) => ({ beatsPerMinute })],
  speed: ['Speed', (inMetersPerSecond) => ({ speed: { inMetersPerSecond } })],
  runPower: ['Power', (inWatts) => ({ power: { inWatts } })],
  cyclePower: ['Power', (inWatts) => ({ power: { inWatts } })],
  cadence: ['StepsCadence', (rate) => ({ rate })],
  cycleCadence: ['CyclingPedalingCadence', (revolutionsPerMinute) => ({ revolutionsPerMinute })],
};
const HISTORY = 'ReadHealthDataHistory';
const CHANGES_A_PAGE = 3;

const refusal = (code, message) => Object.assign(new Error(message), { code });

/** A recording as Health Connect would hold it: a session first, then records that only time and origin tie to it. */
export function inHealthConnect(recording) {
  const { id, sport, start, end, indoor, series, pauses, laps, route } = recording;
  const at = (seconds) => new Date(start + seconds * 1000).toISOString();
  const over = (fromS, toS) => ({ startTime: at(fromS), endTime: at(toS) });
  const device = recording.fromWatch ? { type: 1, manufacturer: null, model: recording.sourceName } : null;
  const metadata = { id, dataOrigin: recording.sourceId, device };
  const whole = { ...over(0, (end - start) / 1000), metadata };

  const session = {
    recordType: 'ExerciseSession',
    ...whole,
    startZoneOffset: null,
    exerciseType: EXERCISE_TYPES[sport][Number(indoor)],
    segments: pauses.map((pause) => ({ ...over(...pause), segmentType: 39 })),
    laps: laps.map((lap) => ({ ...over(lap.startS, lap.endS), length: { inMeters: lap.distanceM ?? 0 } })),
    exerciseRoute: {
      type: route ? 'DATA' : 'NO_DATA',
      route: Array.from(route?.t ?? [], (seconds, i) => ({
        time: at(seconds),
        latitude: route.lat[i],
        longitude: route.lon[i],
        altitude: { inMeters: series.altitude.v[i] },
      })),
    },
  };
  const alongside = Object.entries(series).flatMap(([name, { t, v }]) => {
    if (name === 'distance') {
      return Array.from(t.slice(1), (toS, i) => ({
        recordType: 'Distance',
        ...over(t[i], toS),
        distance: { inMeters: v[i + 1] - v[i] },
        metadata,
      }));
    }
    if (!SAMPLED[name]) return [];
    const [recordType, sampleOf] = SAMPLED[name];
    return { recordType, ...whole, samples: Array.from(t, (s, i) => ({ time: at(s), ...sampleOf(v[i]) })) };
  });
  return [session, ...alongside];
}

/**
 * Stands in for react-native-health-connect, as its Kotlin answers. It has never been held against a phone.
 * A test sets the fields at its head, and calls `add` and `remove`.
 */
export function fakeHealthConnect(workouts = []) {
  let stored = workouts.flat();
  let isInitialized = false;
  const log = [];
  let tokenAge = 0;

  function admit(recordType) {
    if (!isInitialized) throw refusal('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
    if (!fake.granted.includes(recordType))
      throw refusal('PERMISSION_ERROR', `No leave to read ${recordType}`);
    if (fake.readsLeft-- <= 0)
      throw refusal('UNDERLYING_ERROR', 'Rate limited request quota has been exceeded');
  }

  const withheld = (record) =>
    fake.routesNeedConsent && record.exerciseRoute?.type === 'DATA'
      ? { ...record, exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] } }
      : record;
  const ofType = (recordType) =>
    stored.filter(
      (record) =>
        record.recordType === recordType &&
        (fake.granted.includes(HISTORY) || Date.parse(record.startTime) >= fake.historyStart),
    );
  const sessionOf = (id) => ofType('ExerciseSession').find(({ metadata }) => metadata.id === id);
  // The library never reports leave to read history.
  const permissions = () =>
    fake.granted.filter((type) => type !== HISTORY).map((recordType) => ({ accessType: 'read', recordType }));

  const fake = {
    sdkStatus: 3,
    granted: [],
    allows: (recordType) => Boolean(recordType),
    historyStart: 0,
    readsLeft: Infinity,
    tokensExpired: false,
    routesNeedConsent: false,
    consents: true,
    /** Says which reads of records reject, as a valid one can. */
    rejects: () => false,
    /** The permissions of each prompt so far. */
    prompts: [],
    settingsOpened: 0,

    /** Expires the tokens given so far, where `tokensExpired` expires every one. */
    expireTokens: () => void tokenAge++,

    add(records) {
      stored = [...stored.filter(({ metadata }) => metadata.id !== records[0].metadata.id), ...records];
      log.push({ record: records[0] });
    },
    remove(recordId) {
      stored = stored.filter(({ metadata }) => metadata.id !== recordId);
      log.push({ recordId });
    },

    getSdkStatus: async () => fake.sdkStatus,
    async initialize() {
      if (fake.sdkStatus !== 3) throw refusal('SERVICE_UNAVAILABLE', 'Service not available');
      return (isInitialized = true);
    },
    openHealthConnectSettings: () => void fake.settingsOpened++,
    getGrantedPermissions: async () => permissions(),
    async requestPermission(asked) {
      fake.prompts.push(asked);
      const types = asked.map(({ recordType }) => recordType);
      fake.granted = [...fake.granted.filter((type) => !types.includes(type)), ...types.filter(fake.allows)];
      return permissions();
    },

    async readRecords(recordType, options) {
      admit(recordType);
      if (fake.rejects(recordType, options))
        throw refusal('ARGUMENT_VALIDATION_ERROR', 'startTime must be before endTime');
      const {
        timeRangeFilter,
        dataOriginFilter,
        ascendingOrder = true,
        pageSize = 1000,
        pageToken,
      } = options;
      const { startTime: from = '', endTime: to } = timeRangeFilter;
      const found = ofType(recordType)
        .filter(({ startTime }) => startTime >= from && startTime < to)
        .filter(({ metadata }) => dataOriginFilter?.includes(metadata.dataOrigin) ?? true)
        .sort((a, b) => (Date.parse(a.startTime) - Date.parse(b.startTime)) * (ascendingOrder ? 1 : -1));
      const next = Number(pageToken ?? 0) + pageSize;
      return {
        records: found.slice(next - pageSize, next).map(withheld),
        // Some versions of Android end with an empty token, and others with null.
        pageToken: next < found.length ? String(next) : ascendingOrder ? '' : null,
      };
    },
    async readRecord(recordType, id) {
      admit(recordType);
      if (!sessionOf(id)) throw refusal('ARGUMENT_VALIDATION_ERROR', 'No records');
      return withheld(sessionOf(id));
    },
    async getChanges({ changesToken }) {
      admit('ExerciseSession');
      const [from, age] = changesToken?.split('@').map(Number) ?? [log.length, tokenAge];
      const changesTokenExpired = Boolean(changesToken) && (fake.tokensExpired || age < tokenAge);
      const changes = changesTokenExpired ? [] : log.slice(from, from + CHANGES_A_PAGE);
      return {
        upsertionChanges: changes.flatMap(({ record }) => (record ? { record: withheld(record) } : [])),
        deletionChanges: changes.filter(({ recordId }) => recordId),
        nextChangesToken: `${from + changes.length}@${tokenAge}`,
        hasMore: from + changes.length < log.length,
        changesTokenExpired,
      };
    },
    async requestExerciseRoute(id) {
      if (!fake.consents) throw refusal('UNKNOWN_ERROR', 'Request to access exercise route denied');
      return sessionOf(id).exerciseRoute.route;
    },
  };
  return fake;
}
