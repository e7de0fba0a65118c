const { shownWorkout } = require('../support/summary');

module.exports = async ({ page, look, word }) => {
  const shown = shownWorkout(page);
  const tabs = shown.getByRole('tablist', { name: word('story:splits.title') }).getByRole('tab');
  const waitForWeather = () => shown.getByText(word('common:weatherCredit.sample')).waitFor();
  async function lookAt(name, testId) {
    await shown.getByTestId(testId).scrollIntoViewIfNeeded();
    await look(name);
  }

  await page.goto('/?scenario=hot-afternoon');
  await waitForWeather();
  await lookAt('card', 'story-card');

  await shown.getByTestId('older-workout').tap();
  await shown.getByTestId('rep-2').tap();
  await lookAt('reps', 'rep-3');

  await shown.getByTestId('older-workout').tap();
  await shown.getByTestId('chart-speed').waitFor();
  await waitForWeather();
  // A long table mounts its rows only as they come near.
  await tabs.first().scrollIntoViewIfNeeded();
  for (const index of [1, 6, 12]) await shown.getByTestId(`split-${index}`).scrollIntoViewIfNeeded();
  await lookAt('ride', 'split-18');
  await tabs.nth(1).tap();
  await shown.getByTestId('group-1').tap();
  await shown.getByTestId('split-2').tap();
  await lookAt('groups', 'split-story');

  await page.goto('/?scenario=guided-run');
  await lookAt('guided', 'rep-5');
};
