import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { forecastFrom } from '@test/forecasts';
import { describeWithOutsideFiles, outsidePath } from '@test/outsideFiles';
import { DAY_MS, HOUR_MS, MINUTE_MS, wallClock } from '../measures';
import { adviseOuting } from './outing';
import { buildOutlook } from './outlook';

const at = (time) => Date.parse(`2027-07-06T${time}+02:00`);
const clockOf = (instant, zone) => wallClock(instant, zone?.(instant)).toISOString().slice(11, 16);
const read = (outing, zone) =>
  `${outing.tomorrow ? 'tomorrow ' : ''}${clockOf(outing.start, zone)}–${clockOf(outing.end, zone)} ${outing.score}`;
const scoring = (score, more) => ({ feelsC: 22 + 3 * (10 - score), ...more });

function advise(forecast, now, { activity = 'run', minutes = 60, ...wish } = {}) {
  return adviseOuting(buildOutlook(forecast, activity, now, wish.zone), { activity, minutes, now, ...wish });
}

/** Two days whose hours, 0 to 47, score 6 but for `changes`, a table or a function. */
function adviseAt(time, changes = {}, wish) {
  const changeAt = typeof changes === 'function' ? changes : (hour) => changes[hour];
  const forecast = forecastFrom('2027-07-06T00:00+02:00', (hour) => scoring(6, changeAt(hour)));
  return advise(forecast, at(time), wish);
}
const bestAt = (...request) => read(adviseAt(...request).outing);

describe('when to go', () => {
  test('of equals it is the earliest quarter hour from now on', () => {
    expect(bestAt('09:45')).toBe('09:45–10:45 6');
    expect(bestAt('09:45:01')).toBe('10:00–11:00 6');
  });

  test('an outing scores as its worst hour', () => {
    const hours = { 12: scoring(10), 15: scoring(9), 16: scoring(8) };
    expect(bestAt('09:00', hours)).toBe('12:00–13:00 10');
    expect(bestAt('09:00', hours, { minutes: 90 })).toBe('15:00–16:30 8');
    expect(bestAt('09:00', hours, { minutes: 61 })).toBe('15:00–16:01 8');
  });

  test('it lies inside the waking hours, which are 06:00 to 22:00 at first', () => {
    expect(bestAt('03:00', { 5: scoring(10), 22: scoring(10) })).toBe('06:00–07:00 6');
    expect(bestAt('21:00')).toBe('21:00–22:00 6');
    expect(bestAt('21:01')).toBe('tomorrow 06:00–07:00 6');
    expect(bestAt('21:01', { 23: scoring(9) }, { wakingHours: { fromMin: 450, toMin: 1440 } })).toBe(
      '23:00–00:00 9',
    );
  });

  test('darkness costs 2 and frost 1, in the ranking only', () => {
    expect(bestAt('09:00', { 21: scoring(8, { daylight: false }) })).toBe('09:00–10:00 6');
    expect(bestAt('09:00', { 21: scoring(9, { daylight: false }) })).toBe('21:00–22:00 9');
    expect(bestAt('09:00', { 10: scoring(9), 12: { feelsC: 0 } })).toBe('10:00–11:00 9');
    expect(bestAt('09:00', { 10: scoring(8), 12: { feelsC: 0 } })).toBe('12:00–13:00 10');
  });

  test('thunder in the best hours is never offered', () => {
    const storm = scoring(10, { thunder: true });
    expect(bestAt('09:00', { 12: storm, 13: storm, 17: scoring(7) })).toBe('17:00–18:00 7');
  });

  test('tomorrow is better if it ranks 2 or more higher', () => {
    expect(adviseAt('09:00', { 32: scoring(7) }).tomorrowIsBetter).toBe(false);
    expect(adviseAt('09:00', { 32: scoring(8) }).tomorrowIsBetter).toBe(true);
    expect(adviseAt('09:00', { 32: scoring(9, { daylight: false }) }).tomorrowIsBetter).toBe(false);
    expect(adviseAt('23:00', { 32: scoring(10) }).tomorrowIsBetter).toBe(false);
  });

  test('now is the best left if it beats every safe hour to come, and the outing does not fit into it', () => {
    const isNowBest = (...request) => adviseAt(...request).nowIsBest;
    expect(isNowBest('12:31', { 12: scoring(10) })).toBe(true);
    expect(isNowBest('12:31', { 12: scoring(10), 15: scoring(10, { thunder: true }) })).toBe(true);
    expect(isNowBest('12:00', { 12: scoring(10) })).toBe(false);
    expect(isNowBest('12:31', { 12: scoring(10), 18: scoring(10) }, { minutes: 90 })).toBe(false);
    expect(isNowBest('12:31', { 12: scoring(10, { thunder: true }) })).toBe(false);
    expect(isNowBest('05:31', { 5: scoring(7, { daylight: false }) })).toBe(false);
    expect(isNowBest('22:31', { 22: scoring(10) })).toBe(false);
  });

  test('it gives the temperature to dress for, and the highest chance of rain', () => {
    const outingIn = (hours) => adviseAt('09:00', hours, { minutes: 120 }).outing;
    expect(outingIn({ 12: { feelsC: 4 }, 13: { feelsC: 2, rainChance: 0.3 } })).toMatchObject({
      feelsC: 2,
      rainChance: 0.3,
    });
    expect(outingIn({ 12: { feelsC: 18 }, 13: { feelsC: 21 } }).feelsC).toBe(21);
  });

  test.each([
    ['tooLate', '21:30', {}, {}],
    ['tooLong', '05:00', {}, { minutes: 240, wakingHours: { fromMin: 360, toMin: 540 } }],
    ['thunder', '09:00', (hour) => ({ thunder: hour % 2 === 0 }), { minutes: 90 }],
    ['noForecast', '09:00', () => ({ windMs: null }), {}],
  ])('with none today it says why: %s', (obstacle, ...request) => {
    expect(adviseAt(...request).today).toEqual({ outing: null, obstacle });
  });
});

