const { gpxUpload, pickFiles } = require('../support/files');
const { shownWorkout } = require('../support/summary');

module.exports = async ({ page, look, word }) => {
  const button = (key) => page.getByRole('button', { name: word(key), exact: true });
  const runs = [300, 320, 308].map((paceS, index) =>
    gpxUpload(`run-${index}.gpx`, { day: 10 + index, legs: [{ distanceM: 3000, paceS }] }),
  );

  await page.goto('/?scenario=empty');
  await pickFiles(page, runs, () => button('common:openFile').tap());
  const line = shownWorkout(page).getByTestId('same-route');
  // The newest run is 36 s faster than the one before.
  await line.filter({ hasText: '36' }).waitFor();
  await line.scrollIntoViewIfNeeded();
  await look('line');
  await line.tap();
  await page.getByTestId('route-workout').nth(2).waitFor();
  await look('others');
};
