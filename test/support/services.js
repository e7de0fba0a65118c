import { createSampleHealth } from '@/sources/health/sample/sampleHealth';
import { createSampleWatch } from '@/sources/watch/sampleWatch';
import { openJsonRows } from '@/storage/jsonRows';
import { memoryBackend } from './memoryBackend';
import { memoryFiles } from './memoryFiles';

export const TEST_NOW = Date.parse('2027-01-06T12:00:00+01:00');

/** Services over memory and a stopped clock. Pass the same `backend` and `keptFiles` again to restart the app. */
export function testServices({ backend = memoryBackend(), ...overrides } = {}) {
  return {
    now: () => TEST_NOW,
    storage: openJsonRows(backend, 'user'),
    watch: createSampleWatch(),
    weather: { kind: 'none' },
    keptFiles: memoryFiles(),
    keptDetails: memoryFiles(),
    health: createSampleHealth({ workouts: () => [] }),
    ...overrides,
  };
}
