import { useCallback, useState } from 'react';
import { Deferred } from '@/shared/components/layout/Deferred';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import { standsFor } from '@/state/workouts/entries';
import { ImportProgress } from '../components/ImportProgress';
import { NoWorkouts } from '../components/NoWorkouts';
import { WorkoutPage } from '../components/WorkoutPage';
import { WorkoutPager } from '../components/WorkoutPager';
import { usePager } from '../hooks/usePager';
import { WorkoutSheets } from '../menu/WorkoutSheets';

export function SummaryScreen({ navigation }) {
  const { entries, index, pagerKey, marked, turnTo, mark, onMoving } = usePager();
  // A sheet stays with the workout that it was opened for, whatever an import does to the pager meanwhile.
  const [opened, setOpened] = useState(null);
  const sheetEntry = opened && entries.find((entry) => standsFor(entry, opened.id));
  const openSheet = useCallback((sheet, id) => setOpened({ sheet, id }), []);

  // Someone who left the app on the newest workout comes back to the newest, also if that is a new one.
  useOnForeground(() => index === 0 && !sheetEntry && !marked && navigation.setParams({ id: undefined }));

  if (entries.length === 0) return <NoWorkouts />;

  return (
    <ScreenFrame>
      <WorkoutPager
        key={pagerKey}
        entries={entries}
        index={index}
        onTurn={turnTo}
        onMoving={onMoving}
        renderPage={(position) => (
          <WorkoutPage
            entry={entries[position]}
            position={position}
            isOldest={position === entries.length - 1}
            isShown={position === index}
            marked={position === index ? marked : null}
            onMark={mark}
            onTurn={turnTo}
            onOpenSheet={openSheet}
          />
        )}
      />
      <ImportProgress />
      <Deferred
        render={() => (
          <WorkoutSheets
            entry={sheetEntry ?? entries[index]}
            sheet={sheetEntry ? opened.sheet : null}
            onOpen={openSheet}
            onClose={() => setOpened(null)}
          />
        )}
      />
    </ScreenFrame>
  );
}
