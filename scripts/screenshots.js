// Remakes the README's picture from the sample workouts.
const path = require('node:path');
const { openTab, PHONE } = require('../e2e/support/phone');
const { button } = require('../e2e/support/plans');
const { shownWorkout } = require('../e2e/support/summary');
const { withBrowser } = require('./bench/browserBench');
const { ROOT } = require('./lib/run');

const GAP = 16;

/** Each opens one screen for the picture, starting from the previous one. */
const SCENES = [
  (page) => shownWorkout(page).getByText('Sample weather').waitFor(),
  (page) => shownWorkout(page).getByTestId('slowest-split').tap(),
  (page) => openTab(page, 'Today'),
  async (page) => {
    await openTab(page, 'Plans');
    await button(page, 'New').tap();
    await page.getByRole('tab', { name: 'Intervals' }).tap();
    await page
      .getByTestId(/^classic-/)
      .nth(1)
      .tap();
  },
];

require('./build-web');

withBrowser(async (newPage) => {
  const app = await newPage({ deviceScaleFactor: 1.25 });
  await app.clock.setSystemTime(new Date('2026-07-13T12:00:00+02:00'));
  await app.goto('/?scenario=hot-afternoon');
  const pictures = [];
  for (const scene of SCENES) {
    await scene(app);
    await app.waitForTimeout(2000);
    pictures.push((await app.screenshot()).toString('base64'));
  }

  const { width, height } = PHONE.viewport;
  const sheet = await newPage({
    viewport: { width: SCENES.length * (width + GAP) + GAP, height: height + 2 * GAP },
    deviceScaleFactor: 1.25,
    isMobile: false,
  });
  await sheet.setContent(`
    <body style="margin: 0; padding: ${GAP}px; display: flex; gap: ${GAP}px; background: #E3D9C6">
      ${pictures.map((png) => `<img width="${width}" style="border-radius: 24px" src="data:image/png;base64,${png}">`).join('')}
    </body>`);
  await sheet.screenshot({ path: path.join(ROOT, 'docs/screens.png') });
});
