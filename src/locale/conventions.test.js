import { deviceLocale } from '@test/locales';
import { resolveConventions } from './conventions';

const conventionsOf = (...tags) => resolveConventions(tags.map((tag) => deviceLocale(tag)));

test.each([
  [['es-MX'], 'es'],
  [['nl-BE'], 'nl'],
  [['de-CH'], 'de'],
  [['fr-CA'], 'fr'],
  [['it-IT', 'fr-FR', 'en-GB'], 'fr'],
  [['ja-JP'], 'en'],
])('a device set to %j reads %s', (tags, language) => {
  expect(conventionsOf(...tags).language).toBe(language);
});

test('en-GB has miles and °C, metres in the pool and millimetres of rain', () => {
  const expected = { distanceUnit: 'mi', poolUnit: 'm', rainUnit: 'mm', temperatureUnit: 'C' };
  expect(conventionsOf('en-GB')).toMatchObject(expected);
  expect(resolveConventions([deviceLocale('en-GB', { measurementSystem: 'uk' })])).toMatchObject(expected);
});

test('a German phone in the United States has German text, miles and °F', () => {
  expect(conventionsOf('de-US')).toMatchObject({ language: 'de', distanceUnit: 'mi', temperatureUnit: 'F' });
});

test('each of the device’s own settings beats its region', () => {
  const device = deviceLocale('en-US', {
    measurementSystem: 'metric',
    temperatureUnit: 'celsius',
    decimalSeparator: ',',
  });
  expect(resolveConventions([device], { uses24hourClock: true })).toEqual({
    language: 'en',
    tag: 'en-US',
    distanceUnit: 'km',
    poolUnit: 'm',
    rainUnit: 'mm',
    temperatureUnit: 'C',
    clock24: true,
    decimalMark: ',',
    firstWeekday: 0,
  });
});

test.each([
  ['en-US', undefined, 0],
  ['es-MX', { firstWeekday: null }, 0],
  ['de-DE', undefined, 1],
  ['ar-EG', undefined, 6],
  ['en', undefined, 1],
  ['en-US', { firstWeekday: 2 }, 1],
  ['nl-NL', { firstWeekday: 1 }, 0],
  ['en-US-u-fw-sat-mu-celsius', { firstWeekday: 1 }, 6],
])('in %s with the calendar %j, the week starts on day %i', (tag, calendar, day) => {
  expect(resolveConventions([deviceLocale(tag)], calendar).firstWeekday).toBe(day);
});

test.each([
  ['en-US-u-mu-celsius', 'C'],
  ['de-DE-u-mu-fahrenhe', 'F'],
  ['nl-NL-u-fw-mon-mu-fahrenhe-nu-latn', 'F'],
  ['en-US-u-mu-kelvin', 'C'],
  ['en-US-u-fw-mon', 'F'],
])('Android’s own choice in %s gives °%s', (tag, unit) => {
  expect(conventionsOf(tag).temperatureUnit).toBe(unit);
});

test('a browser that names a plain language first takes its units from the region after it', () => {
  const locales = [deviceLocale('en', { temperatureUnit: null }), deviceLocale('en-US')];
  expect(resolveConventions(locales)).toMatchObject({ distanceUnit: 'mi', temperatureUnit: 'F' });
});

test('a region writes decimals and the time its own way', () => {
  expect(conventionsOf('de-CH').decimalMark).toBe('.');
  expect(conventionsOf('de-DE')).toMatchObject({ decimalMark: ',', clock24: true });
  expect(conventionsOf('en-US').clock24).toBe(false);
  expect(conventionsOf('ar-EG').clock24).toBe(false);
  expect(conventionsOf('fa-IR').clock24).toBe(true);
});
