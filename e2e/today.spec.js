const { openTab } = require('./support/phone');
const { reloadOnceSaved } = require('./support/reloadOnceSaved');
const { openWithForecast } = require('./support/storedForecast');
const { expect, test } = require('./support/test');

async function openToday(page, scenario) {
  await page.goto(`/?scenario=${scenario}`);
  await openTab(page, 'Today');
}

test('acceptance 8: 31 °C felt at 14:00 scores 7 or lower for a run, for heat', async ({ page }) => {
  await openToday(page, 'hot-afternoon');
  await expect(page.getByRole('tab', { name: 'Run', exact: true })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByTestId('updated')).toContainText('Sample weather');
  await page.getByRole('button', { name: '14:00: 6 out of 10. Heat' }).tap();
  await expect(page.getByTestId('hour-score')).toContainText(
    'Feels like 31°, above the 22° that suits a run.',
  );
});

test('acceptance 9: at 23:30 the day line says tomorrow', async ({ page }) => {
  await openToday(page, 'late-evening');
  await expect(page.getByTestId('day-line')).toContainText('tomorrow');
  await expect(page.getByTestId('hours').getByRole('button')).toHaveCount(24);
});

test('offline, the earlier forecast shows under its stamp, and the activity survives a reload', async ({
  page,
}) => {
  await page.clock.setSystemTime('2027-07-06T14:05+02:00');
  await openToday(page, 'offline');
  await expect(page.getByText('Offline: this is the last forecast.')).toBeVisible();
  await page.getByRole('tab', { name: 'Ride' }).tap();
  await reloadOnceSaved(page, '"todayActivity":"ride"');
  await openTab(page, 'Today');
  await expect(page.getByTestId('updated')).toContainText('Updated 12:05');
  await expect(page.getByRole('tab', { name: 'Ride' })).toHaveAttribute('aria-selected', 'true');
});

test('the screen moves on by itself at the hour', async ({ page }) => {
  await page.clock.install();
  await openWithForecast(
    page,
    Date.parse('2027-07-06T14:50+02:00'),
    (hour) => hour === 1 && { rainChance: 1 },
  );
  await expect(page.getByTestId('score-now')).toContainText('Good to go');
  await page.clock.fastForward('10:00');
  await expect(page.getByTestId('score-now')).toContainText('The chance of rain is 100%.');
});

test('the chosen length survives a reload, and its hours are scrolled into view', async ({ page }) => {
  const drierAtSeven = (hour) => ({ rainChance: hour === 10 || hour === 11 ? 0 : 0.6 });
  await openWithForecast(page, Date.parse('2027-07-06T09:50+02:00'), drierAtSeven);
  await page.getByRole('button', { name: 'for 60 min' }).tap();
  await page.getByRole('radio', { name: '90 min' }).tap();
  await reloadOnceSaved(page, '"outingMinutes":{"run":90}');
  await openTab(page, 'Today');
  await expect(page.getByTestId('when-to-go')).toContainText('19:00–20:30 scores 10');
  await expect(page.getByTestId('when-to-go')).toContainText('Head north-west for a tailwind home');

  const chosen = page.getByRole('button', { name: /Time to go$/ });
  await expect(chosen).toHaveText([/19:00/, /20:00/]);
  const { x, width } = await chosen.last().boundingBox();
  expect(x + width).toBeLessThan(page.viewportSize().width);
});

test('an hour opens, steps and closes by keyboard', async ({ page }) => {
  await openToday(page, 'hot-afternoon');
  await page.getByRole('button', { name: /^14:00/ }).press('Enter');
  await page.getByRole('button', { name: 'An hour later' }).press('Enter');
  await expect(page.getByRole('heading', { name: 'Today, 15:00–16:00' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: /^14:00/ })).toBeFocused();
});

test.describe('in India', () => {
  test.use({ timezoneId: 'Asia/Kolkata' });

  test('hours that begin on the half hour say so', async ({ page }) => {
    await openWithForecast(page, Date.parse('2027-07-06T21:10+05:30'), () => ({}));
    await expect(page.getByTestId('hours').getByRole('button')).toHaveText([
      /20:30/,
      /21:30/,
      /22:30/,
      /23:30/,
    ]);
  });
});

test('the browser’s own location is asked for, and a refusal has a way forward', async ({
  page,
  context,
}) => {
  await page.addInitScript(() =>
    localStorage.setItem('user/settings', JSON.stringify({ schema: 1, value: { healthAsked: true } })),
  );
  await page.goto('/');
  await context.grantPermissions([]);
  await openTab(page, 'Today');
  await expect(page.getByText('Today needs your location')).toBeVisible();

  await context.setGeolocation({ latitude: 52.35812, longitude: 4.86861 });
  await context.grantPermissions(['geolocation']);
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByTestId('day-line')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('user/forecast') ?? ''))
    .toContain('"lat":52.36,"lon":4.87');
});
