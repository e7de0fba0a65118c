const { openTab } = require('./phone');

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const sheetOf = (page) => page.getByRole('dialog');

async function openPlans(page, scenario = 'two-runs') {
  await page.goto(`/?scenario=${scenario}`);
  await openTab(page, 'Plans');
  await page.getByTestId('plans').waitFor();
}

module.exports = { button, openPlans, sheetOf };
