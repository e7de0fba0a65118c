const HOUR_MS = 3_600_000;

/**
 * Opens the `offline` scenario at `now`, with a stored forecast from that hour on.
 * Every hour has mild weather, overridden by `changeAt(index)`.
 */
async function openWithForecast(page, now, changeAt, { fetchedAt = now, length = 48 } = {}) {
  const mild = {
    feelsC: 14,
    rainChance: 0.1,
    uvIndex: 1,
    windMs: 3,
    gustMs: 5,
    windFromDeg: 315,
    daylight: true,
  };
  const hours = Array.from({ length }, (_, index) => ({
    hour: new Date((Math.floor(now / HOUR_MS) + index) * HOUR_MS).toISOString(),
    ...mild,
    ...changeAt(index),
  }));
  const value = { fetchedAt, place: { lat: 52.36, lon: 4.87, foundAt: fetchedAt }, hours };

  await page.clock.setSystemTime(now);
  await page.goto('/?scenario=offline');
  await page.getByTestId('tab-Today').waitFor();
  await page.evaluate(
    (text) => localStorage.setItem('scenario-offline/forecast', text),
    JSON.stringify({ schema: 1, value }),
  );
  await page.getByTestId('tab-Today').tap();
  await page.getByTestId('updated').waitFor();
}

module.exports = { openWithForecast };
