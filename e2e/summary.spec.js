const { readFileSync } = require('node:fs');
const { gpxUpload, pickFiles } = require('./support/files');
const { openTab } = require('./support/phone');
const { chooseInMenu, shownWorkout, swipe } = require('./support/summary');
const { expect, test } = require('./support/test');

const largeFigure = (page) => shownWorkout(page).getByTestId('large-figure');

test('a first launch asks once, then shows workouts that say they are samples', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Allow health access' }).tap();
  await expect(shownWorkout(page)).toContainText('Sample workouts');
  await expect(shownWorkout(page)).toContainText('Sample weather');
  await page.reload();
  await expect(largeFigure(page)).toHaveText('12.04km');
});

test('acceptance 1: with health access denied, the blocker offers Open Settings', async ({ page }) => {
  await page.goto('/?scenario=denied');
  for (const tab of ['Summary', 'List', 'Records']) {
    await openTab(page, tab);
    await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  }
});

test('acceptance 2: with no workouts, Summary shows the empty message', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await expect(page.getByText('No workouts yet — record one on your watch')).toBeVisible();
});

test('acceptance 3: swiping left shows the older run', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  await expect(largeFigure(page)).toHaveText('8.05km');
  await expect(shownWorkout(page).getByTestId('older-workout')).toBeEnabled();
  await swipe(page, 'left');
  await expect(largeFigure(page)).toHaveText('5.21km');
  await expect(largeFigure(page)).toBeInViewport({ ratio: 1 });
  await swipe(page, 'right');
  await expect(largeFigure(page)).toHaveText('8.05km');
});

test('acceptance 4: a split due north in wind from 0° at 4 m/s shows headwind 4.0', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  const split = shownWorkout(page).getByTestId('split-1');
  await expect(split).toContainText('head 4.0');
  await expect(split).toHaveAccessibleName(
    /^Kilometre 1, \d minutes \d+ per kilometre, .*headwind 4\.0 metres per second/,
  );
});

test('the keyboard turns pages and opens a split, and keeps its place', async ({ page }) => {
  await page.goto('/?scenario=hot-afternoon');
  await shownWorkout(page).getByTestId('older-workout').and(page.locator(':enabled')).focus();
  await page.keyboard.press('Enter');
  await expect(largeFigure(page)).toHaveText('10.00km');
  await expect(shownWorkout(page).getByTestId('older-workout')).toBeFocused();
  await page.keyboard.press('ArrowLeft');
  await expect(largeFigure(page)).toHaveText('12.04km');
  await shownWorkout(page).getByTestId('split-2').press('Enter');
  await expect(page.getByTestId('split-story')).toContainText('typical km');
});

test('a page that nobody has touched gives way to a newer workout', async ({ context, page }) => {
  const other = await context.newPage();
  await Promise.all([page, other].map((tab) => tab.goto('/?scenario=two-runs')));
  for (const km of [3, 4]) {
    const file = gpxUpload('run.gpx', { day: km, km });
    await pickFiles(other, file, () => chooseInMenu(other, 'Open a workout file'));
    await expect(shownWorkout(page).getByTestId(`split-${km}`)).toBeAttached();
    for (const tab of [other, page]) await expect(largeFigure(tab)).toHaveText(`${km}.00km`);
  }
  await page.bringToFront();
  await expect(largeFigure(page)).toBeInViewport({ ratio: 1 });
  await swipe(page, 'left');
  await expect(largeFigure(page)).toHaveText('3.00km');
});

test('a favourite is still one after a reload', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  await chooseInMenu(page, 'Add to favourites');
  await expect(shownWorkout(page).getByLabel('Favourite')).toBeVisible();
  await page.reload();
  await expect(shownWorkout(page).getByLabel('Favourite')).toBeVisible();
});

test('the figures, the story, the weather and the route show without scrolling', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  await shownWorkout(page).getByTestId('route-headwind').waitFor();
  for (const id of ['large-figure', 'quiet-figures', 'story-card', 'weather-card']) {
    await expect(shownWorkout(page).getByTestId(id)).toBeInViewport({ ratio: 1 });
  }
});

test('a title and a note are still there after a reload', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  await chooseInMenu(page, 'Title and note');
  await page.getByRole('textbox', { name: 'Title' }).fill('Canal loop');
  await page.getByRole('textbox', { name: 'Note' }).fill('New shoes');
  // The arrow keys also turn pages.
  await page.keyboard.press('ArrowRight');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(shownWorkout(page).getByRole('heading', { name: 'Canal loop' })).toBeVisible();
  await page.reload();
  await expect(shownWorkout(page).getByRole('heading', { name: 'Canal loop' })).toBeVisible();
  await expect(shownWorkout(page).getByTestId('workout-note')).toHaveText('New shoes');
});

test('a medal marks its stretch on the route and the charts', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  await shownWorkout(page).getByTestId('medal').tap();
  await page.getByTestId('medal-row').first().tap();
  await expect(shownWorkout(page).getByTestId('marked-stretch')).toContainText(/Best 5\skm · 2\d:\d\d/);
  await expect(shownWorkout(page).getByTestId('route-selection')).toBeInViewport();
  await expect(shownWorkout(page).getByTestId('chart-selection').first()).toBeAttached();
});

test('a workout is shared as a picture, which has the route only while it is added', async ({ page }) => {
  async function downloadPicture() {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByTestId('share-send').tap(),
    ]);
    const png = readFileSync(await download.path());
    return { kind: png.toString('latin1', 1, 4), width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
  }
  await page.goto('/?scenario=two-runs');
  await shownWorkout(page).getByTestId('route-headwind').waitFor();
  await chooseInMenu(page, 'Share');
  const bare = await downloadPicture();
  expect(bare).toMatchObject({ kind: 'PNG', width: 1068 });
  await page.getByRole('checkbox', { name: 'Add the route' }).tap();
  expect((await downloadPicture()).height).toBeGreaterThan(bare.height + 500);

  await page.getByRole('button', { name: 'Close' }).tap();
  await chooseInMenu(page, 'Share');
  await expect(page.getByRole('checkbox', { name: 'Add the route' })).not.toBeChecked();
});

test('without a share sheet, the text is copied', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/?scenario=two-runs');
  await chooseInMenu(page, 'Share');
  await page.getByRole('tab', { name: 'Text' }).tap();
  await page.getByRole('button', { name: 'Copy the text' }).tap();
  await expect(page.getByText(/^Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/8\.05\skm · 40:47 · 5:04\s\/km/);
});

test('offline, the weather card says that weather is unavailable', async ({ page }) => {
  await page.goto('/?scenario=offline');
  await expect(shownWorkout(page).getByText('Weather unavailable')).toBeVisible();
});

test('a scenario cannot touch the user’s storage', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  await shownWorkout(page).waitFor();
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Allow health access' })).toBeVisible();
});
