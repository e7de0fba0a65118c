/**
 * Which workouts were read without which types, so that just those are read again once a type is allowed.
 * @typedef {Record<string, {id: string, start: number}>} AccessGaps By type, the oldest workout read without it
 */

/**
 * @param {AccessGaps} gaps
 * @param {import('./workoutFeed').WorkoutStore} store
 * @returns {Promise<{gaps: AccessGaps, allowed: string[], backTo: number}>} The gaps that stay, the types
 *   that can be read now, and the oldest start that lacks one of those
 */
export async function closeGaps(gaps, store) {
  const found = { gaps: {}, allowed: [], backTo: Infinity };
  for (const [type, oldest] of Object.entries(gaps)) {
    if (await store.canRead(type, oldest.id)) {
      found.allowed.push(type);
      found.backTo = Math.min(found.backTo, oldest.start);
    } else found.gaps[type] = oldest;
  }
  return found;
}

/** @returns {Promise<{gaps: AccessGaps, withheld: string[]}>} With what these workouts lack, and those types */
export async function widenGaps(gaps, workouts, store) {
  const widened = { ...gaps };
  const withheld = new Set();
  for (const workout of workouts) {
    const { id, start } = workout;
    for (const type of await store.withheldFrom(workout)) {
      withheld.add(type);
      if (start < (widened[type]?.start ?? Infinity)) widened[type] = { id, start };
    }
  }
  return { gaps: widened, withheld: [...withheld].sort() };
}
