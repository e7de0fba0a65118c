const { centreOf, dragByTouch } = require('./support/phone');
const { button, openPlans } = require('./support/plans');
const { expect, test } = require('./support/test');
const { waitUntilStill } = require('./support/waits');

async function saveClassic(page, classic) {
  await button(page, 'New').tap();
  await page.getByTestId(`classic-${classic}`).tap();
  await button(page, 'Save').tap();
  await expect(page.getByTestId('editor')).toHaveCount(0);
}

test('acceptance 11: with the watch unreachable three times, the plan is failed and Retry shows', async ({
  page,
}) => {
  await openPlans(page, 'watch-unreachable');
  await expect(page.getByTestId('plan')).toContainText('Failed to reach the watch');
  await openPlans(page, 'watch-unreachable');
  await button(page, 'Retry').tap();
  await expect(page.getByTestId('plan')).toContainText('Pending');
  await expect(button(page, 'Retry')).toBeVisible();
});

test('a swipe deletes a plan, Undo brings it back, and a short swipe does nothing', async ({ page }) => {
  await openPlans(page, 'watch-asleep');
  await saveClassic(page, 'tempo');
  const plan = page.getByTestId('plan');
  const { y } = await centreOf(plan);
  await dragByTouch(page, { x: 280, y }, { x: 250, y }, { fling: false });
  await expect.poll(async () => Math.round((await plan.boundingBox()).x)).toBe(16);
  await waitUntilStill(page);
  await plan.tap();
  await button(page, 'Cancel').tap();

  await dragByTouch(page, { x: 280, y }, { x: 40, y }, { fling: false });
  await expect(page.getByText('No plans yet')).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(plan).toHaveText(/Tempo run.*Pending/);
  await openPlans(page, 'watch-asleep');
  await page.getByText('Tempo run').tap();
  await expect(page.getByTestId('block')).toHaveCount(3);
});

test('two plans deleted one after the other can both be undone, one notice at a time', async ({ page }) => {
  await openPlans(page);
  await saveClassic(page, 'tempo');
  await saveClassic(page, 'bike');
  for (const name of ['Tempo run', 'Bike intervals']) {
    await button(page, `Options for ${name}`).tap();
    await page.getByRole('menuitem', { name: 'Delete' }).tap();
    await expect(page.getByRole('alert')).toContainText(name);
  }
  await button(page, 'Undo').tap();
  await expect(page.getByRole('alert')).toContainText('Tempo run');
  await button(page, 'Undo').tap();
  await expect(page.getByTestId('plan')).toHaveText([/Bike intervals/, /Tempo run/]);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a swipe with the mouse that is taken back neither deletes the plan nor opens it', async ({ page }) => {
  await openPlans(page);
  await saveClassic(page, 'tempo');
  const { y } = await centreOf(page.getByTestId('plan'));
  await page.mouse.move(300, y);
  await page.mouse.down();
  for (const x of [220, 290]) await page.mouse.move(x, y, { steps: 5 });
  await page.mouse.up();
  await waitUntilStill(page);
  await expect(page.getByTestId('plan')).toBeVisible();
  await expect(page.getByTestId('editor')).toHaveCount(0);
  await page.getByText('Tempo run').click();
  await expect(page.getByTestId('editor')).toBeVisible();
});

test('two browser tabs see each other’s plans and deletions', async ({ page, context }) => {
  await openPlans(page);
  const other = await context.newPage();
  await openPlans(other);
  await saveClassic(other, 'tempo');
  await saveClassic(page, 'bike');
  for (const each of [page, other])
    await expect(each.getByTestId('plan')).toHaveText([/Bike intervals/, /Tempo run/]);

  await button(page, 'Options for Tempo run').tap();
  await page.getByRole('menuitem', { name: 'Delete' }).tap();
  await expect(other.getByTestId('plan')).toHaveText([/Bike intervals/]);
});

test('the browser asks before it closes a page with unsaved changes', async ({ page }) => {
  await openPlans(page);
  await button(page, 'New').tap();
  await page.getByTestId('classic-tempo').tap();
  await expect(page.getByTestId('profile')).toBeVisible();
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).accept();
});
