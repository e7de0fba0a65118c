const { dragByTouch } = require('./phone');
const { waitForTapShield } = require('./waits');

const shownWorkout = (page) => page.getByTestId('workout-page');

/** Swipes the page: left for the older workout, right for the newer. */
function swipe(page, direction, options) {
  const ends = [0.85, 0.15].map((share) => ({ x: page.viewportSize().width * share, y: 170 }));
  return dragByTouch(page, ...(direction === 'left' ? ends : ends.reverse()), options);
}

/** A tap that meets the double-tap shield is tried again after scrolling, which would turn the page. */
async function tapOnPage(page, testId) {
  await waitForTapShield(page);
  await shownWorkout(page).getByTestId(testId).tap();
}

async function chooseInMenu(page, name) {
  await tapOnPage(page, 'summary-menu');
  await page.getByRole('menuitem', { name, exact: true }).tap();
}

module.exports = { chooseInMenu, shownWorkout, swipe, tapOnPage };
