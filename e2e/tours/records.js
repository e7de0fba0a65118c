const { openTab } = require('../support/phone');

module.exports = async ({ page, look, word }) => {
  await page.goto('/?scenario=hot-afternoon');
  await openTab(page, 'Records');
  await page.getByTestId('records-half').getByTestId('record-row').waitFor();
  await look('running');
  await page.getByTestId('records-half').getByRole('button').first().tap();
  await page.getByTestId('successive-bests').waitFor();
  await look('history-half');
  await page.getByRole('button', { name: word('common:back') }).tap();
  await page.getByTestId('records-5k').getByRole('button').first().tap();
  await page.getByTestId('successive-bests').waitFor();
  await look('history');
  await page.getByRole('button', { name: word('common:back') }).tap();
  await page.getByRole('tab', { name: word('common:sport.cycle') }).tap();
  await page.getByTestId('records-50k').scrollIntoViewIfNeeded();
  await look('cycling');

  await page.goto('/?scenario=empty');
  await openTab(page, 'Records');
  await page.getByText(word('records:none.title')).waitFor();
  await look('empty');
};
