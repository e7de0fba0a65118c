import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { forecastFrom } from '@test/forecasts';
import { describeWithOutsideFiles, outsidePath } from '@test/outsideFiles';
import { HOUR_MS, MINUTE_MS, wallClock } from '../measures';
import { hasScores, listOutlookHours, buildOutlook } from './outlook';

const MIDNIGHT = '2027-07-06T00:00+02:00';
const at = (time) => Date.parse(`2027-07-06T${time}+02:00`);
const clockOf = (instant, zone) => wallClock(instant, zone?.(instant)).toISOString().slice(11, 16);
const read = (window, zone) =>
  window &&
  `${window.tomorrow ? 'tomorrow ' : ''}${clockOf(window.start, zone)}–${clockOf(window.end, zone)} ${window.score}`;

/** Two days whose hours, 0 to 47, score 6 unless `scores` says otherwise. It is light from 6 to 21. */
const days = (scores = {}, changes = {}) =>
  forecastFrom(MIDNIGHT, (hour) => ({
    feelsC: 22 + 3 * (10 - (scores[hour] ?? 6)),
    daylight: hour % 24 >= 6 && hour % 24 < 21,
    ...changes[hour],
  }));
const outlookAt = (time, ...weather) => buildOutlook(days(...weather), 'run', at(time));

describe('the day line', () => {
  test('hours 17 and 18 read 17:00–19:00', () => {
    expect(read(outlookAt('09:00', { 17: 9, 18: 9 }).best)).toBe('17:00–19:00 9');
  });

  test('the top score wins, then the longest run, then the earliest', () => {
    expect(read(outlookAt('09:00', { 10: 8, 11: 8, 15: 9 }).best)).toBe('15:00–16:00 9');
    expect(read(outlookAt('09:00', { 10: 9, 15: 9, 16: 9 }).best)).toBe('15:00–17:00 9');
    expect(read(outlookAt('09:00', { 10: 9, 15: 9 }).best)).toBe('10:00–11:00 9');
  });

  test('the current hour counts while more than 30 minutes of it remain, and is listed either way', () => {
    expect(read(outlookAt('14:29:59', { 14: 10, 17: 8 }).best)).toBe('14:00–15:00 10');
    const { best, today } = outlookAt('14:30', { 14: 10, 17: 8 });
    expect(read(best)).toBe('17:00–18:00 8');
    expect([today.hours[0].start, today.hours.length]).toEqual([at('14:00'), 10]);
  });

  test('23:29 is today and 23:30 is tomorrow', () => {
    expect(read(outlookAt('23:29', { 31: 7 }).best)).toBe('23:00–00:00 6');
    expect(read(outlookAt('23:30', { 31: 7 }).best)).toBe('tomorrow 07:00–08:00 7');
  });

  test('a window ends at midnight', () => {
    expect(read(outlookAt('12:00', { 23: 9, 24: 9 }).best)).toBe('23:00–00:00 9');
  });

  test('it carries the cautions of any of its hours', () => {
    const { best } = outlookAt('12:00', { 20: 10, 21: 10 }, { 20: { feelsC: -1 } });
    expect(best).toMatchObject({ cautions: ['frost', 'dark'], partialCautions: ['frost', 'dark'] });
    expect(outlookAt('12:00', { 22: 10 }).best).toMatchObject({ cautions: ['dark'], partialCautions: [] });
  });

  test('it is the whole day only with every hour of that day', () => {
    expect(outlookAt('23:35').best.isWholeDay).toBe(true);
    expect(outlookAt('00:10').best.isWholeDay).toBe(true);
    expect(outlookAt('00:40').best.isWholeDay).toBe(false);
    const { best } = outlookAt('23:35', { 47: 1 });
    expect([read(best), best.isWholeDay]).toEqual(['tomorrow 00:00–23:00 6', false]);
  });
});

test('each run of hours with thunder is one storm', () => {
  const thunder = { thunder: true };
  expect(outlookAt('09:00', {}, { 12: thunder, 13: thunder, 17: thunder }).today.storms).toEqual([
    { start: at('12:00'), end: at('14:00') },
    { start: at('17:00'), end: at('18:00') },
  ]);
});

