import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

let reduced = false;

function subscribe(notify) {
  const take = (value) => {
    reduced = Boolean(value);
    notify();
  };
  AccessibilityInfo.isReduceMotionEnabled().then(take);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', take);
  return () => subscription?.remove();
}

/** Whether the user has asked for reduced motion. */
export const useReducedMotion = () => useSyncExternalStore(subscribe, () => reduced);
