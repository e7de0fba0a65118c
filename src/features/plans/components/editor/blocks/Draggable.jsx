import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { corner, ground, ink } from '@/shared/theme';
import { listParts } from '../../../draft/parts';

/** A block, set or group that follows the finger. It is drawn on top while it, or a part of it, is dragged. */
export function Draggable({ dragging, part, style, ...rest }) {
  const partKey = part.key;
  const isHeld = useStore(dragging.held, ({ key }) => key === partKey);
  const isRaised = useStore(
    dragging.held,
    ({ key }) => key !== null && listParts([part]).some((each) => each.key === key),
  );
  const ref = useMemo(() => dragging.refFor(partKey), [dragging, partKey]);
  return (
    <Animated.View
      ref={ref}
      collapsable={false}
      style={[
        style,
        isRaised && styles.raised,
        isHeld && [styles.held, { transform: [{ translateY: dragging.shift }] }],
      ]}
      {...rest}
    />
  );
}

/** The drag handle. A press opens a menu that can move the block or set without dragging. */
export function Grip({ actions: { dragging, openMenu }, partKey, label }) {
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
          onPress={() => dragging.hasJustEnded() || openMenu(partKey)}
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
