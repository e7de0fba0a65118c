import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { tapShieldStore } from './tapShieldStore';

/** A thumb's second tap lands within this distance of its first. */
const RADIUS = 32;

const claimTouch = () => true;

/** Swallows the second tap of a double tap. Mount it last in each window: the app's own, and every modal. */
export function TapShield() {
  const spot = useStore(tapShieldStore, (state) => state.spot);
  if (!spot) return null;
  return (
    <View
      testID="tap-shield"
      aria-hidden
      style={[styles.shield, { left: spot.x - RADIUS, top: spot.y - RADIUS }]}
      onStartShouldSetResponder={claimTouch}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', zIndex: 2, width: 2 * RADIUS, height: 2 * RADIUS, userSelect: 'none' },
});
