import { useCallback, useState } from 'react';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import { ImportProgress } from '../components/ImportProgress';
import { NoWorkouts } from '../components/NoWorkouts';
import { WorkoutMenu } from '../components/WorkoutMenu';
import { WorkoutPage } from '../components/WorkoutPage';
import { WorkoutPager } from '../components/WorkoutPager';
import { usePager } from '../hooks/usePager';

export function SummaryScreen({ navigation }) {
  const { entries, index, marked, turnTo, mark, onMoving } = usePager();
  const [isMenuOpen, setMenuOpen] = useState(false);

  // Someone who left the app on the newest workout comes back to the newest, also if that is a new one.
  useOnForeground(
    () => index === 0 && !isMenuOpen && navigation.setParams({ id: undefined, marked: undefined }),
  );

  const openMenu = useCallback(() => setMenuOpen(true), []);

  if (entries.length === 0) return <NoWorkouts />;

  return (
    <ScreenFrame>
      <WorkoutPager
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
            onMenu={openMenu}
          />
        )}
      />
      <ImportProgress />
      <WorkoutMenu entry={entries[index]} visible={isMenuOpen} onClose={() => setMenuOpen(false)} />
    </ScreenFrame>
  );
}
