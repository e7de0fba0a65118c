import { openKeptIndex } from '@/storage/keptIndex';
import { inKeptTurn } from '../files/reconcileImports';
import { defineSlice } from '../slice';
import { getWorkoutWriter } from '../workouts/workoutWriter';

/** How many workouts exist only in this app, and in no backup. */
export const [getBackupStatusStore, useBackupStatus] = defineSlice((services, set) => {
  const index = openKeptIndex(services.storage);

  async function load() {
    const workouts = await getWorkoutWriter(services).getState().load();
    const files = await index.read();
    const isAtRisk = ({ kept, sourceId }) => kept && !files[sourceId]?.backedUp;
    set({ notBackedUp: [...workouts.values()].filter(isAtRisk).length });
  }

  return {
    notBackedUp: 0,
    /** The count is only a reminder, so failing to work it out is no error. */
    load: () => load().catch(() => {}),

    /** A backup that was saved stays saved, so where this cannot be noted, the reminder just stays. */
    markBackedUp: (sourceIds) =>
      inKeptTurn(services, () => index.update(sourceIds, (file) => file && { ...file, backedUp: true }))
        .then(load)
        .catch(() => {}),
  };
});
