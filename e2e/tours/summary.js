const { gpxUpload, pickFiles } = require('../support/files');
const { chooseInMenu, shownWorkout, tapOnPage } = require('../support/summary');

/** The recent sample workouts after the first, newest first. */
const OLDER = ['intervals', 'ride', 'treadmill', 'swim', 'walk', 'long-run', 'totals-only'];

module.exports = async ({ page, look, word }) => {
  const shown = shownWorkout(page);
  // The sheet before may still be fading out.
  const inOpenSheet = page.locator(':not([inert] *)');
  const close = () =>
    page
      .getByRole('button', { name: word('common:close') })
      .and(inOpenSheet)
      .tap();

  await page.goto('/');
  const allow = page.getByRole('button', { name: word('onboarding:allow') });
  await allow.waitFor();
  await look('welcome');
  await allow.tap();

  await shown.getByTestId('weather-card').getByText(word('common:weatherCredit.sample')).waitFor();
  await look('page');
  await shown.getByTestId('medal').tap();
  await look('medals');
  await page.getByTestId('medal-row').first().tap();
  await tapOnPage(page, 'summary-menu');
  await look('menu');
  await close();

  await chooseInMenu(page, word('summary:text.heading'));
  const [title, note] = [0, 1].map((index) => page.getByRole('textbox').nth(index));
  await title.fill('run '.repeat(30));
  await close();
  await look('title-too-long');
  await page.getByRole('button', { name: word('summary:text.discard.keep') }).tap();
  await title.fill('Along the canal and back with the club');
  await note.fill('New shoes');
  await page.getByRole('button', { name: word('summary:text.save') }).tap();
  await shown.getByTestId('workout-note').waitFor();
  await look('titled-and-marked');

  await chooseInMenu(page, word('summary:share.title'));
  await page.getByRole('checkbox', { name: word('summary:share.addRoute') }).tap();
  await look('share-picture');
  await page.getByRole('tab', { name: word('summary:share.form.text') }).tap();
  await look('share-text');
  await close();

  for (const name of OLDER) {
    await tapOnPage(page, 'older-workout');
    await shown.waitFor();
    await look(name);
  }

  await pickFiles(page, gpxUpload('run.gpx'), () => chooseInMenu(page, word('common:openFile')));
  await shown.getByText(word('summary:weather.none.noService')).waitFor();
  await chooseInMenu(page, word('summary:sport.title'));
  await look('sport');

  for (const [scenario, key] of [
    ['denied', 'onboarding:blocked.denied.title'],
    ['empty', 'common:noWorkouts'],
    ['offline', 'summary:weather.unavailable'],
  ]) {
    await page.goto(`/?scenario=${scenario}`);
    await page.getByText(word(key)).first().waitFor();
    await look(scenario);
  }
};
