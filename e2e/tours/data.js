const { gpxUpload, holdBack, pickFiles } = require('../support/files');
const { chooseInMenu, shownWorkout } = require('../support/summary');

module.exports = async ({ page, look, word }) => {
  const button = (key) => page.getByRole('button', { name: word(key) });
  const share = page.getByTestId('share-archive');

  await page.goto('/');
  await page.getByRole('link', { name: word('data:title') }).tap();
  await page.getByText(word('data:lead.title')).waitFor();
  await look('policy');
  await page.getByText(word('data:point.inBrowser.body')).scrollIntoViewIfNeeded();
  await look('policy-end');

  await page.goto('/?scenario=empty');
  const runs = [1, 2].map((day) => gpxUpload(`${day}.gpx`, { day }));
  await pickFiles(page, runs, () => button('common:openFile').tap());
  await shownWorkout(page).waitFor();
  await chooseInMenu(page, word('data:title'));
  await button('data:exportKept').waitFor();
  await look('not-backed-up');

  const startWriting = await holdBack(page, 'encodeTcx');
  await button('data:exportKept').tap();
  await page.getByRole('progressbar').waitFor();
  await look('packing');
  startWriting();
  await share.waitFor();
  await look('packed');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: word('common:close') })
    .tap();

  await button('data:backup.save').tap();
  await page.getByText(word('data:backup.ready')).waitFor();
  await look('backup');
  const [backup] = await Promise.all([page.waitForEvent('download'), share.tap()]);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: word('common:close') })
    .tap();

  await pickFiles(page, await backup.path(), () => button('data:backup.restore').tap());
  await button('common:done').waitFor();
  await look('restored');
};
