import { forecastFrom } from '@test/forecasts';
import { MINUTE_MS } from '../measures';
import { buildOutlook, listOutlookHours } from './outlook';
import { findSunEvents } from './sunEvents';

const AMSTERDAM = { lat: 52.36, lon: 4.87 };
const at = (time) => Date.parse(`2027-01-06T${time}+01:00`);
const winterDay = (hour) => ({ daylight: hour >= 9 && hour < 17 });

function findEvents(from, to, place = AMSTERDAM, changeAt = winterDay) {
  const outlook = buildOutlook(forecastFrom('2027-01-06T00:00+01:00', changeAt), 'run', at('00:00'));
  return findSunEvents({ start: at(from), end: at(to) }, listOutlookHours(outlook), place);
}

test.each([
  ['07:00', '08:00', 'sunrise', 'after', '08:49'],
  ['08:00', '09:00', 'sunrise', 'during', '08:49'],
  ['09:00', '10:00', 'sunrise', 'before', '08:49'],
  ['15:00', '16:30', 'sunset', 'after', '16:43'],
  ['16:00', '17:00', 'sunset', 'during', '16:43'],
  ['17:00', '18:00', 'sunset', 'before', '16:43'],
])('from %s to %s in an Amsterdam January, %s is %s, at about %s', (from, to, name, when, time) => {
  const events = findEvents(from, to);
  expect(events).toMatchObject([{ name, when }]);
  expect(Math.abs(events[0].at - at(time))).toBeLessThan(2 * MINUTE_MS);
});

test('there is none at midday, without a place, or in the polar night', () => {
  expect(findEvents('12:00', '13:00')).toEqual([]);
  expect(findEvents('16:00', '17:00', null)).toEqual([]);
  expect(findEvents('10:00', '14:00', { lat: 78.22, lon: 15.63 }, () => ({ daylight: false }))).toEqual([]);
});

test('a time that the forecast’s daylight contradicts is left out', () => {
  expect(findEvents('16:00', '17:00', AMSTERDAM, () => ({ daylight: true }))).toEqual([]);
});
