const { centreOf, openTab } = require('./support/phone');
const { button, openPlans, sheetOf } = require('./support/plans');
const { shownWorkout } = require('./support/summary');
const { expect, test } = require('./support/test');

/** Taps twice on one spot. The clock stands still, so that the gap is the same on any machine. */
async function doubleTap(page, target, nextScreen) {
  await target.tap({ trial: true });
  const { x, y } = await centreOf(target);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.touchscreen.tap(x, y);
  await expect(async () => {
    await page.clock.runFor(20);
    await expect(nextScreen).toBeVisible({ timeout: 100 });
  }).toPass();
  await page.clock.runFor(100);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Save does not open a blank editor', async ({ page }) => {
  await openPlans(page);
  await button(page, 'New').tap();
  await page.getByTestId('classic-eightHundreds').tap();
  await doubleTap(page, button(page, 'Save'), button(page, 'New'));
  await expect(button(page, 'New')).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);
});

test('a double tap on Allow does not open a tab', async ({ page }) => {
  await page.goto('/');
  await doubleTap(page, button(page, 'Allow health access'), page.getByTestId('tab-Summary'));
  await expect(page.getByTestId('tab-Summary')).toHaveAttribute('aria-selected', 'true');
});

test('a double tap on a button that opens a sheet leaves it open', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  await doubleTap(page, shownWorkout(page).getByTestId('summary-menu'), sheetOf(page));
  await expect(sheetOf(page).getByRole('menu')).toBeVisible();
});

test('a tap elsewhere works at once', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  await shownWorkout(page).waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await openTab(page, 'List');
  const { x, y } = await centreOf(page.getByTestId('tab-Records'));
  await page.touchscreen.tap(x, y);
  await expect(page.getByTestId('tab-Records')).toHaveAttribute('aria-selected', 'true');
});
