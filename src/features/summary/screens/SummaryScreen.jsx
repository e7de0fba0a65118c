import { useCallback, useMemo, useState } from 'react';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { useOnReturn } from '@/shared/hooks/useOnReturn';
import { logbookOf, useLogbook } from '@/state/logbook/logbook';
import { useServices } from '@/state/slice';
import { ImportProgress } from '../components/ImportProgress';
import { NoWorkouts } from '../components/NoWorkouts';
import { WorkoutMenu } from '../components/WorkoutMenu';
import { WorkoutPage } from '../components/WorkoutPage';
import { WorkoutPager } from '../components/WorkoutPager';

export function SummaryScreen() {
  const logbook = logbookOf(useServices());
  const entries = useLogbook((state) => state.entries);
  const shownId = useLogbook((state) => state.shownId);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const index = useMemo(
    () =>
      Math.max(
        0,
        entries.findIndex(({ id }) => id === shownId),
      ),
    [entries, shownId],
  );

  // Someone who left the app on the newest workout comes back to the newest, also if that is a new one.
  useOnReturn(() => index === 0 && !isMenuOpen && logbook.getState().show(null));

  /** Also called with the page's own index on a touch, so that an import cannot take it from under the user. */
  const turnTo = useCallback(
    (position) => {
      const { entries: current, show } = logbook.getState();
      if (current[position]) show(current[position].id);
    },
    [logbook],
  );
  const openMenu = useCallback(() => setMenuOpen(true), []);

  if (entries.length === 0) return <NoWorkouts />;

  return (
    <ScreenFrame>
      <WorkoutPager
        entries={entries}
        index={index}
        onTurn={turnTo}
        renderPage={(position) => (
          <WorkoutPage
            entry={entries[position]}
            position={position}
            isOldest={position === entries.length - 1}
            isShown={position === index}
            onTurn={turnTo}
            onMenu={openMenu}
          />
        )}
      />
      <ImportProgress />
      <WorkoutMenu entry={entries[index]} visible={isMenuOpen} onClose={() => setMenuOpen(false)} />
    </ScreenFrame>
  );
}
