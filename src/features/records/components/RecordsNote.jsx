import { LogbookNote } from '@/shared/components/feedback/LogbookNote';
import { useLogbook } from '@/state/workouts/logbook';

/** Apart, so that an import's progress redraws nothing else. */
export function RecordsNote() {
  const { showsSamples, importing } = useLogbook((logbook) => logbook);
  return <LogbookNote showsSamples={showsSamples} importing={importing} />;
}
