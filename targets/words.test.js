import { projectFiles } from '@test/projectFiles';
import { LANGUAGES } from '@/locale/languages';

const KEY_IN_SWIFT =
  /"((?:plans|start|controls|dial|metrics|intervals|problem|summary|gps|score)\.(?!json)[^"]+)"/g;

function tableOf(target, language, table) {
  const [{ text }] = projectFiles([`targets/${target}/${language}.lproj`], RegExp(`${table}\\.strings$`));
  const lines = text.trim().split('\n');
  return Object.fromEntries(lines.map((line) => line.match(/^"([^"]+)" = "([^"]+)";$/).slice(1)));
}

const slotsIn = (text) => text.match(/%(\d\$)?(lld|@)/g)?.map((slot) => slot.replace(/\d\$/, '')) ?? [];

describe.each(LANGUAGES)('in %s', (language) => {
  test.each(['watch', 'watch-widget'])('%s has each string that its Swift uses, and no other', (target) => {
    const used = projectFiles([`targets/${target}`], /\.swift$/)
      .flatMap(({ text }) => [...text.matchAll(KEY_IN_SWIFT)])
      .map(([, key]) => key.replace(/\\\([^)]+\)/g, '%'));
    const table = tableOf(target, language, 'Localizable');
    expect(new Set(Object.keys(table).map((key) => key.replace(/%(lld|@)/g, '%')))).toEqual(new Set(used));
    for (const [key, text] of Object.entries(table)) expect(slotsIn(text)).toEqual(slotsIn(key));
  });

  test('the watch explains each permission', () => {
    const [info] = projectFiles(['targets/watch'], /Info\.plist$/);
    const keys = [...info.text.matchAll(/<key>(\w+UsageDescription|route)</g)].map(([, key]) => key);
    expect(Object.keys(tableOf('watch', language, 'InfoPlist')).sort()).toEqual(keys.sort());
  });
});
