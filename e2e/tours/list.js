const { openTab } = require('../support/phone');

module.exports = async ({ page, look, word }) => {
  const rows = page.getByTestId('workout-row');
  const press = (role, key) => page.getByRole(role, { name: word(key), exact: true }).tap();

  await page.goto('/?scenario=hot-afternoon');
  await openTab(page, 'List');
  await rows.nth(2).waitFor();
  await look('top');
  for (const index of [2, 4, 7]) await rows.nth(index).scrollIntoViewIfNeeded();
  await look('rows');

  await page.getByTestId('month-heading').first().tap();
  await page.getByText(word('list:month.pick')).waitFor();
  await look('months');
  await press('button', 'common:close');

  await page.getByTestId('workout-list').evaluate((list) => (list.scrollTop = 0));
  await press('radio', 'common:sport.run');
  await look('running');
  await press('button', 'list:search.open');
  await page.getByTestId('search-field').fill('Zürich');
  await page.getByText(word('list:search.noMatch')).waitFor();
  await look('search');
  await press('button', 'list:search.showAll');

  await page.getByTestId('distance-filter').tap();
  await page.getByTestId('distance-from').fill('100,25');
  await page.getByTestId('distance-to').fill('5');
  await press('button', 'list:distance.apply');
  await look('distance-reversed');
  await page.getByTestId('distance-to').fill('160.5');
  await press('button', 'list:distance.apply');
  await press('checkbox', 'list:favourites');
  await look('no-match');

  await page.goto('/?scenario=empty');
  await openTab(page, 'List');
  await page.getByTestId('workout-list').getByText(word('common:noWorkouts')).waitFor();
  await look('empty');
};
