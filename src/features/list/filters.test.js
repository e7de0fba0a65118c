import { METRES_IN } from '@/domain/measures';
import { createFilter, NO_FILTERS, readRange } from './filters';

const ENTRIES = [
  { id: 'ten', sport: 'run', distanceM: 10_004, favourite: true },
  { id: 'five', sport: 'run', distanceM: 4996, favourite: false },
  { id: 'ride', sport: 'cycle', distanceM: 10_006, favourite: true },
  { id: 'gym', sport: 'other', distanceM: null, favourite: false },
];
const km = (minKm, maxKm) => ({ distanceFilter: { minKm, maxKm } });

test.each([
  [{}, ['ten', 'five', 'ride', 'gym']],
  [{ sportFilter: 'run' }, ['ten', 'five']],
  [{ favouritesOnly: true }, ['ten', 'ride']],
  [km(5, 10), ['ten', 'five']],
  [km(null, 5), ['five']],
  [{ ...km(6, null), sportFilter: 'run', favouritesOnly: true }, ['ten']],
])('the filters %j leave %j', (filters, ids) => {
  expect(
    ENTRIES.filter(createFilter({ ...NO_FILTERS, ...filters }, METRES_IN.km)).map(({ id }) => id),
  ).toEqual(ids);
});

test.each([
  ['0,8', '0.8', 'km', { range: { minKm: 0.8, maxKm: 0.8 } }],
  [' ', '21,1', 'km', { range: { minKm: null, maxKm: 21.1 } }],
  ['10', '', 'mi', { range: { minKm: 16.09344, maxKm: null } }],
  ['10', '5', 'km', { problems: { to: 'reversed' } }],
  ['-1', '1,200', 'km', { problems: { from: 'notANumber', to: 'ambiguous' } }],
])('from %j to %j in %s is %j', (from, to, distanceUnit, read) => {
  expect(readRange({ from, to }, { distanceUnit, decimalMark: '.' })).toEqual(read);
});
