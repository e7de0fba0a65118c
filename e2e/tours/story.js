const { shownWorkout } = require('../support/summary');

module.exports = async ({ page, look, word }) => {
  const shown = shownWorkout(page);
  const tabs = shown.getByRole('tablist', { name: word('story:splits.title') }).getByRole('tab');
  async function lookAt(name, testId) {
    await shown.getByTestId(testId).scrollIntoViewIfNeeded();
    await look(name);
  }

  await page.goto('/?scenario=hot-afternoon');
  await shown.getByText(word('common:weatherCredit.sample')).waitFor();
  await lookAt('card', 'story-card');
  await tabs.nth(1).tap();
  await shown.getByTestId('group-1').tap();
  await shown.getByTestId('split-2').tap();
  await lookAt('groups', 'split-story');
  await tabs.first().tap();

  await shown.getByTestId('older-workout').tap();
  await shown.getByTestId('rep-2').tap();
  await lookAt('reps', 'rep-3');

  await shown.getByTestId('older-workout').tap();
  await shown.getByRole('button', { name: word('story:splits.later') }).tap();
  await lookAt('ride', 'split-28');

  await page.goto('/?scenario=guided-run');
  await lookAt('guided', 'rep-5');
};
