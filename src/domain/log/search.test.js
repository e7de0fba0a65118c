import { foldText, hasWords, splitQuery } from './search';

const finds = (query, text) => hasWords(foldText(text), splitQuery(query));

test.each([
  ['zurich', 'ZÜRICH Marathon'],
  ['ZÜRICH', 'Zurich'],
  ['semi ete', 'Été : semi-marathon'],
  ['e\u0301te\u0301', 'été'],
  ['strasse', 'Große Straße'],
  ['tromso', 'Tromsø'],
  ['coeur', 'Sacré-Cœur'],
  ['istanbul', 'İstanbul'],
  ["l'eau", 'Au bord de l’eau'],
  ['5 x 800', '5 × 800 m'],
  ['(pb)', 'Parkrun (PB)'],
  ['東京', '東京マラソン'],
  ['  ', 'anything'],
])('%j finds %j', (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test.each([
  ['zurich half', 'Zürich Marathon'],
  ['.*', 'Zürich Marathon'],
])('%j does not find %j', (query, text) => {
  expect(finds(query, text)).toBe(false);
});
