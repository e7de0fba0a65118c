import { ANALYSIS_VERSION } from '@/domain/workout/detail/buildDetail';
import { createTimeSlicer } from '@/lib/scheduling';
import { SourceBusy } from '@/sources/contracts';
import { getDetailStore } from '../detail/detailStore';
import { rereadWorkout } from './readRecording';
import { getWorkoutWriter } from './workoutWriter';

const SAVE_EVERY_MS = 500;

/**
 * Gives the job that works out again what an older analysis stored, newest first. Each workout carries its own
 * version, so a killed app carries on where it was. One that cannot be read keeps its figures.
 */
export function createReanalysis(services) {
  const writer = getWorkoutWriter(services).getState();
  /** A workout that its source no longer gives is asked for once a launch, not at each return to the app. */
  const triedIds = new Set();

  return async function reanalyse({ mayReadHealth }) {
    const outdated = [...(await writer.load()).values()]
      .filter(({ id, analysisVersion }) => analysisVersion < ANALYSIS_VERSION && !triedIds.has(id))
      .sort((a, b) => b.start - a.start);
    const pause = createTimeSlicer();
    const unsaved = [];
    let savedAt = -Infinity;
    let canReadHealth = mayReadHealth;

    async function save() {
      if (unsaved.length === 0) return;
      await writer.saveRereads(unsaved);
      unsaved.splice(0).forEach(({ before }) => triedIds.add(before.id));
      savedAt = performance.now();
    }

    for (const { id, kept } of outdated) {
      if (!kept && !canReadHealth) continue;
      try {
        const { before, workout, analysis } = await rereadWorkout(services, id);
        if (kept) getDetailStore(services).getState().add(workout, analysis);
        unsaved.push({ before, workout });
      } catch (error) {
        if (error instanceof SourceBusy) canReadHealth = false;
        else triedIds.add(id);
      }
      if (performance.now() - savedAt > SAVE_EVERY_MS) await save();
      await pause();
    }
    await save();
  };
}
