import { LANGUAGES } from './languages';

/**
 * @typedef {object} Conventions Each follows the device by itself.
 * @property {string} language
 * @property {string} tag The language with the device's region, for dates
 * @property {'km' | 'mi'} distanceUnit
 * @property {'C' | 'F'} temperatureUnit
 * @property {boolean} clock24
 * @property {string} decimalMark
 */

const MILE_REGIONS = ['US', 'GB', 'LR', 'MM', 'PR', 'GU', 'VI', 'AS', 'MP', 'IM', 'JE', 'GG'];

/** Android puts the user's own choice in the language tag, as `-u-mu-fahrenhe`, and reports the region's unit. */
const readChosenTemperature = (languageTag) => /-u(?:-\w{2,8})*-mu-(\w+)/.exec(languageTag)?.[1];

const usesClock24 = (tag) =>
  new Intl.DateTimeFormat(tag, { hour: 'numeric', timeZone: 'UTC', numberingSystem: 'latn' })
    .format(Date.UTC(2000, 0, 1, 23))
    .includes('23');

/**
 * @param {object[]} locales From expo-localization, in the user's order. Browsers leave the units null
 * @param {{uses24hourClock?: boolean | null}} [calendar]
 * @returns {Conventions}
 */
export function resolveConventions(locales, calendar) {
  const [device] = locales;
  const regional = locales.find((locale) => locale.regionCode) ?? device;
  const region = regional.regionCode;
  const language =
    locales.map((locale) => locale.languageCode).find((code) => LANGUAGES.includes(code)) ?? LANGUAGES[0];
  const tag = region ? `${language}-${region}` : language;
  const usesMiles = device.measurementSystem
    ? device.measurementSystem !== 'metric'
    : MILE_REGIONS.includes(region);
  const temperature =
    readChosenTemperature(device.languageTag) ?? device.temperatureUnit ?? regional.temperatureUnit;
  return {
    language,
    tag,
    distanceUnit: usesMiles ? 'mi' : 'km',
    temperatureUnit: temperature?.startsWith('fahrenhe') ? 'F' : 'C',
    clock24: calendar?.uses24hourClock ?? usesClock24(device.languageTag ?? tag),
    decimalMark: device.decimalSeparator ?? new Intl.NumberFormat(tag).format(1.5)[1],
  };
}
