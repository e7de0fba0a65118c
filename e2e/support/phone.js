/** The phone that browser tests, benchmarks and screenshots use: English, kilometres, °C, 24 hours. */
const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-IE',
  timezoneId: 'Europe/Amsterdam',
};

/** A real touch: down at `from`, held for `holdMs`, moved in steps to `to`, and lifted. */
async function dragByTouch(page, from, to, { holdMs = 0, steps = 12 } = {}) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [from]);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= steps; step++) {
    const part = step / steps;
    await touch('touchMove', [{ x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part }]);
    await page.waitForTimeout(16);
  }
  await touch('touchEnd', []);
  await session.detach();
}

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const openTab = (page, name) => page.getByTestId(`tab-${name}`).tap();

module.exports = { PHONE, centreOf, dragByTouch, openTab };
