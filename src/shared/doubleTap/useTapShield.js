import { useLayoutEffect, useRef } from 'react';
import { raiseTapShield } from './tapShieldStore';

/** Keeps a second tap off whatever appears when `scene` changes. */
export function useTapShield(scene) {
  const shown = useRef(scene);
  useLayoutEffect(() => {
    if (shown.current !== scene) raiseTapShield();
    shown.current = scene;
  }, [scene]);
}
