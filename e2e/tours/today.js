const { openTab } = require('../support/phone');
const { openWithForecast } = require('../support/storedForecast');

const EVENING = Date.parse('2027-07-06T19:05+02:00');
const DAY_MS = 86_400_000;

/** Thunder, frost and darkness in the best hour, then a hole, then hours that are held at 1. */
const wildEvening = (hour) =>
  [{ thunder: true, feelsC: -2, daylight: false }, { windMs: null }][hour] ?? {
    feelsC: 39,
    rainChance: 1,
    precipMm: 12,
    windMs: 11,
    gustMs: 24,
    uvIndex: 9,
  };

module.exports = async ({ page, look, word }) => {
  const hours = page.getByTestId('hours').getByRole('button');
  const button = (key) => page.getByRole('button', { name: word(key) });

  await page.goto('/?scenario=hot-afternoon');
  await openTab(page, 'Today');
  await hours.first().waitFor();
  await look('now');
  await page.getByTestId('outing-length').tap();
  await look('length-and-waking-hours');
  await page.getByRole('radio').nth(7).tap();
  await page.getByTestId('day-line').scrollIntoViewIfNeeded();
  await look('when-to-go');
  await button('today:showTomorrow').tap();
  await hours.nth(12).scrollIntoViewIfNeeded();
  await look('tomorrow');

  await openWithForecast(page, EVENING, wildEvening, { fetchedAt: EVENING - DAY_MS });
  await page.getByText(word('today:lastForecast')).waitFor();
  await button('common:retry').tap();
  await look('offline-thunder');
  await hours.nth(1).tap();
  await look('incomplete-hour');
  await button('today:laterHour').tap();
  await look('held-at-one');

  await openWithForecast(page, EVENING, wildEvening, { fetchedAt: EVENING - 3 * DAY_MS, length: 0 });
  await page.getByText(word('today:ranOut')).waitFor();
  await look('run-out');

  await page.evaluate(() =>
    localStorage.setItem('user/settings', JSON.stringify({ schema: 1, value: { healthAsked: true } })),
  );
  await page.goto('/');
  await page.context().grantPermissions([]);
  await openTab(page, 'Today');
  await page.getByText(word('today:problem.refused.title')).waitFor();
  await look('location-refused');

  await page.context().grantPermissions(['geolocation']);
  for (const [problem, code] of Object.entries({ off: 2, timedOut: 3 })) {
    await page.evaluate((code) => {
      navigator.geolocation.getCurrentPosition = (found, failed) => failed({ code });
    }, code);
    await button('common:retry').tap();
    await page.getByText(word(`today:problem.${problem}.title`)).waitFor();
    await look(`location-${problem}`);
  }
};
