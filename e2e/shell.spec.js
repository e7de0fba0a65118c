const { expect, test } = require('./support/test');

test('the app opens on five tabs', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  await expect(page.getByTestId(/^tab-/)).toHaveText(['Summary', 'List', 'Records', 'Today', 'Plans']);
});
