const { button, openPlans, sheetOf, startFrom } = require('./support/plans');
const { expect, test } = require('./support/test');

const EIGHT_HUNDREDS = [
  /Warm-upNo target15:00/,
  /Work3:50–\u20604:00\s\/km800\sm/,
  /RecoveryNo target2:00/,
  /Cool-downNo target10:00/,
];

/** Counts the touches that the page itself sees. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('touchend', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

/** Types over what the field holds, once the editor has put the cursor in it. */
async function typeOver(field, text) {
  await expect(field).toBeFocused();
  // The field selects its text in a timer, which this one follows.
  await field.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await field.page().keyboard.type(text);
}

const typeAtCursor = (page, testID, text) => typeOver(page.getByTestId(testID), text);
const typeInto = (field, text) => field.tap().then(() => typeOver(field, text));

async function expectEightHundredsAfterReload(page) {
  await expect(page.getByTestId('plan')).toContainText('Sent to the sample watch');
  await openPlans(page);
  await page.getByText('6 × 800 m at 3:50–\u20604:00 /km').tap();
  await expect(page.getByTestId('block')).toHaveText(EIGHT_HUNDREDS);
  await expect(page.getByTestId('repeats')).toHaveValue('6');
  await expect(page.getByTestId('profile')).toHaveText(/≈56\smin.*4\.8\skm.*14Steps.*55:24 to 56:12/);
}

