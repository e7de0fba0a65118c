const { asUpload, gpxUpload, pickFiles } = require('../support/files');
const { chooseInMenu, shownWorkout } = require('../support/summary');

const LONG_NAME = 'activity_20260510_070000_a_very_long_name_without_any_spaces_in_it.gpx';

/** Holds back a script that loads on demand, so that the progress before it can be seen. */
async function holdBack(page, script) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(`**/${script}-*.js`, (route) => released.then(() => route.continue()));
  return release;
}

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
    asUpload('notes.txt', 'notes'),
    asUpload('route.gpx', '<gpx><trk><trkseg><trkpt lat="52" lon="5"/></trkseg></trk></gpx>'),
  ];
  await pickFiles(page, files, () => button('common:openFile').tap());
  await page.getByRole('progressbar').waitFor();
  await look('progress');
  startReading();

  await button('common:sport.walk').waitFor();
  await look('sport');
  await button('common:sport.walk').tap();
  await button('common:done').waitFor();
  await look('results');
  await button('common:done').tap();

  await shownWorkout(page).waitFor();
  await pickFiles(page, run, () => chooseInMenu(page, word('common:openFile')));
  await page.getByRole('alert').getByText(word('files:openedBefore')).waitFor();
  await look('opened-before');

  const startWriting = await holdBack(page, 'writeTcx');
  await chooseInMenu(page, word('summary:menu.exportKept'));
  await page.getByRole('progressbar').waitFor();
  await look('packing');
  startWriting();
  await page.getByTestId('share-archive').waitFor();
  await look('packed');
};
