import { subHours } from 'date-fns/subHours';
import { openURL } from 'expo-linking';
import { SourceBusy } from '../../contracts';
import { readEachSeries } from '../readEachSeries';
import { buildCumulativeSeries, buildLevelSeries } from '../readings';
import { createWorkoutFeed } from '../workoutFeed';
import * as records from './records';

const SESSION = 'ExerciseSession';
const ROUTE = 'ExerciseRoute';
const SDK_AVAILABLE = 3;
const STORE_PAGE = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const TYPES = [
  SESSION,
  'Distance',
  'HeartRate',
  'Speed',
  'Power',
  'StepsCadence',
  'CyclingPedalingCadence',
  'ReadHealthDataHistory',
  'BackgroundAccessPermission',
];

const toRead = (types) => types.map((recordType) => ({ accessType: 'read', recordType }));

/** The rate limit, the store being updated, and a read in the background without permission. */
const PASSING_FAULTS = ['SERVICE_UNAVAILABLE', 'UNDERLYING_ERROR', 'IO_EXCEPTION', 'PERMISSION_ERROR'];

const isBusy = (error) => PASSING_FAULTS.includes(error.code);

function rethrowIfBusy(error) {
  if (isBusy(error)) throw error;
}

const isRouteWithheld = (session) => session.exerciseRoute.type === 'CONSENT_REQUIRED';

const toIsoTime = (instant) => new Date(instant).toISOString();

/**
 * @param {typeof import('react-native-health-connect')} library
 * @returns {import('../../contracts').HealthSource}
 */
