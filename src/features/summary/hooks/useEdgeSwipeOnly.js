import { useEffect } from 'react';

/** For a screen that is dragged across: iOS would take a drag from anywhere for going back. */
export function useEdgeSwipeOnly(navigation) {
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
}
