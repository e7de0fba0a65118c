const { openTab } = require('./phone');
const { waitUntilStill } = require('./waits');

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const sheetOf = (page) => page.getByRole('dialog');

async function openPlans(page, scenario = 'two-runs') {
  await page.goto(`/?scenario=${scenario}`);
  await openTab(page, 'Plans');
  await page.getByTestId('plans').waitFor();
}

async function startFrom(page, classic) {
  await openPlans(page);
  await button(page, 'New').tap();
  await page.getByTestId(`classic-${classic}`).tap();
  // The sets are drawn in slices.
  await waitUntilStill(page);
}

module.exports = { button, openPlans, sheetOf, startFrom };
