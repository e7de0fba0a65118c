/**
 * The stored workouts that a listing should have given by now, and has not. They go only when it has ended,
 * since one whose start was changed may still turn up.
 * @param {string[]} missingIds Those of the listing's earlier batches
 * @param {import('@/sources/contracts').WorkoutBatch} batch
 * @param {Map<string, import('@/storage/workoutTable').StoredWorkout>} stored
 * @returns {string[]}
 */
export function findMissingIds(missingIds, { workouts, listedSpan }, stored) {
  const missing = new Set(missingIds);
  if (listedSpan) {
    const { after, before, ids } = listedSpan;
    stored.forEach(({ id, start, kept }) => !kept && start > after && start < before && missing.add(id));
    ids.forEach((id) => missing.delete(id));
  }
  workouts.forEach((workout) => missing.delete(workout?.id));
  return [...missing];
}
