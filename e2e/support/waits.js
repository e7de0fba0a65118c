/** Waits until the page has drawn `count` more frames. */
const waitForFrames = (page, count = 1) =>
  page.evaluate(async (frames) => {
    for (let frame = 0; frame < frames; frame++) await new Promise(requestAnimationFrame);
  }, count);

/** Waits until scripts and fonts have loaded, and nothing has moved, faded or changed for some frames. */
const waitUntilStill = (page) =>
  page.evaluate(async () => {
    const STILL_FRAMES = 8;
    const deadline = performance.now() + 30_000;
    let stillFrames = 0;
    const restart = () => (stillFrames = 0);
    // A tour holds a script back in order to look at the progress sheet.
    const isHeldBack = () => document.querySelector('[aria-modal="true"] [role="progressbar"]');
    // Expo keeps a script in the head only while it loads.
    const isLoading = () => document.head.querySelector('script[src]') && !isHeldBack();
    // A spinner never ends, so it does not count.
    const isEnding = ({ playState, effect }) =>
      playState === 'running' && effect.getComputedTiming().endTime < Infinity;
    // Nor does the watch in a plan's preview, which plays on.
    const isOnWatch = ({ target }) => target.parentElement?.closest('[data-testid="watch"]');

    const observer = new MutationObserver((changes) => changes.every(isOnWatch) || restart());
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    addEventListener('scroll', restart, true);
    while (stillFrames++ < STILL_FRAMES) {
      await new Promise(requestAnimationFrame);
      const isBusy =
        document.fonts.status === 'loading' || isLoading() || document.getAnimations().some(isEnding);
      if (isBusy) restart();
      if (performance.now() > deadline) throw new Error('The page did not come to rest within 30 s.');
    }
    removeEventListener('scroll', restart, true);
    observer.disconnect();
  });

/** A raw touch would land on the shield, which Playwright's own taps wait out. */
const waitForTapShield = (page) =>
  page.waitForFunction(() => !document.querySelector('[data-testid="tap-shield"]'));

module.exports = { waitForFrames, waitForTapShield, waitUntilStill };
