const { shownWorkout } = require('./support/summary');
const { expect, test } = require('./support/test');

test('the app opens on five tabs', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  await expect(page.getByTestId(/^tab-/)).toHaveText(['Summary', 'List', 'Records', 'Today', 'Plans']);
});

test.describe('in Canadian French, on an engine without plural rules', () => {
  test.use({ locale: 'fr-CA' });

  test('the page sets its language, and counts as French does', async ({ page }) => {
    await page.addInitScript(() => delete Intl.PluralRules);
    await page.goto('/?scenario=two-runs');
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
    await expect(shownWorkout(page).getByTestId('split-9')).toHaveAccessibleName(/ 0,05 kilomètre,/);
  });
});

test('with reduced motion, a sheet appears without an animation', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/?scenario=two-runs');
  await page.evaluate(() =>
    document.addEventListener('animationstart', ({ target }) => {
      if (target.querySelector('[role="menu"]')) window.sheetMoved = true;
    }),
  );
  await shownWorkout(page).getByTestId('summary-menu').tap();
  await page.getByRole('menuitem').first().hover();
  expect(await page.evaluate(() => window.sheetMoved)).toBeUndefined();
});
