const { button, openPlans, sheetOf } = require('../support/plans');

module.exports = async ({ page, look, word }) => {
  const press = (key, scope = page) => button(scope, word(key)).tap();
  const choose = (key, scope = page) => scope.getByRole('tab', { name: word(key), exact: true }).tap();
  const sheet = sheetOf(page);

  await openPlans(page);
  await look('empty');
  await press('plans:list.new');
  await press('plans:editor.save');
  await look('new-errors');
  for (const type of ['pace', 'hr', 'speed']) {
    await choose(`plans:type.${type}`);
    await press('plans:editor.save');
    await page.getByTestId('targetHigh-0').scrollIntoViewIfNeeded();
    await look(type);
  }

  await choose('plans:type.interval');
  await page.getByTestId('classic-progression').scrollIntoViewIfNeeded();
  await look('classics');
  await page.getByTestId('classic-rounds').tap();
  await page.getByTestId('profile').scrollIntoViewIfNeeded();
  await look('profile');
  await page.getByTestId('repeats').fill('60');
  await look('blocks');
  await page.getByTestId('repeats').fill('12');
  await page.getByTestId('grip').first().tap();
  await look('rounds-menu');
  await press('common:close', sheet);

  await page.getByTestId('block').first().tap();
  await page.getByTestId('label').scrollIntoViewIfNeeded();
  await look('open-block');
  await press('plans:action.delete');
  await look('block-deleted');
  await press('common:undo', page.getByRole('alert'));
  await press('plans:add.work');
  await press('common:done');
  await page.getByTestId('grip').last().tap();
  await look('block-menu');
  await press('common:close', sheet);

  await choose('plans:type.hr');
  await choose('plans:side.under');
  await page.getByTestId('targetHigh-0').fill('145');
  await press('plans:editor.save');
  await look('drop-blocks');
  await press('plans:discard.keep');
  await choose('plans:type.interval');

  await page.getByTestId('block').nth(1).tap();
  await look('block');
  await page.getByTestId('targetLow-0').fill('9');
  await page.getByTestId('targetHigh-0').fill('8');
  await press('common:done');
  await look('block-error');
  await press('common:close', sheet);
  await look('discard');
  await press('plans:discard.confirm');

  await press('plans:preview.title');
  await look('open-step');
  await press('plans:play.endStep');
  await page.getByTestId('needle').waitFor();
  await look('speedometer');
  for (const name of ['metrics', 'intervals']) {
    await choose(`plans:page.${name}`, page.getByRole('tablist', { name: word('plans:preview.pages') }));
    await look(name);
  }
  await press('common:back');
  await press('plans:editor.save');
  await page.getByTestId('plan-menu').tap();
  await look('menu');
  await page.getByRole('menuitem', { name: word('plans:action.delete') }).tap();
  await look('deleted');

  await openPlans(page, 'watch-unreachable');
  await button(page, word('common:retry')).waitFor();
  await look('failed');
};
