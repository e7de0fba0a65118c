const { centreOf, dragByTouch, openTab } = require('./support/phone');
const { button, openPlans, sheetOf } = require('./support/plans');
const { expect, test } = require('./support/test');

const headerOf = (page) => page.getByTestId('sheet-header');
const headerTop = async (page) => (await headerOf(page).boundingBox()).y;

async function dragHeader(page, distance) {
  const from = await centreOf(headerOf(page));
  await dragByTouch(page, from, { ...from, y: from.y + distance }, { fling: false });
}

async function openHour(page) {
  await page.getByRole('button', { name: /^14:00/ }).tap();
  await expect(sheetOf(page)).toBeVisible();
}

async function openWorkBlock(page) {
  await openPlans(page);
  await button(page, 'New').tap();
  await page.getByTestId('classic-eightHundreds').tap();
  await page.getByTestId('block').nth(1).tap();
  await expect(sheetOf(page)).toBeVisible();
}

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`a long drag closes a sheet, and a short or upward one does not (motion: ${reducedMotion})`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.goto('/?scenario=hot-afternoon');
    await openTab(page, 'Today');
    await openHour(page);
    const top = await headerTop(page);

    for (const distance of [40, -150]) {
      await dragHeader(page, distance);
      await expect.poll(() => headerTop(page)).toBe(top);
    }
    await dragHeader(page, 160);
    await expect(headerOf(page)).toHaveCount(0);

    await openHour(page);
    expect(await headerTop(page)).toBe(top);
  });
}

test('a sheet follows the pointer while it is held', async ({ page }) => {
  await openWorkBlock(page);
  const top = await headerTop(page);
  const { x, y } = await centreOf(headerOf(page));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 60, { steps: 4 });
  await expect.poll(() => headerTop(page)).toBeCloseTo(top + 60, 0);
});

test('dragging away a sheet with typed text asks first, and keeps the text', async ({ page }) => {
  await openWorkBlock(page);
  await page.getByLabel('Distance, metres').fill('600');
  await dragHeader(page, 160);
  const keep = button(sheetOf(page), 'Keep editing');
  await expect(keep).toBeInViewport({ ratio: 1 });
  await keep.tap();
  await expect(page.getByLabel('Distance, metres')).toHaveValue('600');
  await expect(button(page, 'Done')).toBeInViewport({ ratio: 1 });
});

test('a tall sheet’s content scrolls both ways by touch, and the sheet stays', async ({ page }) => {
  await openWorkBlock(page);
  await page.setViewportSize({ width: 390, height: 420 });
  const [first, last] = [sheetOf(page).getByRole('tab').first(), button(sheetOf(page), 'Delete')];
  await expect(last).not.toBeInViewport();

  await dragByTouch(page, { x: 8, y: 330 }, { x: 8, y: 10 });
  await expect(last).toBeInViewport();
  await dragByTouch(page, { x: 8, y: 110 }, { x: 8, y: 415 });
  await expect(first).toBeInViewport();
  await expect(button(page, 'Done')).toBeInViewport({ ratio: 1 });
});
