import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Animated, PanResponder, Platform } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const DISMISS_DISTANCE = 80;
/** A shorter drag counts if it is fast, in points per millisecond. */
const FLICK = { distance: 24, speed: 0.8 };

const isDismissal = ({ dy, vy }) => dy > DISMISS_DISTANCE || (dy > FLICK.distance && vy > FLICK.speed);

/**
 * Drag down to close a sheet: spread `panHandlers` on its handle and translate it by `offset`.
 * It uses PanResponder, to keep gesture-handler and reanimated out of the web's launch script.
 */
export function useDragToDismiss(visible, onClose) {
  const reducedMotion = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(0));
  const [lastDrag, setLastDrag] = useState(null);
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      // On a phone, Modal claims any touch that nothing inside it claims at the start.
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_, gesture) => setLastDrag({ dismisses: isDismissal(gesture) }),
      onPanResponderTerminate: () => setLastDrag({ dismisses: false }),
    }),
  );

  const close = useEffectEvent(() => onClose());
  useEffect(() => {
    if (lastDrag?.dismisses) close();
  }, [lastDrag]);

  // Springs back after every drag, since `onClose` may ask a question instead. Closing stops the spring.
  useEffect(() => {
    if (!visible || !lastDrag) return;
    const config = { toValue: 0, useNativeDriver: Platform.OS !== 'web' };
    const animation = reducedMotion
      ? Animated.timing(offset, { ...config, duration: 0 })
      : Animated.spring(offset, { ...config, bounciness: 0 });
    animation.start();
    return () => animation.stop();
  }, [visible, lastDrag, reducedMotion, offset]);

  useLayoutEffect(() => {
    if (visible) offset.setValue(0);
  }, [visible, offset]);

  return { offset, panHandlers };
}
