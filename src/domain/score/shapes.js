/**
 * @typedef {object} WeatherHour One hour of history or forecast. A value that the service lacks is null.
 * @property {string} hour When it starts, in ISO 8601
 * @property {number | null} tempC
 * @property {number | null} feelsC
 * @property {number | null} precipMm
 * @property {number | null} rainChance From 0 to 1
 * @property {number | null} uvIndex
 * @property {number | null} windMs
 * @property {number | null} gustMs
 * @property {number | null} windFromDeg Where the wind comes from, clockwise from north
 * @property {boolean | null} daylight
 * @property {boolean | null} thunder
 */

export const ACTIVITIES = ['run', 'ride', 'walk', 'outdoor'];
