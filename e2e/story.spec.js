const { shownWorkout } = require('./support/summary');
const { expect, test } = require('./support/test');

test('a fact opens the slowest split and brings it into view', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  await shownWorkout(page).getByTestId('slowest-split').tap();
  await expect(page.getByTestId('split-story')).toContainText(/slower than .* cost about/);
  await expect(page.getByTestId('split-story')).toBeInViewport({ ratio: 1 });
});

test('intervals are the headline, and the page opens on the reps', async ({ page }) => {
  await page.goto('/?scenario=hot-afternoon');
  await shownWorkout(page).getByTestId('older-workout').tap();
  await expect(shownWorkout(page).getByTestId('story-card')).toContainText(/6 × 800\sm at \d:\d\d/);
  await expect(shownWorkout(page).getByTestId('rep-1')).toBeInViewport();
  await expect(shownWorkout(page).getByTestId('rep-1')).toContainText(/jog, down to \d+/);
});

test('a guided run is read against its plan, also after a reload', async ({ page }) => {
  await page.goto('/?scenario=guided-run');
  const shown = shownWorkout(page);
  const headline = /5 × 800\sm at 3:56, four of them on target\./;
  await expect(shown.getByTestId('story-card')).toContainText(headline);
  await page.reload();
  await expect(shown.getByRole('heading', { name: 'Tuesday 800s' })).toBeVisible();
  await expect(shown.getByTestId('story-card')).toContainText(headline);
  await expect(shown.getByTestId('on-target')).toHaveCount(4);
  await expect(shown.getByTestId('rep-5')).toContainText(/\+6\ss/);
});

test('a workout’s intervals become a plan', async ({ page }) => {
  await page.goto('/?scenario=hot-afternoon');
  await shownWorkout(page).getByTestId('older-workout').tap();
  await shownWorkout(page).getByTestId('rep-1').waitFor();
  await shownWorkout(page).getByTestId('summary-menu').tap();
  await page.getByRole('menuitem', { name: 'Make a plan from this' }).tap();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(/^6 × 800\sm$/);
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText(/6\s×\s800\sm\sat\s\d:\d\d–/)).toBeVisible();
});

test('groups of 5 km open into their own splits, and stay after a reload', async ({ page }) => {
  await page.goto('/?scenario=hot-afternoon');
  const shown = shownWorkout(page);
  await shown.getByRole('tab', { name: '5 km' }).tap();
  await shown.getByTestId('group-2').tap();
  await expect(shown.getByTestId(/^split-\d/)).toHaveCount(5);
  await page.reload();
  await expect(shown.getByTestId(/^group-\d/)).toHaveCount(3);
});
