const { findPageFaults } = require('./support/pageFaults');
const { chooseInMenu, shownWorkout } = require('./support/summary');
const { expect, test } = require('./support/test');

test('"Your data" opens from the menu, tells what is true in a browser, and leads back', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  await chooseInMenu(page, 'Your data');
  const policy = page.getByTestId('your-data');
  await expect(policy).toContainText('Only in this browser');
  await expect(policy).not.toContainText(/Apple|Google|Health Connect/);
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(shownWorkout(page)).toContainText('8.05');
});

test('the welcome’s link opens it from the keyboard', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('link', { name: 'Your data' }).press('Enter');
  await expect(page.getByTestId('your-data')).toBeVisible();
});

test.describe('in German on a small phone', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 640 } });

  test('a start without its catalogue says so, and Retry fetches it again', async ({ page }) => {
    await page.route('**/index-*.js', async (route) => {
      const isCatalogue = (await (await route.fetch()).text()).includes('Zugriff erlauben');
      return isCatalogue ? route.abort() : route.continue();
    });
    await page.goto('/');
    await expect(page.getByRole('heading', { name: 'Die App konnte nicht starten' })).toBeVisible();
    expect(await page.evaluate(findPageFaults)).toEqual([]);

    await page.unroute('**/index-*.js');
    await page.getByRole('button', { name: 'Erneut versuchen' }).tap();
    await expect(page.getByRole('button', { name: 'Zugriff erlauben' })).toBeVisible();
  });
});
