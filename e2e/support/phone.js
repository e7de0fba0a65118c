const { waitForFrames, waitForTapShield } = require('./waits');

/** The phone that browser tests, benchmarks and screenshots use: English, kilometres, °C, 24 hours. */
const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-IE',
  timezoneId: 'Europe/Amsterdam',
};

/** Chromium starts no fling from a finger that has rested for about 100 ms. */
const REST_FRAMES = 10;

/**
 * A real touch: down at `from`, moved to `to` one step a frame, and lifted.
 * @param {() => Promise<unknown>} [options.holdUntil] Awaited before the finger moves
 * @param {boolean} [options.fling] False rests the finger before lifting it, since a fling swallows the next tap
 */
async function dragByTouch(page, from, to, { holdUntil, fling = true, steps = 12 } = {}) {
  await waitForTapShield(page);
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [from]);
  await holdUntil?.();
  for (let step = 1; step <= steps; step++) {
    const part = step / steps;
    await touch('touchMove', [{ x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part }]);
    await waitForFrames(page);
  }
  if (!fling) await waitForFrames(page, REST_FRAMES);
  await touch('touchEnd', []);
  await session.detach();
}

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const openTab = (page, name) => page.getByTestId(`tab-${name}`).tap();

module.exports = { PHONE, centreOf, dragByTouch, openTab };
