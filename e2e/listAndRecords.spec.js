const { openTab } = require('./support/phone');
const { reloadOnceSaved } = require('./support/reloadOnceSaved');
const { expect, test } = require('./support/test');

async function open(page, scenario, tab) {
  await page.goto(`/?scenario=${scenario}`);
  await openTab(page, tab);
}

const secondsOf = (clock) => clock.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);

test('acceptance 5: 10 km lists the fast stretch of a 12 km run, and that run has a medal', async ({
  page,
}) => {
  await open(page, 'hot-afternoon', 'Records');
  const podium = page.getByTestId('records-10k').getByTestId('record-row');
  await expect(podium).toHaveCount(3);
  // The run is 12.04 km in 59:48, so an even 10 km of it would take 49:40.
  const seconds = secondsOf((await podium.first().innerText()).match(/^\d+:\d\d/)[0]);
  expect(seconds).toBeLessThan(secondsOf('49:30'));
  expect(seconds).toBeGreaterThan(secondsOf('47:00'));

  await podium.first().tap();
  const workout = page.getByTestId('workout-page');
  await expect(workout.getByTestId('large-figure')).toContainText('12.04');
  await expect(workout.getByTestId('medal')).toBeVisible();
});

test('acceptance 6: a watch run and another app’s copy a minute later are one row', async ({ page }) => {
  await open(page, 'duplicate', 'List');
  await expect(page.getByTestId('workout-row')).toHaveText([/10\.00\skm/]);
});

test('acceptance 7: Cycling chosen in List shows cycling records', async ({ page }) => {
  await open(page, 'hot-afternoon', 'List');
  await page.getByRole('radio', { name: 'Cycling' }).tap();
  await expect(page.getByTestId('workout-row')).toHaveText([/^Ride/, /^Ride/, /^Ride/]);
  await openTab(page, 'Records');
  await expect(page.getByRole('tab', { name: 'Cycling' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByTestId('records-50k')).toContainText('km/h');
});

test('a distance typed with a decimal comma filters, survives a reload, and its row opens', async ({
  page,
}) => {
  await open(page, 'hot-afternoon', 'List');
  await page.getByTestId('distance-filter').tap();
  await page.getByLabel('From (km)').fill('21,1');
  await page.getByLabel('To (km)').fill('25');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('filters-on')).toHaveText('21.1–25 km');

  await reloadOnceSaved(page, '"minKm":21.1');
  await openTab(page, 'List');
  await expect(page.getByTestId('workout-row')).toHaveText([/21\.40\skm/]);
  await page.getByTestId('workout-row').press('Enter');
  await expect(page.getByTestId('workout-page').getByTestId('large-figure')).toContainText('21.40');
});

test('a distance opens its successive bests, and each of those its workout', async ({ page }) => {
  await open(page, 'hot-afternoon', 'Records');
  await page.getByRole('button', { name: '5 km: history', exact: true }).tap();
  const bests = page.getByTestId('successive-bests').getByTestId('record-row');
  await expect(bests.first()).toContainText('faster');
  await expect(bests.last()).toContainText('25:50');
  await bests.last().tap();
  await expect(page.getByTestId('workout-page').getByTestId('large-figure')).toContainText('5.21');
});

test('a workout is three taps away by its name, whatever the case', async ({ page }) => {
  await open(page, 'hot-afternoon', 'List');
  await page.getByRole('button', { name: 'Search' }).tap();
  await page.keyboard.type('TRÉADMILL');
  await expect(page.getByTestId('workout-row')).toHaveCount(1);
  await page.getByTestId('workout-row').tap();
  await expect(page.getByTestId('workout-page').getByTestId('large-figure')).toContainText('5.00');
});

test('of 3,000 workouts only a few are mounted, and any month’s are four taps away', async ({ page }) => {
  test.slow();
  await page.clock.setSystemTime('2027-01-06T12:00+01:00');
  await open(page, 'many-workouts', 'List');
  const progress = page.getByTestId('workout-list').getByTestId('import-progress');
  await expect(progress).toBeVisible();
  await expect(progress).toBeHidden({ timeout: 250_000 });

  const pinned = page.getByTestId('pinned-month');
  const race = page
    .getByTestId('workout-row')
    .and(page.getByLabel(/ (30|31) October 2023/))
    .first();
  await page.getByTestId('month-heading').first().tap();
  await page.getByRole('button', { name: 'October 2023', exact: true }).tap();
  await expect(page.getByText('Go to a month')).toBeHidden();
  await expect(pinned).toContainText('October 2023');
  await expect(race).toBeInViewport();
  await race.tap();
  await expect(page.getByTestId('workout-page').getByTestId('workout-date')).toContainText(/Oct\w* 2023/);

  await openTab(page, 'List');
  await pinned.getByRole('button').tap();
  await expect(page.getByRole('button', { name: 'October 2023', exact: true })).toBeInViewport();
  await page.getByRole('button', { name: 'Close' }).tap();

  await page.getByTestId('workout-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
  const oldest = page.getByTestId('workout-row').last();
  await expect(oldest).toHaveAccessibleName(/ 7 January 2017/);
  await expect(oldest).toBeInViewport();
  expect(await page.getByTestId('workout-row').count()).toBeLessThan(100);
  await oldest.tap();
  await expect(page.getByTestId('workout-page').getByTestId('workout-date')).toContainText(/7 Jan\w* 2017/);
});
