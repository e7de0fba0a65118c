import { useLogbook } from '@/state/workouts/logbook';

/** One workout of the logbook; undefined once it has been removed. */
export const useEntry = (id) => useLogbook((logbook) => logbook.entries.find((entry) => entry.id === id));
