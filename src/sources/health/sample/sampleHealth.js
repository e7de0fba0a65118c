import { generateRecording, generateHeader } from './generateRecording';

const BATCH = 50;

/**
 * The stand-in health store.
 * @param {object} options
 * @param {() => import('./recipes').Recipe[]} options.workouts Newest first; called when they are first read
 * @param {import('../../contracts').HealthAccess} [options.access] 'unasked' is granted on request
 * @returns {import('../../contracts').HealthSource}
 */
export function createSampleHealth({ workouts, access = 'granted' }) {
  let recipes;
  let latest;
  const readable = () => (access === 'granted' ? (recipes ??= workouts()) : []);

  // Samples and route are asked for one after the other, so the last recording is held on to.
  function getRecording(id) {
    if (latest?.id === id) return latest;
    const recipe = readable().find((each) => each.id === id);
    if (!recipe) throw new Error(`There is no workout ${id}`);
    return (latest = generateRecording(recipe));
  }

  return {
    kind: 'sample',
    getAccess: async () => access,
    requestAccess: async () => (access = access === 'unasked' ? 'granted' : access),
    openSettings: async () => {},

    async listWorkouts(since) {
      const from = Number(since);
      const batch = readable().slice(from, from + BATCH);
      const read = from + batch.length;
      return {
        workouts: batch.map(generateHeader),
        deletedIds: [],
        cursor: read > 0 ? String(read) : null,
        hasMore: read < readable().length,
      };
    },

    async getSamples(id) {
      const { series, pauses, breaks, laps, title } = getRecording(id);
      return { series, pauses, breaks, laps, ...(title && { title }) };
    },

    async getRoute(id) {
      const { route } = getRecording(id);
      return route ? { status: 'ready', route } : { status: 'none' };
    },
  };
}
