const { centreOf, dragByTouch } = require('./support/phone');
const { sheetOf, startFrom } = require('./support/plans');
const { expect, test } = require('./support/test');

test('a lone block is moved and dragged past a set, never into it', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1200 });
  await startFrom(page, 'strides');
  const sets = page.getByTestId('set');
  const grip = page.getByRole('button', { name: /^Easy in set/ });
  await grip.tap();
  await page.getByRole('menuitem', { name: 'Move down' }).tap();
  await expect(sets).toHaveText([/Strides/, /^Easy/]);
  await expect(sheetOf(page)).toHaveCount(0);
  await dragByTouch(page, await centreOf(grip), await centreOf(page.getByTestId('grip').first()));
  await expect(sets).toHaveText([/^Easy/, /Strides/]);
});

test('blocks and sets are dragged by their grips, within a set and into another', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1700 });
  await startFrom(page, 'pyramid');
  const [sets, grips] = [page.getByTestId('set'), page.getByTestId('grip')];
  const drag = async (from, to) =>
    dragByTouch(page, await centreOf(grips.nth(from)), await centreOf(grips.nth(to)));

  await drag(0, 1);
  await expect(sets.first()).toHaveText(/Recovery.*Work/);
  await drag(4, 1);
  await expect(sets.first().getByTestId('block')).toHaveText([/Recovery/, /Recovery/, /Work/]);
  await drag(7, 0);
  await expect(sets.first()).toContainText('1200 m');
  await expect(sheetOf(page)).toHaveCount(0);
});

test('the page scrolls by touch, and by itself under a block that is held at its edge', async ({ page }) => {
  await startFrom(page, 'pyramid');
  const scrolled = () => page.getByTestId('editor').evaluate((view) => view.scrollTop);
  const { x, y } = await centreOf(page.getByTestId('grip').first());
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, 830, { steps: 8 });
  await expect.poll(scrolled).toBeGreaterThan(500);
  await page.mouse.up();
  await expect(page.getByTestId('set').last().getByTestId('block')).toHaveCount(3);
  await expect(sheetOf(page)).toHaveCount(0);

  const before = await scrolled();
  await dragByTouch(page, { x: 150, y: 300 }, { x: 150, y: 600 });
  await expect.poll(scrolled).toBeLessThan(before - 100);
});

test('the keyboard alone moves a block', async ({ page }) => {
  await startFrom(page, 'eightHundreds');
  await page.getByRole('button', { name: /^Work in set 1: move/ }).press('Enter');
  await page.getByRole('menuitem', { name: 'Move down' }).press('Enter');
  await expect(page.getByTestId('set')).toHaveText(/Recovery.*Work/);
});
