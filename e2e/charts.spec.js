const { centreOf, dragByTouch } = require('./support/phone');
const { reloadOnceSaved } = require('./support/reloadOnceSaved');
const { chooseInMenu, shownWorkout, swipe } = require('./support/summary');
const { expect, test } = require('./support/test');
const { waitUntilStill } = require('./support/waits');

const idsOf = (locator) => locator.evaluateAll((all) => all.map((element) => element.dataset.testid));
const cardsOf = (page) => idsOf(shownWorkout(page).locator('button[data-testid^="chart-"]'));
const rowsOf = (page) => idsOf(page.getByTestId(/^order-/));
const goBack = (page) => page.getByRole('button', { name: 'Back' }).tap();

test.beforeEach(({ page }) => page.goto('/?scenario=two-runs'));

test('an opened split is marked on the route, in every chart, and on their own screens', async ({ page }) => {
  const shown = shownWorkout(page);
  await expect(shown.getByTestId('chart-altitude')).toBeAttached();
  await expect(shown.getByTestId('chart-selection')).toHaveCount(0);
  await shown.getByTestId('split-3').tap();
  await expect(shown.getByTestId('route-selection')).toBeAttached();
  await expect(shown.getByTestId('chart-selection')).toHaveCount((await cardsOf(page)).length);

  await shown.getByTestId('chart-hr').tap();
  await expect(page.getByTestId('chart-scrubber').getByTestId('chart-selection')).toBeVisible();
  await goBack(page);

  await shown.getByTestId('route-card').tap();
  await expect(page.getByTestId('route-frame').getByTestId('route-selection')).toBeVisible();
  await expect(page.getByText('2.00–3.00 km')).toBeVisible();
  await expect(page.getByText('Wind from the north')).toBeVisible();
});

test('chart detail is read by dragging and by keyboard, by distance or by time', async ({ page }) => {
  await shownWorkout(page).getByTestId('chart-hr').tap();
  const [chart, reading] = [
    page.getByRole('slider', { name: 'Heart rate chart' }),
    page.getByTestId('chart-reading'),
  ];
  await expect(reading).toContainText('Average');

  const middle = await centreOf(chart);
  await dragByTouch(page, { ...middle, x: 60 }, middle, { fling: false });
  await expect(reading).toHaveText(/^1\d\d bpm4\.\d\d\skm · 2\d:\d\d$/);

  const before = await reading.textContent();
  await page.getByRole('tab', { name: 'Time' }).tap();
  await expect(reading).toHaveText(before);
  await page.getByRole('radio', { name: 'Cadence' }).tap();
  await expect(reading).toContainText(/spm4\.\d\d\skm/);
  await page.getByRole('radio', { name: 'Heart rate' }).tap();
  await expect(reading).toHaveText(before);
  await expect(chart).toContainText('min');
  await chart.press('End');
  await expect(reading).toContainText('8.05 km · 40:47');
  await chart.press('Home');
  await chart.press('PageUp');
  await expect(chart).toHaveAttribute(
    'aria-valuetext',
    /beats per minute at 0\.\d\d kilometres, after 4 minutes 5/,
  );

  const outlines = await chart
    .locator('path')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')));
  const mostPoints = Math.max(
    ...outlines.filter((d) => !d.includes('Z')).map((d) => d.match(/[ML]/g).length),
  );
  expect(mostPoints).toBeGreaterThan(300);
  expect(mostPoints).toBeLessThanOrEqual(1000);
});

/** A row turns amber once the list has taken hold of it. */
const expectHeld = (page, metric) =>
  expect(page.getByTestId(`order-${metric}`)).toHaveCSS('background-color', 'rgb(248, 230, 196)');

test('a dragged order holds for every workout and after a reload', async ({ page }) => {
  await chooseInMenu(page, 'Reorder charts');
  const [from, to] = [page.getByTestId('grip-cadence'), page.getByTestId('grip-speed')];
  await from.tap({ trial: true });
  await dragByTouch(page, await centreOf(from), await centreOf(to), {
    holdUntil: () => expectHeld(page, 'cadence'),
  });
  await expect(page.getByText('Cadence is now 1 of 10.')).toBeVisible();

  await reloadOnceSaved(page, '"chartOrder":["cadence"');
  await expect.poll(async () => (await cardsOf(page)).slice(0, 2)).toEqual(['chart-cadence', 'chart-speed']);
  await swipe(page, 'left');
  await expect(shownWorkout(page).getByTestId('large-figure')).toContainText('5.21');
  await expect.poll(async () => (await cardsOf(page))[0]).toBe('chart-cadence');
});

test('a hidden chart leaves the page, and comes back', async ({ page }) => {
  const heartRate = page.getByRole('checkbox', { name: 'Heart rate' });
  await shownWorkout(page).getByRole('button', { name: 'Show or hide' }).tap();
  await heartRate.tap();
  await goBack(page);
  await expect(shownWorkout(page).getByTestId('chart-hr')).toHaveCount(0);
  await shownWorkout(page).getByRole('button', { name: '1 hidden' }).tap();
  await heartRate.tap();
  await goBack(page);
  await expect(shownWorkout(page).getByTestId('chart-hr')).toBeAttached();
});

test('the order changes by keyboard, which keeps its place', async ({ page }) => {
  await chooseInMenu(page, 'Reorder charts');
  const down = page.getByRole('button', { name: 'Move down: Pace or speed' });
  await down.press('Enter');
  await expect(page.getByText('Pace or speed is now 2 of 10.')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect
    .poll(async () => (await rowsOf(page)).slice(0, 3))
    .toEqual(['order-hr', 'order-cadence', 'order-speed']);
  await expect(down).toBeFocused();
});

test('on a small phone the order list scrolls by touch', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await chooseInMenu(page, 'Reorder charts');
  await page.getByTestId('order-speed').tap({ trial: true });
  await dragByTouch(page, { x: 80, y: 480 }, { x: 80, y: 90 });
  await expect(page.getByTestId('order-speed')).not.toBeInViewport();
  expect((await rowsOf(page))[0]).toBe('order-speed');
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false, isMobile: false, viewport: { width: 1200, height: 900 } });

  test('a chart is dragged into place', async ({ page }) => {
    await shownWorkout(page).getByTestId('summary-menu').click();
    await page.getByRole('menuitem', { name: 'Reorder charts' }).click();
    await page.getByTestId('grip-speed').hover();
    const { x, y } = await centreOf(page.getByTestId('grip-cadence'));
    await page.mouse.down();
    await expectHeld(page, 'speed');
    await page.mouse.move(x, y, { steps: 12 });
    await waitUntilStill(page);
    await page.mouse.up();
    await expect(page.getByText('Pace or speed is now 3 of 10.')).toBeVisible();
  });
});
