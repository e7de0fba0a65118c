const { fitOf } = require('@test/fitFiles');
const { buildRecording } = require('@test/recordings');
const { asUpload, gpxUpload, holdBack, pickFiles, stravaUpload } = require('../support/files');
const { chooseInMenu, shownWorkout } = require('../support/summary');

const LONG_NAME = 'activity_20260510_070000_a_very_long_name_without_any_spaces_in_it.gpx';

module.exports = async ({ page, look, word }) => {
  const button = (key) => page.getByRole('button', { name: word(key), exact: true });
  const run = gpxUpload('run.gpx');

  await page.goto('/?scenario=empty');
  const startReading = await holdBack(page, 'readXml');
  const files = [
    gpxUpload(LONG_NAME, { day: 8, sport: null }),
    run,
    run,
    asUpload('cut.gpx', run.buffer.subarray(0, 900)),
    asUpload('undated.fit', fitOf(buildRecording({ start: Date.UTC(1989, 11, 31, 1) }))),
    stravaUpload(),
  ];
  await pickFiles(page, files, () => button('common:openFile').tap());
  await page.getByRole('progressbar').getByText('activity_').waitFor();
  await look('progress');
  startReading();

  await page.getByRole('textbox', { name: word('files:day.field.month') }).fill('13');
  await button('files:day.add').tap();
  await look('day');
  await page.getByRole('textbox', { name: word('files:day.field.month') }).fill('1');
  await page.getByRole('textbox', { name: word('files:day.field.year') }).fill('2026');
  await button('files:day.add').tap();

  await button('common:sport.walk').waitFor();
  await look('sport');
  await button('common:sport.walk').tap();
  await button('common:done').waitFor();
  await look('result');
  await button('common:done').tap();

  await shownWorkout(page).waitFor();
  await pickFiles(page, run, () => chooseInMenu(page, word('common:openFile')));
  await page.getByRole('alert').getByText(/^1 /).waitFor();
  await look('opened-before');

  await page.reload();
  const startUnpacking = await holdBack(page, 'packing');
  await pickFiles(page, stravaUpload(), () => chooseInMenu(page, word('common:openFile')));
  await button('files:stop').tap();
  startUnpacking();
  await button('common:done').waitFor();
  await look('stopped');
};
