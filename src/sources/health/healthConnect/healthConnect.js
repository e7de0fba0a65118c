import { openURL } from 'expo-linking';
import { HOUR_MS } from '@/domain/measures';
import { SourceBusy } from '../../contracts';
import { cumulativeSeries, levelSeries, presentSeries } from '../readings';
import { workoutFeed } from '../workoutFeed';
import * as records from './records';

const SESSION = 'ExerciseSession';
const SDK_AVAILABLE = 3;
const STORE_PAGE = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const PERMISSIONS = [
  SESSION,
  'Distance',
  'HeartRate',
  'Speed',
  'Power',
  'StepsCadence',
  'CyclingPedalingCadence',
  'ReadHealthDataHistory',
  'BackgroundAccessPermission',
].map((recordType) => ({ accessType: 'read', recordType }));

/** The rate limit, the store being updated, and a read in the background without leave for that. */
const PASSING_FAULTS = ['SERVICE_UNAVAILABLE', 'UNDERLYING_ERROR', 'IO_EXCEPTION', 'PERMISSION_ERROR'];

const isoTime = (instant) => new Date(instant).toISOString();

/**
 * @param {typeof import('react-native-health-connect')} library
 * @returns {import('../../contracts').HealthSource}
 */
export function createHealthConnect(library) {
  let isConnected = false;
  let wasAsked = false;
  // Reads are rate limited, so what the last page read serves the calls that follow it.
  const listed = new Map();

  /** Looks again each time, since the user may have gone to install it. */
  async function connect() {
    isConnected ||= (await library.getSdkStatus()) === SDK_AVAILABLE && (await library.initialize());
    return isConnected;
  }

  async function readableTypes() {
    const granted = (await connect()) ? await library.getGrantedPermissions() : [];
    return granted.filter(({ accessType }) => accessType === 'read').map(({ recordType }) => recordType);
  }

  async function getAccess() {
    if (!(await connect())) return 'unavailable';
    if ((await readableTypes()).includes(SESSION)) return 'granted';
    return wasAsked ? 'denied' : 'unasked';
  }

  /** What the session's own app recorded around it. A record that covers the start can begin well before. */
  async function readAlongside(session, recordType) {
    if (!(await readableTypes()).includes(recordType)) return [];
    const { start, end } = records.spanOf(session);
    const request = {
      timeRangeFilter: {
        operator: 'between',
        startTime: isoTime(start - HOUR_MS),
        endTime: isoTime(end + 1),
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
    const readings = records.distanceReadings(await readAlongside(session, 'Distance'));
    return cumulativeSeries(readings, records.spanOf(session));
  }

  async function headersOf(sessions) {
    const headers = [];
    for (const session of sessions) {
      const distance = await readDistance(session);
      listed.set(session.metadata.id, { session, distance });
      headers.push(records.headerOf(session, distance));
    }
    return headers;
  }

  const feed = workoutFeed({
    markNow: async () => (await library.getChanges({ recordTypes: [SESSION] })).nextChangesToken,
    async readChanges(changesToken) {
      const changes = await library.getChanges({ changesToken });
      if (changes.changesTokenExpired) return null;
      return {
        workouts: await headersOf(changes.upsertionChanges.map(({ record }) => record)),
        deletedIds: changes.deletionChanges.map(({ recordId }) => recordId),
        mark: changes.nextChangesToken,
        hasMore: changes.hasMore,
      };
    },
    async readOlder(before, pageSize) {
      const timeRangeFilter = { operator: 'before', endTime: isoTime(before) };
      const page = await library.readRecords(SESSION, { timeRangeFilter, ascendingOrder: false, pageSize });
      return { workouts: await headersOf(page.records), hasMore: Boolean(page.pageToken) };
    },
  });

  async function listWorkouts(since) {
    listed.clear();
    if ((await getAccess()) === 'granted') return feed(since);
    return { workouts: [], deletedIds: [], cursor: since, hasMore: false };
  }

  const sessionOf = async (id) => listed.get(id)?.session ?? library.readRecord(SESSION, id);

  async function getSamples(id) {
    const session = await sessionOf(id);
    const series = [['distance', listed.has(id) ? listed.get(id).distance : await readDistance(session)]];
    const sampled = records.SAMPLED_RECORDS[records.sportOf(session)];
    for (const [name, { recordType, valueOf }] of Object.entries(sampled)) {
      const readings = records.sampledReadings(await readAlongside(session, recordType), valueOf);
      series.push([name, levelSeries(readings, records.spanOf(session))]);
    }
    return {
      series: presentSeries(series),
      pauses: records.pausesOf(session),
      breaks: [],
      laps: records.lapsOf(session),
    };
  }

  async function getRoute(id) {
    // A route can arrive late, and one that was withheld in the background may be given now.
    const known = listed.get(id)?.session;
    const session = known?.exerciseRoute.type === 'DATA' ? known : await library.readRecord(SESSION, id);
    const { type, route } = session.exerciseRoute;
    return type === 'CONSENT_REQUIRED' ? { status: 'consent' } : records.routeOf(route, session);
  }

  async function requestRoute(id) {
    const session = await sessionOf(id);
    const locations = await library.requestExerciseRoute(id).catch(() => null);
    return locations ? records.routeOf(locations, session) : { status: 'consent' };
  }

  const connected = (read) => async (argument) => {
    try {
      await connect();
      return await read(argument);
    } catch (cause) {
      throw PASSING_FAULTS.includes(cause.code) ? new SourceBusy(cause.message, { cause }) : cause;
    }
  };

  return {
    kind: 'healthConnect',
    getAccess: connected(getAccess),
    requestAccess: connected(async () => {
      if (isConnected) {
        await library.requestPermission(PERMISSIONS);
        wasAsked = true;
      }
      return getAccess();
    }),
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
