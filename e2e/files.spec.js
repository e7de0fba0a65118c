const { readFileSync } = require('node:fs');
const { fitOf } = require('@test/fitFiles');
const { hasOutsideFiles, outsidePath } = require('@test/outsideFiles');
const { buildRecording } = require('@test/recordings');
const { schemaErrors } = require('@test/tcxSchema');
const { asUpload, gpxUpload, pickFiles } = require('./support/files');
const { openTab } = require('./support/phone');
const { chooseInMenu, shownWorkout } = require('./support/summary');
const { expect, test } = require('./support/test');

const OPEN = 'Open a workout file';

const largeFigure = (page) => shownWorkout(page).getByTestId('large-figure');
const openByButton = (page, files) =>
  pickFiles(page, files, () => page.getByRole('button', { name: OPEN }).tap());
const openByMenu = (page, files) => pickFiles(page, files, () => chooseInMenu(page, OPEN));

async function download(page, start) {
  const [file] = await Promise.all([page.waitForEvent('download'), start()]);
  return asUpload(file.suggestedFilename(), readFileSync(await file.path()));
}

test('acceptance 12: Export TCX gives a file that opens with the same distance', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  await expect(largeFigure(page)).toHaveText('8.05km');
  const file = await download(page, () => chooseInMenu(page, 'Export TCX'));
  expect(file.name).toMatch(/^\d{4}-\d\d-\d\d-\d{4}-run\.tcx$/);

  await page.goto('/?scenario=empty');
  await openByButton(page, file);
  await expect(largeFigure(page)).toHaveText('8.05km');
});

test('acceptance 12: the exported file is valid by Garmin’s schemas', async ({ page }) => {
  test.skip(!hasOutsideFiles, 'Needs the schemas in ../shared');
  await page.goto('/?scenario=two-runs');
  const file = await download(page, () => chooseInMenu(page, 'Export TCX'));
  expect(await schemaErrors(file.buffer.toString())).toEqual([]);
});

test('a new user opens a marathon, sees its route, splits and charts, and finds it after a reload', async ({
  page,
}) => {
  test.skip(!hasOutsideFiles, 'Needs the recordings in ../shared');
  await page.goto('/');
  await page.getByRole('button', { name: 'Allow health access' }).tap();
  await openByMenu(page, outsidePath('recordings', 'garmin-fr620-marathon.tcx'));

  const shown = shownWorkout(page);
  async function expectMarathon() {
    await expect(largeFigure(page)).toHaveText('42.64km');
    await expect(shown).toContainText('4:14:24');
    await expect(shown.getByTestId('route-card')).toBeVisible();
    await expect(shown.getByTestId('split-1')).toBeVisible();
    await expect(shown.getByTestId('chart-hr')).toBeVisible();
    await expect(shown).toContainText('There is no weather service here.');
    await expect(shown).not.toContainText('Sample');
  }
  await expectMarathon();
  await page.reload();
  await expectMarathon();
});

test('several files open from the blocker, and each that does not says why', async ({ page }) => {
  const gpx = gpxUpload('Zoë <b>.GPX');
  await page.goto('/?scenario=denied');
  await openByButton(page, [
    gpx,
    asUpload('ride.fit', fitOf(buildRecording({ sport: 'cycle', start: Date.UTC(2026, 4, 12) }))),
    asUpload('cut.gpx', gpx.buffer.subarray(0, 900)),
    { ...gpx, name: 'again <b>.gpx' },
  ]);
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('2 workouts added');
  await expect(sheet).toContainText(/cut\.gpx\s*This file is cut off/);
  await expect(sheet).toContainText(/again <b>\.gpx\s*This file is already in your log/);
  await sheet.getByRole('button', { name: 'Done' }).tap();
  await expect(largeFigure(page)).toHaveText('5.00km');
  await openTab(page, 'List');
  await expect(page.getByTestId('workout-row')).toHaveCount(2);
});

test('the sport of a file that names none is chosen by keyboard, and remembered', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await openByButton(page, gpxUpload('route.gpx', { sport: null }));
  await page.getByRole('button', { name: 'Walking' }).press('Enter');
  await expect(shownWorkout(page).getByRole('heading', { name: 'Walk' })).toBeVisible();
  await page.reload();
  await expect(shownWorkout(page).getByRole('heading', { name: 'Walk' })).toBeVisible();
});

test('all kept workouts move to another device as one ZIP', async ({ page }) => {
  const files = Array.from({ length: 30 }, (_, index) =>
    gpxUpload(`${index}.gpx`, { day: index + 1, km: 1 + index / 10 }),
  );
  await page.goto('/?scenario=empty');
  await openByButton(page, files);
  await expect(page.getByText('30 workouts added')).toBeVisible();
  await chooseInMenu(page, 'Export all kept workouts');
  const zip = await download(page, () => page.getByRole('button', { name: 'Download' }).tap());

  await page.goto('/?scenario=denied');
  await openByButton(page, zip);
  await expect(page.getByText('30 workouts added')).toBeVisible();
  await expect(largeFigure(page)).toHaveText('3.90km');
});
