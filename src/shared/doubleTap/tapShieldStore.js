import { createStore } from 'zustand/vanilla';

/** Longer than a double tap's gap, and shorter than reading a new screen takes. */
const SHIELD_MS = 400;
/** A screen that changes later than this was not changed by the tap. */
const CAUSED_WITHIN_MS = 1500;

/** `spot` is where taps are swallowed now, in window coordinates, or null. */
export const tapShieldStore = createStore(() => ({ spot: null }));

let lastTap = null;
let timer;

/** For a touch or pointer event that has bubbled up to the app's root. */
export function noteTap({ nativeEvent: { pageX, pageY } }) {
  if (tapShieldStore.getState().spot) return;
  lastTap = { x: pageX, y: pageY, at: performance.now() };
}

/** Call it when something new appears under the finger. Only that spot is covered, so the rest responds at once. */
export function raiseTapShield() {
  if (!lastTap || performance.now() - lastTap.at > CAUSED_WITHIN_MS) return;
  tapShieldStore.setState({ spot: lastTap });
  clearTimeout(timer);
  timer = setTimeout(() => tapShieldStore.setState({ spot: null }), SHIELD_MS);
}
