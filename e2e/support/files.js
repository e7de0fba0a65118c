const { gzipSync, strToU8, zipSync } = require('fflate');
const { buildRecording } = require('@test/recordings');
const { gpxOf } = require('@test/xmlFiles');

const asUpload = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

/** A run in May 2026, as a GPX file. */
function gpxUpload(name, { day = 10, km = 3, ...fields } = {}) {
  const legs = [{ distanceM: km * 1000, hr: 150 }];
  return asUpload(
    name,
    gpxOf(buildRecording({ legs, stepS: 5, start: Date.UTC(2026, 4, day, 7), ...fields })),
  );
}

/** Two runs, a route, and four activities that have no file. */
function stravaUpload() {
  const rows = [
    '1,,Canal loop,Run,Calf tight,activities/1.gpx.gz',
    '2,,Club 3k,Run,,activities/2.gpx',
    ...['Gym', 'Yoga', 'Treadmill', 'Core'].map((title, index) => `${index + 3},,${title},Workout,,`),
  ];
  const files = {
    'activities.csv': strToU8(rows.join('\n')),
    'activities/1.gpx.gz': gzipSync(gpxUpload('', { day: 1 }).buffer),
    'activities/2.gpx': gpxUpload('', { day: 2 }).buffer,
    'routes/1.gpx': strToU8('<gpx><rte><rtept lat="52" lon="5"/></rte></gpx>'),
  };
  return asUpload('export_1.zip', zipSync(files));
}

/** Calls `open`, and chooses `files` in the picker that appears. */
async function pickFiles(page, files, open) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
  await chooser.setFiles(files);
}

/** Holds back a script that loads on demand, so that the progress before it can be seen. */
async function holdBack(page, script) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(`**/${script}-*.js`, (route) => released.then(() => route.continue()));
  return release;
}

module.exports = { asUpload, gpxUpload, holdBack, pickFiles, stravaUpload };
