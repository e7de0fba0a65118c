import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

/** The native pager wants a view for every page, so it gets only this many on each side of its centre. */
const REACH = 20;

/** Pages side by side, of which only the one at `index` and its neighbours are drawn. */
export function WorkoutPager({ entries, index, onTurn, onMoving, renderPage }) {
  const [centre, setCentre] = useState(index);
  const [isMoving, setMoving] = useState(false);
  const fromCentre = Math.abs(index - centre);
  if (fromCentre > REACH || (fromCentre >= REACH - 1 && !isMoving)) setCentre(index);

  const reportMoving = useCallback(
    (moves) => {
      setMoving(moves);
      onMoving(moves);
    },
    [onMoving],
  );

  const first = Math.max(0, centre - REACH);
  return (
    <PagerStretch
      key={first}
      slot={index - first}
      onSelect={(slot) => onTurn(first + slot)}
      onMoving={reportMoving}
    >
      {entries.slice(first, centre + REACH + 1).map((entry, slot) => (
        <View key={entry.id} collapsable={false} aria-hidden={first + slot !== index} style={styles.fill}>
          {Math.abs(first + slot - index) <= 1 && renderPage(first + slot)}
        </View>
      ))}
    </PagerStretch>
  );
}

function PagerStretch({ slot, onSelect, onMoving, children }) {
  const pager = useRef(null);
  const [initialSlot] = useState(slot);
  const selected = useRef(slot);

  useEffect(() => {
    if (selected.current === slot) return;
    selected.current = slot;
    pager.current.setPageWithoutAnimation(slot);
  }, [slot]);

  // A pager that is replaced in mid-swipe never reports that it came to rest.
  useEffect(() => () => onMoving(false), [onMoving]);

  function onPageSelected({ nativeEvent: { position } }) {
    if (position === selected.current) return;
    selected.current = position;
    onSelect(position);
  }

  return (
    <PagerView
      ref={pager}
      testID="workout-pager"
      initialPage={initialSlot}
      style={styles.fill}
      onPageSelected={onPageSelected}
      onPageScrollStateChanged={({ nativeEvent }) => onMoving(nativeEvent.pageScrollState !== 'idle')}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
