import { useEffect } from 'react';
import { useLogbook } from '../workouts/logbook';
import { useBackupStatus } from './backupStatus';

export function useNotBackedUpCount() {
  const load = useBackupStatus((status) => status.load);
  const entries = useLogbook((logbook) => (logbook.hasKept ? logbook.entries : null));
  const count = useBackupStatus((status) => status.notBackedUp);
  useEffect(() => {
    if (entries) load();
  }, [entries, load]);
  return entries ? count : 0;
}