export function createHealthConnect(library) {
  let isConnected = false;
  let hasPrompted = false;
  // Reads are rate limited, so the last listing's records are cached for the calls that follow it.
  const listed = new Map();
  let grantedAtListing = [];

  /** Looks again each time, since the user may have gone to install it. */
  async function connect() {
    isConnected ||= (await library.getSdkStatus()) === SDK_AVAILABLE && (await library.initialize());
    return isConnected;
  }

  async function listReadableTypes() {
    const granted = (await connect()) ? await library.getGrantedPermissions() : [];
    return granted.filter(({ accessType }) => accessType === 'read').map(({ recordType }) => recordType);
  }

  /** Android forgets that it has asked, so after a restart a refusal looks like never having asked. */
  async function getAccess(wasAsked) {
    if (!(await connect())) return 'unavailable';
    if ((await listReadableTypes()).includes(SESSION)) return 'granted';
    return hasPrompted || (await wasAsked?.()) ? 'denied' : 'unasked';
  }

  /** With no list of what was asked for, the first prompt was this release's. */
  async function requestNewTypes(askedTypes = TYPES) {
    const newTypes = TYPES.filter((type) => !askedTypes.includes(type));
    if (newTypes.length === 0 || (await getAccess()) !== 'granted') return { didPrompt: false, askedTypes };
    await library.requestPermission(toRead(newTypes));
    return { didPrompt: true, askedTypes: TYPES };
  }

  /** What the session's own app recorded around it. A record that covers the start can begin well before. */
  async function readAlongside(session, recordType) {
    if (!(await listReadableTypes()).includes(recordType)) return [];
    const { start, end } = records.readSpan(session);
    const request = {
      timeRangeFilter: {
        operator: 'between',
        startTime: toIsoTime(subHours(start, 1)),
        endTime: toIsoTime(end + 1),
      },
      dataOriginFilter: [session.metadata.dataOrigin],
    };
    const found = [];
    let pageToken;
    do {
      const page = await library.readRecords(recordType, pageToken ? { ...request, pageToken } : request);
      found.push(...page.records);
      pageToken = page.pageToken;
    } while (pageToken);
    return found;
  }

  async function readDistance(session) {
    const readings = records.toDistanceReadings(await readAlongside(session, 'Distance'));
    return buildCumulativeSeries(readings, records.readSpan(session));
  }

  async function readHeaders(sessions) {
    const headers = [];
    for (const session of sessions) {
      // Undefined if it failed, and then it is tried again with the samples.
      const distance = await readDistance(session).catch(rethrowIfBusy);
      listed.set(session.metadata.id, { session, distance });
      headers.push(records.readSessionHeader(session, distance));
    }
    return headers;
  }

  const feed = createWorkoutFeed({
    markNow: async () => (await library.getChanges({ recordTypes: [SESSION] })).nextChangesToken,
    async readChanges(changesToken) {
      const changes = await library.getChanges({ changesToken }).catch(rethrowIfBusy);
      // A token that came along from another phone is refused, and is as good as expired.
      if (!changes || changes.changesTokenExpired) return null;
      return {
        workouts: await readHeaders(changes.upsertionChanges.map(({ record }) => record)),
        deletedIds: changes.deletionChanges.map(({ recordId }) => recordId),
        mark: changes.nextChangesToken,
        hasMore: changes.hasMore,
      };
    },
    async readOlder(before, pageSize, backTo) {
      const timeRangeFilter = { operator: 'before', endTime: toIsoTime(before) };
      const page = await library.readRecords(SESSION, { timeRangeFilter, ascendingOrder: false, pageSize });
      const wanted = page.records.filter((session) => records.readSpan(session).start >= backTo);
      const hasMore = Boolean(page.pageToken) && wanted.length === page.records.length;
      return { workouts: await readHeaders(wanted), hasMore };
    },
    async withheldFrom({ id, sport }) {
      const sampled = Object.values(records.SAMPLED_RECORDS[sport]).map(({ recordType }) => recordType);
      const refused = ['Distance', ...sampled].filter((type) => !grantedAtListing.includes(type));
      return isRouteWithheld(listed.get(id).session) ? [...refused, ROUTE] : refused;
    },
    async canRead(type, id) {
      if (type !== ROUTE) return grantedAtListing.includes(type);
      // The library never reports the permission to read routes, so a withheld one is tried. If its session has gone,
      // reading the others again finds the next one to try.
      const session = await library.readRecord(SESSION, id).catch(rethrowIfBusy);
      return !session || !isRouteWithheld(session);
    },
  });

  async function listWorkouts(since) {
    listed.clear();
    grantedAtListing = await listReadableTypes();
    if (grantedAtListing.includes(SESSION)) return feed(since);
    return { workouts: [], deletedIds: [], cursor: since, hasMore: false };
  }

  const getSession = async (id) => listed.get(id)?.session ?? library.readRecord(SESSION, id);

  async function getSamples(id) {
    const session = await getSession(id);
    const distance = listed.get(id)?.distance;
    const readLevels = async ({ recordType, valueOf }) =>
      buildLevelSeries(
        records.toSampledReadings(await readAlongside(session, recordType), valueOf),
        records.readSpan(session),
      );
    const sport = records.readSessionSport(session);
    const sampled = Object.entries(records.SAMPLED_RECORDS[sport]);
    const reads = [
      ['distance', () => (distance === undefined ? readDistance(session) : distance)],
      ...sampled.map(([name, record]) => [name, () => readLevels(record)]),
    ];
    const read = await readEachSeries(reads, isBusy);
    return {
      ...read,
      ...records.readSessionRemarks(session),
      series: records.withCadenceInSteps(read.series, sport),
      pauses: records.readSessionPauses(session),
      breaks: [],
      laps: records.readSessionLaps(session),
    };
  }

  async function getRoute(id) {
    // A route can arrive late, and one that was withheld in the background may be given now.
    const known = listed.get(id)?.session;
    const session = known?.exerciseRoute.type === 'DATA' ? known : await library.readRecord(SESSION, id);
    if (isRouteWithheld(session)) return { status: 'consent' };
    return records.readSessionRoute(session.exerciseRoute.route, session);
  }

  async function requestRoute(id) {
    const session = await getSession(id);
    const locations = await library.requestExerciseRoute(id).catch(() => null);
    return locations ? records.readSessionRoute(locations, session) : { status: 'consent' };
  }

  const connected = (read) => async (argument) => {
    try {
      await connect();
      return await read(argument);
    } catch (cause) {
      throw isBusy(cause) ? new SourceBusy(cause.message, { cause }) : cause;
    }
  };

  return {
    kind: 'healthConnect',
    getAccess: connected(getAccess),
    requestAccess: connected(async () => {
      if (isConnected) {
        await library.requestPermission(toRead(TYPES));
        hasPrompted = true;
      }
      return getAccess();
    }),
    requestNewTypes: connected(requestNewTypes),
    async openSettings() {
      if (await connect()) library.openHealthConnectSettings();
      else await openURL(STORE_PAGE);
    },
    listWorkouts: connected(listWorkouts),
    getSamples: connected(getSamples),
    getRoute: connected(getRoute),
    requestRoute: connected(requestRoute),
  };
}
