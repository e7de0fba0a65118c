const { openTab } = require('../support/phone');

module.exports = async ({ page, look, word }) => {
  await page.goto('/?scenario=hot-afternoon');
  await openTab(page, 'Records');
  await page.getByTestId('records-half').getByRole('button').waitFor();
  await look('running');
  await page.getByRole('tab', { name: word('common:sport.cycle') }).tap();
  await page.getByTestId('records-50k').scrollIntoViewIfNeeded();
  await look('cycling');

  await page.goto('/?scenario=empty');
  await openTab(page, 'Records');
  await page.getByText(word('records:none.title')).waitFor();
  await look('empty');
};