describe('which way', () => {
  const headingIn = (wind, wish) =>
    adviseAt('09:00', { 9: { windFromDeg: 180 }, 10: wind }, { minutes: 90, ...wish }).outing.headingDeg;

  test('is into the wind that blows three quarters through, to the nearest of eight points', () => {
    expect(headingIn({ windFromDeg: 60 })).toBe(45);
    expect(headingIn({ windFromDeg: 350 })).toBe(0);
    expect(headingIn({ windFromDeg: 60 }, { minutes: 75 })).toBe(180);
  });

  test('is none under 3 m/s, with no known direction, or for outdoor sport', () => {
    expect(headingIn({ windMs: 2.9 })).toBeNull();
    expect(headingIn({ windFromDeg: null })).toBeNull();
    expect(headingIn({}, { activity: 'outdoor' })).toBeNull();
  });
});

const changingAt = (time, before, after) => (instant) => (instant < Date.parse(time) ? before : after);

test.each([
  ['an ordinary day', '2027-07-06', () => 120],
  ['the clocks going forward', '2027-03-27', changingAt('2027-03-28T01:00Z', 60, 120)],
  ['the clocks going back', '2027-10-30', changingAt('2027-10-31T01:00Z', 120, 60)],
  ['India', '2027-07-06', () => 330],
  ['Nepal', '2027-07-06', () => 345],
  ['Newfoundland’s clocks going back', '2027-11-06', changingAt('2027-11-07T04:30Z', -150, -210)],
])('through %s, an outing is allowed and none ranks higher', (_, date, zone) => {
  const origin = Date.parse(date);
  const rarely = fc.integer({ min: 0, max: 9 }).map((value) => value === 0);
  const anyHour = fc.record({
    wind: fc.integer({ min: 0, max: 3 }),
    thunder: rarely,
    dark: rarely,
    frost: rarely,
    missing: rarely,
  });
  const request = fc.record({
    hours: fc.array(anyHour, { minLength: 96, maxLength: 96 }),
    now: fc.integer({ min: origin, max: origin + 36 * HOUR_MS }),
    minutes: fc.integer({ min: 30, max: 240 }),
    fromMin: fc.constantFrom(0, 150, 360, 570),
    toMin: fc.constantFrom(600, 1320, 1440),
  });
  const wall = (instant) => instant + zone(instant) * MINUTE_MS;
  const dayOf = (instant) => Math.floor(wall(instant) / DAY_MS);

  fc.assert(
    fc.property(request, ({ hours, now, minutes, fromMin, toMin }) => {
      /** Goes through an outing minute by minute. Null if it is not allowed. */
      function rankFrom(start) {
        const touched = [];
        for (let instant = start; instant < start + minutes * MINUTE_MS; instant += MINUTE_MS) {
          const minute = (wall(instant) % DAY_MS) / MINUTE_MS;
          const hour = hours[Math.floor((instant - origin) / HOUR_MS)];
          const isAwake = minute >= fromMin && minute < toMin && dayOf(instant) === dayOf(start);
          if (!isAwake || hour.thunder || hour.missing) return null;
          touched.push(hour);
        }
        const score = 10 - Math.max(...touched.map((hour) => hour.wind));
        return score - 2 * touched.some((hour) => hour.dark) - touched.some((hour) => hour.frost);
      }

      const best = [null, null];
      for (let start = origin; dayOf(start) <= dayOf(now) + 1; start += 15 * MINUTE_MS) {
        const rank = start >= now ? rankFrom(start) : null;
        const day = dayOf(start) - dayOf(now);
        if (rank !== null && rank > (best[day]?.rank ?? -Infinity)) best[day] = { start, rank };
      }

      const forecast = forecastFrom(
        date,
        (index) => {
          const { wind, thunder, dark, frost, missing } = hours[index];
          return { windMs: missing ? null : 5 + 3 * wind, feelsC: frost ? -3 : 12, daylight: !dark, thunder };
        },
        hours.length,
      );
      const advice = advise(forecast, now, { minutes, wakingHours: { fromMin, toMin }, zone });
      const summarise = (outing) => outing && { start: outing.start, rank: outing.rank };
      expect([advice.today.outing, advice.tomorrow.outing].map(summarise)).toEqual(best);
      expect(summarise(advice.outing)).toEqual(best[0] ?? best[1]);
    }),
    { numRuns: 60 },
  );
});

describeWithOutsideFiles('a 90 min run on 5 July in New York', () => {
  const zone = () => -240;
  test.each([
    ['09:50', '18:00–19:30 6', 180],
    ['23:30', 'tomorrow 06:00–07:30 8', 270],
  ])('asked for at %s is %s', (time, expected, headingDeg) => {
    const forecast = JSON.parse(readFileSync(outsidePath('weather/new-york-2022-07.json'), 'utf8'));
    const { outing } = advise(forecast, Date.parse(`2022-07-05T${time}-04:00`), { minutes: 90, zone });
    expect([read(outing, zone), outing.headingDeg]).toEqual([expected, headingDeg]);
  });
});
