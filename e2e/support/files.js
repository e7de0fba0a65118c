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

/** Calls `open`, and chooses `files` in the picker that appears. */
async function pickFiles(page, files, open) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
  await chooser.setFiles(files);
}

module.exports = { asUpload, gpxUpload, pickFiles };
