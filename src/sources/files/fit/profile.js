import { getFitManufacturerName, getFitSportName, getFitSubSportName } from 'fit-file-parser/profile';

// The part of the FIT profile that the app reads. Fields go by their number.

export const RECORD = 20;
export const TIMESTAMP = 253;

/** Epoch milliseconds, from FIT's seconds since the last day of 1989. */
export const toInstant = (seconds) => seconds * 1000 + 631_065_600_000;
/** An earlier time counts from when the device was switched on. */
export const EARLIEST_DATE = toInstant(0x10000000);

const per = (scale) => (value) => value / scale;
const named = (getName) => (value) => getName(value) ?? value;
const [sport, subSport] = [named(getFitSportName), named(getFitSubSportName)];
const TOTALS = {
  2: ['start', toInstant],
  7: ['elapsedS', per(1000)],
  8: ['timerS', per(1000)],
  9: ['distanceM', per(100)],
};

/**
 * The messages that become objects, each with its `time`. A field is its name and what its number means.
 * @type {Record<number, {name: string, fields: Record<number, [string, Function?]>, hasLists?: boolean}>}
 */
export const MESSAGES = {
  0: {
    name: 'fileId',
    fields: { 0: ['type'], 1: ['maker', getFitManufacturerName], 2: ['product'], 8: ['productName'] },
  },
  12: { name: 'sport', fields: { 0: ['sport', sport], 1: ['subSport', subSport] } },
  18: {
    name: 'session',
    fields: {
      ...TOTALS,
      5: ['sport', sport],
      6: ['subSport', subSport],
      16: ['avgHr'],
      44: ['poolLengthM', per(100)],
    },
  },
  19: {
    name: 'lap',
    fields: { ...TOTALS, 23: ['intensity'], 25: ['sport', sport], 39: ['subSport', subSport] },
  },
  21: { name: 'event', fields: { 0: ['event'], 1: ['type'] } },
  26: { name: 'workout', fields: { 6: ['steps'], 8: ['name'] } },
  34: { name: 'activity', fields: { 5: ['localTime', toInstant] } },
  101: {
    name: 'length',
    fields: {
      2: ['start', toInstant],
      3: ['elapsedS', per(1000)],
      4: ['timerS', per(1000)],
      9: ['cadence'],
      12: ['isActive', Boolean],
    },
  },
  132: {
    name: 'hr',
    hasLists: true,
    fields: { 0: ['fraction'], 6: ['bpm'], 9: ['ticks'], 10: ['packedTicks'] },
  },
  206: {
    name: 'developerField',
    fields: { 0: ['developer'], 1: ['number'], 2: ['type'], 3: ['name'], 6: ['scale'], 7: ['offset'] },
  },
};

export const ACTIVITY_FILE = 4;
/** A workout and a schedule; a course, a segment and a list of segments. All other types are a device's own data. */
export const REFUSAL_BY_FILE_TYPE = { 5: 'planned', 7: 'planned', 6: 'route', 34: 'route', 35: 'route' };
export const TIMER = { event: 0, start: 0, stops: [1, 4, 8, 9] };
/** Rest and recovery. */
export const RESTING_INTENSITIES = [1, 4];
export const RECORD_ACTIVITIES = { 0: 'generic', 1: 'running', 2: 'cycling', 5: 'swimming', 6: 'walking' };

const SEMICIRCLES = 2 ** 31 / 180;

/**
 * A record's fields, which become columns. Where two fill one column, the later wins. A developer's field is known by
 * its `name`; those in capitals are from Stryd's foot pod and Garmin's running power app.
 */
export const RECORD_FIELDS = [
  { column: 'lat', number: 0, scale: SEMICIRCLES },
  { column: 'lon', number: 1, scale: SEMICIRCLES },
  { column: 'distance', number: 5, name: 'distance', scale: 100 },
  { column: 'hr', number: 3, name: 'heart_rate' },
  { column: 'altitude', number: 2, name: 'altitude', scale: 5, offset: 500 },
  { column: 'altitude', number: 78, name: 'enhanced_altitude', scale: 5, offset: 500 },
  { column: 'speed', number: 6, name: 'speed', scale: 1000 },
  { column: 'speed', number: 73, name: 'enhanced_speed', scale: 1000 },
  { column: 'cadence', number: 4, name: 'cadence' },
  { column: 'cadenceFraction', number: 53, scale: 128 },
  { column: 'cyclePower', name: 'RP_Power' },
  { column: 'cyclePower', name: 'Power' },
  { column: 'cyclePower', number: 7, name: 'power' },
  { column: 'stride', number: 85, scale: 10_000 },
  { column: 'gct', name: 'Ground Time' },
  { column: 'gct', number: 41, name: 'stance_time', scale: 10 },
  { column: 'vertOsc', name: 'Vertical Oscillation' },
  { column: 'vertOsc', number: 39, scale: 100 },
  { column: 'packed', number: 8, isPacked: true },
  { column: 'activity', number: 42 },
];
