const { buildRecording } = require('@test/recordings');
const { tcxOf } = require('@test/xmlFiles');
const { asUpload, pickFiles } = require('./support/files');
const { shownWorkout, tapOnPage } = require('./support/summary');
const { expect, test } = require('./support/test');

const flat = (distanceM) => ({ distanceM, speedMs: 8, hr: 140 });
/** 200 km, of which km 151 is a steep hill. */
const LONG_RIDE = {
  sport: 'cycle',
  legs: [flat(150_000), { distanceM: 1000, speedMs: 3, gradient: 0.08, hr: 170 }, flat(49_000)],
};

async function openWorkout(page, recipe) {
  await page.goto('/?scenario=empty');
  const file = asUpload('long.tcx', tcxOf(buildRecording({ stepS: 20, ...recipe })));
  await pickFiles(page, [file], () => page.getByRole('button', { name: 'Open a workout file' }).tap());
  await shownWorkout(page).getByTestId('chart-speed').waitFor();
  return shownWorkout(page);
}

const scrollBy = (shown, top) => shown.evaluate((view, by) => view.scrollBy({ top: by }), top);
const measureHeight = (shown) => shown.evaluate((view) => view.scrollHeight);

test('a long table scrolls with the page through every split, and mounts only those nearby', async ({
  page,
}) => {
  const shown = await openWorkout(page, LONG_RIDE);
  await shown.getByTestId('split-1').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await expect(shown.getByTestId('split-20')).toBeAttached();
  const height = await measureHeight(shown);
  const row = await shown.getByTestId('split-1').boundingBox();
  for (let index = 11; index <= 200; index += 10) {
    await scrollBy(shown, 10 * row.height);
    await expect(shown.getByTestId(`split-${index}`)).toBeInViewport();
    await expect(shown.getByTestId(`split-${index + 9}`)).toBeAttached();
    expect(await shown.getByTestId(/^split-\d/).count()).toBeLessThan(90);
  }
  await expect(shown.getByTestId('split-1')).not.toBeAttached();
  expect(await measureHeight(shown)).toBe(height);
});

test('a fact scrolls to a split far down a long table', async ({ page }) => {
  const shown = await openWorkout(page, LONG_RIDE);
  await tapOnPage(page, 'slowest-split');
  await expect(shown.getByTestId('split-151')).toHaveAttribute('aria-expanded', 'true');
  await expect(shown.getByTestId('split-story')).toBeInViewport({ ratio: 1 });
  await expect(shown.getByTestId('split-149')).toBeInViewport();
});

test('the end of a long table is still there after a chart was opened', async ({ page }) => {
  const shown = await openWorkout(page, LONG_RIDE);
  await shown.getByTestId('chart-speed').evaluate((chart) => chart.scrollIntoView({ block: 'center' }));
  await expect(shown.getByTestId('split-200')).toBeInViewport();
  await tapOnPage(page, 'chart-speed');
  await page.getByTestId('chart-scrubber').waitFor();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(shown.getByTestId('split-200')).toBeInViewport();
});
