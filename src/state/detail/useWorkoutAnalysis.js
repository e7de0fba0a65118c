import { useServices } from '../slice';
import { rereadWorkout } from '../workouts/readRecording';
import { useLoader } from './useLoader';

/** A workout's Analysis at full resolution, as the loader's `value`. It is read from its source again. */
export function useWorkoutAnalysis(id) {
  const services = useServices();
  return useLoader(id, async () => (await rereadWorkout(services, id)).analysis);
}