test('acceptance 10: an interval plan with no work block shows an error and is not saved', async ({
  page,
}) => {
  await openPlans(page);
  await button(page, 'New').tap();
  await page.getByRole('tab', { name: 'Intervals' }).tap();
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText(['Give the plan a name.', 'Add at least one work block.']);
  await page.getByLabel('Name', { exact: true }).fill('Nothing');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText(['Add at least one work block.']);
  await openPlans(page);
  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('six 800s are built from empty in at most 20 taps, and are the same after a reload', async ({
  page,
}) => {
  await openPlans(page);
  const taps = await countTaps(page);
  await button(page, 'New').tap();
  await typeInto(page.getByLabel('Name', { exact: true }), 'Tuesday 800s');

  await button(page, 'Add warm-up').tap();
  await typeAtCursor(page, 'amount-0', '15');
  await button(page, 'Done').tap();

  await button(page, 'Add block').tap();
  await typeAtCursor(page, 'amount-0', '800');
  await sheetOf(page).getByRole('tab', { name: 'Pace' }).tap();
  await typeAtCursor(page, 'targetLow-0', '3');
  await typeInto(page.getByLabel('Fastest, seconds'), '50');
  await typeInto(page.getByLabel('Slowest, minutes'), '4');
  await button(page, 'Done').tap();

  await button(page, 'Add recovery').tap();
  await button(page, 'Done').tap();
  await button(page, 'Repeat').tap();
  for (let more = 0; more < 4; more++) await button(page, 'Repeat set 1 once more').tap();
  await button(page, 'Add cool-down').tap();
  await button(page, 'Done').tap();
  await button(page, 'Save').tap();

  expect(await taps()).toBeLessThanOrEqual(20);
  await expectEightHundredsAfterReload(page);
});

for (const [locale, width] of [
  ['en-IE', 390],
  ['de-DE', 320],
]) {
  test.describe(`in ${locale} at ${width} px`, () => {
    test.use({ locale, viewport: { width, height: 640 } });
    const [words, common] = ['plans', 'common'].map((name) =>
      require(`../src/locale/catalogues/${locale.slice(0, 2)}/${name}.json`),
    );

    test('3 rounds of 4 × 400 m are built from empty in at most 25 taps', async ({ page }) => {
      const press = (name) => button(page, name.replace('{{number}}', 1)).tap();
      await openPlans(page);
      const taps = await countTaps(page);
      await press(words.list.new);
      await typeInto(page.getByLabel('Name', { exact: true }), '3 × 4 × 400');

      await press(words.add.work);
      await sheetOf(page).getByRole('tab', { name: words.type.pace }).tap();
      await typeAtCursor(page, 'targetLow-0', '3');
      await typeInto(page.getByTestId('targetLow-1'), '30');
      await typeInto(page.getByTestId('targetHigh-0'), '3');
      await typeInto(page.getByTestId('targetHigh-1'), '40');
      await press(common.done);

      await press(words.add.recovery);
      await typeAtCursor(page, 'amount-0', '1');
      await page.getByRole('checkbox', { name: words.block.notAfterLast }).tap();
      await press(common.done);
      for (const name of [words.action.repeat, words.repeats.more, words.repeats.more]) await press(name);
      for (const name of [words.action.repeatInRounds, words.rounds.more, words.add.between])
        await press(name);
      await typeAtCursor(page, 'amount-0', '3');
      await press(common.done);
      await press(words.editor.save);
      expect(await taps()).toBeLessThanOrEqual(25);

      await expect(page.getByTestId('plan')).toContainText(words.sync.sent_sample);
      await openPlans(page);
      await page.getByText('3 × (4 × 400 m)').tap();
      await expect(page.getByTestId('profile')).toHaveText(/23\D+31:48\D+32:36/);
    });
  });
}

test('the same plan takes at most 5 taps from a template', async ({ page }) => {
  await openPlans(page);
  const taps = await countTaps(page);
  await button(page, 'New').tap();
  await page.getByTestId('classic-eightHundreds').tap();
  await button(page, 'Save').tap();
  expect(await taps()).toBe(3);
  await expectEightHundredsAfterReload(page);
});

test('a pyramid is built as sets of one, with one target for all of its work', async ({ page }) => {
  await openPlans(page);
  await button(page, 'New').tap();
  await page.getByLabel('Name', { exact: true }).fill('Pyramid');
  for (const metres of ['400', '800', '400']) {
    await button(page, 'Add block').tap();
    await typeAtCursor(page, 'amount-0', metres);
    await button(page, 'Done').tap();
    await button(page, 'Add recovery').tap();
    await button(page, 'Done').tap();
  }
  await expect(page.getByTestId('profile')).toHaveText(
    /^6:00\+Time1\.6\skmOf work6StepsThe time leaves out 1\.6\skm/,
  );

  await page.getByTestId('block').first().tap();
  await sheetOf(page).getByRole('tab', { name: 'Pace' }).tap();
  await typeAtCursor(page, 'targetLow-0', '3:40');
  await page.getByLabel('Slowest, minutes').fill('3:55');
  await expect(page.getByLabel('Fastest, seconds')).toHaveValue('40');
  await page.getByRole('checkbox', { name: 'Same target for all work blocks' }).tap();
  await button(page, 'Done').tap();
  await button(page, 'Save').tap();
  await expect(page.getByTestId('plan')).toContainText('400 m + 800 m + 400 m at 3:40–\u20603:55 /km');
});

test('on a screen as low as an open keyboard leaves it, a field and its error are both in sight', async ({
  page,
}) => {
  await startFrom(page, 'eightHundreds');
  await page.getByTestId('block').nth(1).tap();
  await page.setViewportSize({ width: 390, height: 420 });
  await page.getByLabel('Slowest, minutes').fill('3');
  await button(page, 'Done').tap();
  await expect(page.getByText('Make this slower than the fastest pace.')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Slowest, minutes')).toBeInViewport({ ratio: 1 });
  await page.getByLabel('Distance, metres').fill('1');
  await page.getByLabel('Slowest, minutes').focus();
  await button(page, 'Done').tap();
  await expect(page.getByText('Enter 10 m to 200 km.')).toBeInViewport({ ratio: 1 });
});

test.describe('in German, with miles', () => {
  test.use({ locale: 'de-US' });

  test('decimal commas are read, and metres stay metres', async ({ page }) => {
    await openPlans(page);
    await button(page, 'Neu').tap();
    await page.getByLabel('Name', { exact: true }).fill('Meilen');
    await button(page, 'Abschnitt hinzufügen').tap();
    await typeAtCursor(page, 'amount-0', '1,5');
    await page.getByRole('tab', { name: 'mi', exact: true }).tap();
    await sheetOf(page).getByRole('tab', { name: 'Pace' }).tap();
    await typeAtCursor(page, 'targetLow-0', '3:13');
    await page.getByLabel('Langsamste, Minuten').fill('7');
    await button(page, 'Fertig').tap();
    await expect(sheetOf(page).getByRole('alert')).toHaveText('Erlaubt sind 3:14 /mi bis 32:11 /mi.');
    await sheetOf(page).getByRole('tab', { name: 'Tempo' }).tap();
    await typeAtCursor(page, 'targetLow-0', '8,5');
    await page.getByLabel('Schnellste, Meilen pro Stunde').fill('9,5');
    await button(page, 'Fertig').tap();
    await button(page, 'Erholung hinzufügen').tap();
    await page.getByRole('tab', { name: 'Distanz' }).tap();
    await typeAtCursor(page, 'amount-0', '800');
    await button(page, 'Fertig').tap();
    await button(page, 'Speichern').tap();

    await page.getByTestId('plan').getByText('1,5 mi mit 8,5–\u20609,5 mph').tap();
    await expect(page.getByTestId('block').last()).toContainText('800 m');
  });
});
