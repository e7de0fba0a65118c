import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

let reduced = false;

function subscribe(notify) {
  const update = (value) => {
    reduced = Boolean(value);
    notify();
  };
  AccessibilityInfo.isReduceMotionEnabled().then(update);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return () => subscription?.remove();
}

/** Whether the user has asked for reduced motion. */
export const useReducedMotion = () => useSyncExternalStore(subscribe, () => reduced);
