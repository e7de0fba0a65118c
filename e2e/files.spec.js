const { closeSync, openSync, readFileSync, rmSync, writeSync } = require('node:fs');
const { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } = require('@zip.js/zip.js');
const { fitOf } = require('@test/fitFiles');
const { hasOutsideFiles, outsidePath } = require('@test/outsideFiles');
const { buildRecording } = require('@test/recordings');
const { schemaErrors } = require('@test/tcxSchema');
const { asUpload, gpxUpload, pickFiles, stravaUpload } = require('./support/files');
const { openTab } = require('./support/phone');
const { chooseInMenu, shownWorkout } = require('./support/summary');
const { expect, test } = require('./support/test');

const OPEN = 'Open a workout file';

const largeFigure = (page) => shownWorkout(page).getByTestId('large-figure');
const favourite = (page) => shownWorkout(page).getByLabel('Favourite');
const openByButton = (page, files) =>
  pickFiles(page, files, () => page.getByRole('button', { name: OPEN }).tap());
const openByMenu = (page, files) => pickFiles(page, files, () => chooseInMenu(page, OPEN));

async function chooseInYourData(page, name) {
  await chooseInMenu(page, 'Your data');
  await page.getByRole('button', { name }).tap();
}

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
    asUpload('cut <b>.gpx', gpx.buffer.subarray(0, 900)),
    { ...gpx, name: 'again.gpx' },
  ]);
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('2 workouts added');
  await expect(sheet).toContainText(/cut <b>\.gpx\s*This file is cut off/);
  await expect(sheet).toContainText('1 workout was already in your log.');
  await sheet.getByRole('button', { name: 'Done' }).tap();
  await expect(largeFigure(page)).toHaveText('5.00km');
  await openTab(page, 'List');
  await expect(page.getByTestId('workout-row')).toHaveCount(2);
});

test('the sport of a file that names none is chosen by keyboard, and remembered', async ({ page }) => {
  await page.goto('/?scenario=empty');
  // Without a title, the sport is the heading.
  const untitled = gpxUpload('', { sport: null })
    .buffer.toString()
    .replace(/<name>.*<\/name>/, '');
  await openByButton(page, asUpload('route.gpx', untitled));
  await page.getByRole('button', { name: 'Walking' }).press('Enter');
  await expect(shownWorkout(page).getByRole('heading', { name: 'Walk' })).toBeVisible();
  await page.reload();
  await expect(shownWorkout(page).getByRole('heading', { name: 'Walk' })).toBeVisible();
});

test('all kept workouts go out as TCX files in one ZIP, which opens again', async ({ page }) => {
  const files = Array.from({ length: 30 }, (_, index) =>
    gpxUpload(`${index}.gpx`, { day: index + 1, km: 1 + index / 10 }),
  );
  await page.goto('/?scenario=empty');
  await openByButton(page, files);
  await expect(page.getByText('30 workouts added')).toBeVisible();
  await chooseInYourData(page, 'Export all kept workouts');
  const zip = await download(page, () => page.getByRole('button', { name: 'Download' }).tap());

  await page.goto('/?scenario=denied');
  await openByButton(page, zip);
  await expect(page.getByText('30 workouts added')).toBeVisible();
  await expect(largeFigure(page)).toHaveText('3.90km');
});

test('a backup brings workouts, favourites and plans into an empty app', async ({ page }) => {
  await page.goto('/?scenario=watch-unreachable');
  await openByMenu(page, [gpxUpload('a.gpx', { day: 9 }), gpxUpload('b.gpx', { km: 4 })]);
  await expect(largeFigure(page)).toHaveText('4.00km');
  await chooseInMenu(page, 'Add to favourites');
  await expect(favourite(page)).toBeVisible();
  await chooseInYourData(page, 'Save a backup');
  const backup = await download(page, () => page.getByRole('button', { name: 'Download' }).tap());

  await page.goto('/');
  await page.getByRole('link', { name: 'Your data' }).tap();
  await pickFiles(page, backup, () => page.getByRole('button', { name: 'Restore a backup' }).tap());
  const sheet = page.getByRole('dialog', { name: 'Backup restored' });
  await expect(sheet).toContainText(/2 workouts added\s*1 plan restored/);
  await sheet.getByRole('button', { name: 'Done' }).tap();
  const allow = page.getByRole('button', { name: 'Allow health access' });
  await expect(allow).toBeVisible();
  await page.reload();
  await allow.tap();
  await expect(largeFigure(page)).toHaveText('4.00km');
  await expect(favourite(page)).toBeVisible();
});

test('a Strava export opens, and says what it left out', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await openByButton(page, stravaUpload());
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('2 workouts added');
  await expect(sheet).toContainText('1 file with a route, a plan or daily data was passed over.');
  await expect(sheet).toContainText('Strava’s export has no file for 4 activities.');
});

test('a ZIP of 5 GB opens, and only a little of it is read', async ({ page }, testInfo) => {
  const offset = 5e9;
  const zip = new ZipWriter(new Uint8ArrayWriter(), { zip64: true, offset, useWebWorkers: false });
  await zip.add('run.gpx', new Uint8ArrayReader(new Uint8Array(gpxUpload('run.gpx').buffer)));
  const bytes = await zip.close();
  // The hole before the only entry takes no room on disk.
  const file = openSync(testInfo.outputPath('export.zip'), 'w');
  writeSync(file, bytes, 0, 4, 0);
  writeSync(file, bytes, 0, bytes.length, offset);
  closeSync(file);

  await page.addInitScript(() => {
    const { arrayBuffer } = Blob.prototype;
    window.bytesRead = 0;
    Blob.prototype.arrayBuffer = function () {
      window.bytesRead += this.size;
      return arrayBuffer.call(this);
    };
    delete window.FileReader;
  });
  await page.goto('/?scenario=empty');
  await openByButton(page, testInfo.outputPath('export.zip'));
  await expect(largeFigure(page)).toHaveText('3.00km');
  expect(await page.evaluate(() => window.bytesRead)).toBeLessThan(1e6);
  rmSync(testInfo.outputPath('export.zip'));
});
