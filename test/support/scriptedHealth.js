import { DAY_MS } from '@/domain/measures';
import { buildRecording } from './recordings';
import { TEST_NOW } from './services';

/** A small 5 km run, some days before the tests' clock. */
export const runOn = (daysAgo, { paceS = 300, ...fields } = {}) =>
  buildRecording({
    id: `run-${daysAgo}`,
    start: TEST_NOW - daysAgo * DAY_MS,
    legs: [{ distanceM: 5000, paceS, hr: 150 }],
    stepS: 30,
    ...fields,
  });

/** A health store that a test changes. It lists its changes in the order that they were made. */
export function scriptedHealth(recordings = [], { batchSize = 4, ...overrides } = {}) {
  const held = new Map();
  const changes = [];
  const put = (recording) => changes.push(recording.id) && held.set(recording.id, recording);
  recordings.forEach(put);

  return {
    kind: 'healthKit',
    /** Change this to change a workout without the store listing it again. */
    held,
    put,
    delete: (id) => changes.push(id) && held.delete(id),

    getAccess: jest.fn(async () => 'granted'),
    requestAccess: jest.fn(async () => 'granted'),
    listWorkouts: jest.fn(async (since) => {
      const ids = changes.slice(Number(since), Number(since) + batchSize);
      const read = Number(since) + ids.length;
      return {
        workouts: ids.filter((id) => held.has(id)).map((id) => held.get(id)),
        deletedIds: ids.filter((id) => !held.has(id)),
        cursor: String(read),
        hasMore: read < changes.length,
      };
    }),
    getSamples: jest.fn(async (id) => {
      const { series, pauses, breaks, laps } = held.get(id);
      return { series, pauses, breaks, laps };
    }),
    getRoute: jest.fn(async (id) => {
      const { route } = held.get(id);
      return route ? { status: 'ready', route } : { status: 'none' };
    }),
    ...overrides,
  };
}
