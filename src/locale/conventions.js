import { LANGUAGES } from './languages';

/**
 * @typedef {object} Conventions Each follows the device by itself.
 * @property {string} language
 * @property {string} tag The language with the device's region, for dates
 * @property {'km' | 'mi'} distanceUnit
 * @property {'m' | 'yd'} poolUnit
 * @property {'mm' | 'in'} rainUnit
 * @property {'C' | 'F'} temperatureUnit
 * @property {boolean} clock24
 * @property {string} decimalMark
 * @property {number} firstWeekday 0 is Sunday
 */

/** The British run in miles, but swim in metres and measure rain in millimetres. */
const MEASUREMENT_SYSTEMS = {
  metric: { distanceUnit: 'km', poolUnit: 'm', rainUnit: 'mm' },
  uk: { distanceUnit: 'mi', poolUnit: 'm', rainUnit: 'mm' },
  us: { distanceUnit: 'mi', poolUnit: 'yd', rainUnit: 'in' },
};
/** For browsers, which name no system. Elsewhere it is metric. */
const SYSTEM_REGIONS = { uk: 'GB IM JE GG', us: 'US LR MM PR GU VI AS MP' };

const findByRegion = (table, region) =>
  Object.keys(table).find((key) => table[key].split(' ').includes(region));

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
/** For browsers, which name no first weekday. Elsewhere it is Monday. */
const WEEK_START_REGIONS = {
  sun:
    'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP ' +
    'PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  fri: 'MV',
  sat: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY',
};

/** Android puts the user's own choices in the language tag, as `-u-fw-mon-mu-fahrenhe`, and reports the region's. */
const readChoice = (languageTag, key) => new RegExp(`-u(?:-\\w{2,8})*-${key}-(\\w+)`).exec(languageTag)?.[1];

function pickFirstWeekday(languageTag, calendar, region) {
  const chosen = WEEKDAYS.indexOf(readChoice(languageTag, 'fw'));
  if (chosen >= 0) return chosen;
  // A phone counts from 1, for Sunday.
  if (calendar?.firstWeekday) return calendar.firstWeekday - 1;
  return WEEKDAYS.indexOf(findByRegion(WEEK_START_REGIONS, region) ?? 'mon');
}

const usesClock24 = (tag) =>
  new Intl.DateTimeFormat(tag, { hour: 'numeric', timeZone: 'UTC', numberingSystem: 'latn' })
    .format(Date.UTC(2000, 0, 1, 23))
    .includes('23');

/**
 * @param {object[]} locales From expo-localization, in the user's order. Browsers leave the units null
 * @param {{uses24hourClock?: boolean | null, firstWeekday?: number | null}} [calendar]
 * @returns {Conventions}
 */
export function resolveConventions(locales, calendar) {
  const [device] = locales;
  const regional = locales.find((locale) => locale.regionCode) ?? device;
  const region = regional.regionCode;
  const language =
    locales.map((locale) => locale.languageCode).find((code) => LANGUAGES.includes(code)) ?? LANGUAGES[0];
  const tag = region ? `${language}-${region}` : language;
  const system = device.measurementSystem ?? findByRegion(SYSTEM_REGIONS, region) ?? 'metric';
  const temperature =
    readChoice(device.languageTag, 'mu') ?? device.temperatureUnit ?? regional.temperatureUnit;
  return {
    language,
    tag,
    ...MEASUREMENT_SYSTEMS[system],
    temperatureUnit: temperature?.startsWith('fahrenhe') ? 'F' : 'C',
    clock24: calendar?.uses24hourClock ?? usesClock24(device.languageTag ?? tag),
    decimalMark: device.decimalSeparator ?? new Intl.NumberFormat(tag).format(1.5)[1],
    firstWeekday: pickFirstWeekday(device.languageTag, calendar, region),
  };
}
