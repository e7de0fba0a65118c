/** iOS's fade takes about 300 ms. It reports no end if it refused to present, or if the modal was unmounted. */
export const LONGEST_FADE_MS = 700;

/**
 * @typedef {object} QueuedModal
 * @property {(isPresented: boolean) => void} setPresented
 * @property {() => void} onGone
 */

/**
 * iOS does not queue presenting and dismissing: a modal that is hidden while it appears, or shown while another
 * leaves, can block every touch. This presents one modal at a time, and lets each fade end before the next begins.
 */
export function createModalQueue() {
  /** @type {QueuedModal[]} */
  let wanted = [];
  /** @type {QueuedModal | null} */
  let current = null;
  /** @type {'appearing' | 'leaving' | null} */
  let fade = null;
  let timer;

  function startFade(kind) {
    fade = kind;
    timer = setTimeout(endFade, LONGEST_FADE_MS, current, kind);
    current.setPresented(kind === 'appearing');
  }

  function endFade(modal, kind) {
    if (modal !== current || kind !== fade) return;
    clearTimeout(timer);
    fade = null;
    if (kind === 'leaving') {
      current = null;
      modal.onGone();
    }
    advance();
  }

  function advance() {
    if (fade) return;
    if (current && !wanted.includes(current)) startFade('leaving');
    else if (!current && wanted.length > 0) {
      [current] = wanted;
      startFade('appearing');
    }
  }

  return {
    request(modal) {
      wanted = [...wanted, modal];
      advance();
    },
    withdraw(modal) {
      wanted = wanted.filter((each) => each !== modal);
      advance();
    },
    didShow: (modal) => endFade(modal, 'appearing'),
    didDismiss: (modal) => endFade(modal, 'leaving'),
  };
}
