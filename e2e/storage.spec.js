const { buildSync } = require('esbuild');
const { openTab } = require('./support/phone');
const { chooseInMenu, shownWorkout } = require('./support/summary');
const { expect, test } = require('./support/test');

const storedIn = (page, scenario, name) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.value, `scenario-${scenario}/${name}`);

const storedIds = (page) =>
  page.evaluate(() =>
    Object.keys(localStorage)
      .filter((name) => name.includes('/month/'))
      .flatMap((name) => JSON.parse(localStorage.getItem(name)).value.rows.map(([id]) => id)),
  );

const favouriteMark = (page) => shownWorkout(page).getByLabel('Favourite');

test('two tabs keep, and show, each other’s changes', async ({ context }) => {
  const tabs = [await context.newPage(), await context.newPage()];
  await Promise.all(tabs.map((tab) => tab.goto('/?scenario=two-runs')));
  const [one, other] = tabs;
  await expect(shownWorkout(other).getByTestId('older-workout')).toBeEnabled();
  await other.keyboard.press('ArrowRight');
  await expect(shownWorkout(other)).toContainText('5.21');

  await Promise.all(tabs.map((tab) => chooseInMenu(tab, 'Add to favourites')));
  await expect.poll(() => storedIn(one, 'two-runs', 'choices').then(Object.keys)).toHaveLength(2);

  await Promise.all(tabs.map((tab) => openTab(tab, 'List')));
  await one.getByRole('checkbox', { name: 'Favourites' }).tap();
  await expect(other.getByTestId('workout-row')).toHaveCount(2);
  await other.getByText('Cycling', { exact: true }).tap();
  await expect(one.getByText('No workout matches these filters')).toBeVisible();
  expect(await storedIn(one, 'two-runs', 'settings')).toMatchObject({
    favouritesOnly: true,
    sportFilter: 'cycle',
  });
});

test('two tabs that write one row as fast as they can lose no write', async ({ context }) => {
  const [bundle] = buildSync({
    entryPoints: [require.resolve('../src/storage/jsonRows.js')],
    resolveExtensions: ['.web.js', '.js'],
    bundle: true,
    globalName: 'jsonRows',
    write: false,
  }).outputFiles;
  const tabs = [await context.newPage(), await context.newPage()];
  for (const tab of tabs) {
    await tab.goto('/?scenario=empty');
    await tab.addScriptTag({ content: bundle.text });
  }

  async function countTo(times) {
    const backend = {
      getItem: async (name) => localStorage.getItem(name),
      setItem: async (name, text) => localStorage.setItem(name, text),
    };
    const row = window.jsonRows
      .openJsonRows(backend, 'test')
      .row({ name: 'count', kind: 'user' }, Number.isInteger);
    let count;
    while (times-- > 0) count = await row.update((stored) => stored + 1);
    return count;
  }
  expect(Math.max(...(await Promise.all(tabs.map((tab) => tab.evaluate(countTo, 200)))))).toBe(400);
});

test('a long import that is cut short, then run in two tabs, stores every workout once', async ({
  context,
  page,
}) => {
  test.slow();
  await page.goto('/?scenario=many-workouts');
  await chooseInMenu(page, 'Add to favourites');
  await expect(favouriteMark(page)).toBeVisible();

  const other = await context.newPage();
  await Promise.all([page.reload(), other.goto('/?scenario=many-workouts')]);
  await expect
    .poll(() => storedIn(page, 'many-workouts', 'cursor').then((bookmark) => bookmark?.cursor), {
      timeout: 150_000,
    })
    .toBe('3000');
  const ids = await storedIds(page);
  expect([ids.length, new Set(ids).size]).toEqual([3000, 3000]);
  await expect(favouriteMark(other)).toBeVisible();
});

test('with the browser’s storage full, a favourite takes the room of cached pages', async ({ page }) => {
  await page.goto('/?scenario=two-runs');
  await expect.poll(() => storedIn(page, 'two-runs', 'page/sample-1')).toBeDefined();
  await page.evaluate(() => {
    for (let size = 2 ** 22, part = 0; size >= 1; size /= 2) {
      try {
        for (;;) localStorage.setItem(part++, 'x'.repeat(size));
      } catch {}
    }
  });
  await chooseInMenu(page, 'Add to favourites');
  await expect(favouriteMark(page)).toBeVisible();
  expect(await storedIn(page, 'two-runs', 'page/sample-1')).toBeUndefined();
  await page.reload();
  await expect(favouriteMark(page)).toBeVisible();
});

test('damaged favourites are set aside with a message, and the workouts still show', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('scenario-two-runs/choices', '{"schema":1,"val'));
  await page.goto('/?scenario=two-runs');
  await expect(page.getByRole('alert')).toContainText('It was set aside, not deleted.');
  await expect(shownWorkout(page)).toContainText('8.05');
});
