const { shownWorkout } = require('../support/summary');

/** The recent sample workouts after the first, newest first. */
const OLDER = ['intervals', 'ride', 'treadmill', 'swim', 'walk', 'long-run', 'totals-only'];

module.exports = async ({ page, look, word }) => {
  const shown = shownWorkout(page);
  const close = () => page.getByRole('button', { name: word('common:close') }).tap();

  await page.goto('/');
  const allow = page.getByRole('button', { name: word('onboarding:allow') });
  await allow.waitFor();
  await look('welcome');
  await allow.tap();

  await shown.getByTestId('weather-card').getByText(word('common:weatherCredit.sample')).waitFor();
  await look('page');
  await shown.getByTestId('medal').tap();
  await look('medals');
  await close();
  await shown.getByTestId('summary-menu').tap();
  await look('menu');
  await close();
  await shown.getByTestId('slowest-split').tap();
  await page.getByTestId('split-story').scrollIntoViewIfNeeded();
  await look('split');

  for (const name of OLDER) {
    await shown.getByTestId('older-workout').tap();
    await shown.waitFor();
    if (name === 'intervals') {
      await shown.getByRole('tab', { name: word('story:splits.laps') }).tap();
      await shown.getByTestId('split-2').tap();
    }
    await look(name);
  }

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
