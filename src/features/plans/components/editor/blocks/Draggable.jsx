import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { corner, ground, ink } from '@/shared/theme';

/** A block or set that follows the finger. It is drawn on top while it, or one of `innerKeys`, is dragged. */
export function Draggable({ dragging, partKey, innerKeys, style, ...rest }) {
  const isHeld = useStore(dragging.held, ({ key }) => key === partKey);
  const hasHeldChild = useStore(dragging.held, ({ key }) => Boolean(innerKeys?.includes(key)));
  const ref = useMemo(() => dragging.refFor(partKey), [dragging, partKey]);
  return (
    <Animated.View
      ref={ref}
      collapsable={false}
      style={[
        style,
        (isHeld || hasHeldChild) && styles.raised,
        isHeld && [styles.held, { transform: [{ translateY: dragging.shift }] }],
      ]}
      {...rest}
    />
  );
}

/** The drag handle. A press opens a menu that can move the block or set without dragging. */
export function Grip({ dragging, partKey, label, onMenu }) {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(4)
        .onStart(({ absoluteY }) => dragging.start(partKey, absoluteY))
        .onUpdate(({ absoluteY }) => dragging.move(absoluteY))
        .onEnd((event, isDropped) => dragging.end(isDropped)),
    [dragging, partKey],
  );
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <RoundButton
          bare
          icon="grip"
          testID="grip"
          color={ink.soft}
          label={label}
          onPress={() => dragging.hasJustEnded() || onMenu({ isOpen: true, key: partKey })}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  raised: { zIndex: 1 },
  held: {
    borderRadius: corner.card,
    backgroundColor: ground.card,
    boxShadow: `0 4px 16px ${ground.scrim}`,
  },
});