describe('a forecast with holes', () => {
  test('a missing hour is listed without a score, and breaks a run', () => {
    const forecast = days({ 10: 9, 11: 9, 12: 9, 13: 9 }).filter((_, hour) => hour !== 11);
    const { today, best } = buildOutlook(forecast.reverse(), 'run', at('10:00'));
    expect(today.hours.slice(0, 3).map((hour) => hour.score)).toEqual([9, null, 9]);
    expect(read(best)).toBe('12:00–14:00 9');
  });

  test('one that has run out never shows a past hour as now', () => {
    const outlook = buildOutlook(days().slice(0, 12), 'run', at('12:00'));
    expect(outlook.today.hours[0]).toMatchObject({ start: at('12:00'), score: null });
    expect([hasScores(outlook), outlook.best]).toEqual([false, null]);
    expect(hasScores(buildOutlook([], 'run', at('12:00')))).toBe(false);
  });
});

describe('zones', () => {
  test.each([
    ['2027-03-28T00:00+01:00', 23],
    ['2027-10-31T00:00+02:00', 25],
  ])('the day from %s has %i hours', (midnight, length) => {
    const start = Date.parse(midnight);
    const forecast = forecastFrom(new Date(start - HOUR_MS).toISOString());
    const onTheDay = buildOutlook(forecast, 'run', start);
    expect([onTheDay.today.hours.length, onTheDay.tomorrow.hours.length]).toEqual([length, 24]);
    expect(onTheDay.best).toMatchObject({ end: start + length * HOUR_MS, isWholeDay: true });
    expect(buildOutlook(forecast, 'run', start - MINUTE_MS).tomorrow.hours).toHaveLength(length);
  });

  test('half an hour off the hour, hours begin at :30 and the day still ends at 23:30', () => {
    const india = () => 330;
    const inIndia = (time) =>
      buildOutlook(forecastFrom('2027-07-05T00:00Z'), 'run', Date.parse(`2027-07-06T${time}+05:30`), india);
    const starts = (time) => inIndia(time).today.hours.map((hour) => clockOf(hour.start, india));
    expect(starts('21:10')).toEqual(['20:30', '21:30', '22:30', '23:30']);
    expect(starts('00:10').slice(0, 2)).toEqual(['23:30', '00:30']);
    expect(read(inIndia('21:10').best, india)).toBe('21:30–00:30 10');
    expect([inIndia('23:29').best.tomorrow, inIndia('23:30').best.tomorrow]).toEqual([false, true]);
  });
});

test('no hour left beats the best window, and all of its hours have its score', () => {
  const scores = fc.array(fc.integer({ min: 7, max: 10 }), { minLength: 48, maxLength: 48 });
  fc.assert(
    fc.property(scores, fc.integer({ min: 0, max: 1439 }), (byHour, minute) => {
      const now = at('00:00') + minute * MINUTE_MS;
      const outlook = buildOutlook(days(byHour), 'run', now);
      const { start, end, score, tomorrow } = outlook.best;
      const left = tomorrow ? byHour.slice(24) : byHour.slice(Math.round(minute / 60), 24);
      const inside = listOutlookHours(outlook).filter((hour) => hour.start >= start && hour.start < end);
      const runs = left.map((each) => (each === score ? 'x' : ' ')).join('');
      expect(tomorrow).toBe(minute >= 1410);
      expect(score).toBe(Math.max(...left));
      expect(inside.map((hour) => hour.score)).toEqual(Array((end - start) / HOUR_MS).fill(score));
      expect(runs).not.toContain('x'.repeat(inside.length + 1));
    }),
  );
});

describeWithOutsideFiles('a recorded July forecast for New York', () => {
  const newYork = () => -240;
  test.each([
    ['06:00', '06:00–08:00 10'],
    ['14:00', '23:00–00:00 8'],
    ['23:30', 'tomorrow 00:00–08:00 8'],
  ])('at %s says %s', (time, best) => {
    const forecast = JSON.parse(readFileSync(outsidePath('weather/new-york-2022-07.json'), 'utf8'));
    const outlook = buildOutlook(forecast, 'run', Date.parse(`2022-07-05T${time}-04:00`), newYork);
    expect(read(outlook.best, newYork)).toBe(best);
  });
});
