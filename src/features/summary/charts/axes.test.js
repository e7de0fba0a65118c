import { speak } from '@test/locales';
import { currentFormat } from '@/locale/i18n';
import { buildAlongAxis, buildValueAxis } from './axes';

const labelsOf = ({ ticks }) => ticks.map(({ label }) => label);
const upright = (metric, sport, range) =>
  buildValueAxis({ metric, sport, range, format: currentFormat(), mostSteps: 3 });
const along = (axis, length, sport = 'run') =>
  buildAlongAxis({ axis, length }, { sport, format: currentFormat(), mostSteps: 6 });

beforeEach(() => speak());

test('faster pace is up, between round times', () => {
  const axis = upright('speed', 'run', [1000 / 335, 1000 / 283]);
  expect(labelsOf(axis)).toEqual(['4:40', '5:00', '5:20', '5:40']);
  expect(axis.bottomToTop).toEqual([340, 280]);
});

test('a ride’s speed rises upward', () => {
  expect(upright('speed', 'cycle', [3, 11]).bottomToTop).toEqual([10, 40]);
});

test('an even run and flat ground are not blown up', () => {
  expect(upright('hr', 'run', [150, 150]).bottomToTop).toEqual([144, 156]);
  expect(upright('altitude', 'run', [49, 51]).bottomToTop).toEqual([40, 60]);
});

test('marks are round in the device’s units', async () => {
  expect(labelsOf(along('distance', 12_040))).toEqual(['0', '2', '4', '6', '8', '10', '12']);
  expect(along('time', 3000)).toMatchObject({ unit: 'min', ticks: { 5: { at: 3000, label: '50' } } });
  await speak('en-US');
  expect(along('distance', 42_195)).toMatchObject({ unit: 'mi', ticks: { 1: { at: 8046.72, label: '5' } } });
  expect(along('distance', 1500, 'swim').unit).toBe('yd');
  expect(labelsOf(upright('altitude', 'run', [10, 85]))).toEqual(['0', '100', '200', '300']);
});
