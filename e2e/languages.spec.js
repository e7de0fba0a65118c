// Takes each tour in every language on a small phone, at the usual text size and at twice that.
// With SHOTS set to a folder, it also saves a picture of each stop.
const { readdirSync } = require('node:fs');
const path = require('node:path');
const { AxeBuilder } = require('@axe-core/playwright');
const { toAmericanSpelling } = require('../src/locale/americanSpelling');
const { findPageFaults } = require('./support/pageFaults');
const { expect, test } = require('./support/test');
const { waitUntilStill } = require('./support/waits');

const LOCALES = ['en-US', 'es-ES', 'nl-NL', 'de-DE', 'fr-FR'];
const TOURS = readdirSync(path.join(__dirname, 'tours')).map((file) => path.basename(file, '.js'));

const wordsOf = (language) => (key) => {
  const [namespace, name] = key.split(':');
  const words = name
    .split('.')
    .reduce((node, part) => node[part], require(`../src/locale/catalogues/${language}/${namespace}.json`));
  return language === 'en' ? toAmericanSpelling(words) : words;
};

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, '')}`),
    );
}

for (const locale of LOCALES) {
  const language = locale.slice(0, 2);

  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });
    test.slow();

    for (const area of TOURS) {
      for (const percent of [100, 200]) {
        test(`${area} at ${percent}% text`, async ({ page, context }) => {
          const session = await context.newCDPSession(page);
          await session.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });

          async function look(name) {
            await waitUntilStill(page);
            await expect(page.locator('html')).toHaveAttribute('lang', language);
            if (process.env.SHOTS) {
              await page.screenshot({
                path: path.join(process.env.SHOTS, `${language}-${percent}-${area}-${name}.png`),
              });
            }
            expect.soft(await page.evaluate(findPageFaults), name).toEqual([]);
            if (percent === 100) expect.soft(await seriousViolations(page), name).toEqual([]);
          }

          await require(`./tours/${area}`)({ page, look, word: wordsOf(language) });
        });
      }
    }
  });
}
