const { chooseInMenu, shownWorkout } = require('../support/summary');

module.exports = async ({ page, look, word }) => {
  const shown = shownWorkout(page);
  const goBack = () => page.getByRole('button', { name: word('common:back'), exact: true }).tap();

  await page.goto('/?scenario=two-runs');
  await shown.getByTestId('split-3').tap();
  await shown.getByTestId('chart-gct').scrollIntoViewIfNeeded();
  await look('cards');

  for (const metric of ['speed', 'cadence', 'gct']) {
    await shown.getByTestId(`chart-${metric}`).tap();
    await page.getByTestId('chart-scrubber').press(metric === 'speed' ? 'End' : 'Shift');
    await look(`detail-${metric}`);
    await goBack();
  }

  await shown.getByTestId('route-card').tap();
  await page.getByTestId('route-frame').waitFor();
  await look('route');
  await goBack();

  await chooseInMenu(page, word('summary:menu.reorder'));
  await page.getByTestId('order-hr').getByRole('button').first().tap();
  await page.getByTestId('order-speed').getByRole('checkbox').tap();
  await look('order');
};
