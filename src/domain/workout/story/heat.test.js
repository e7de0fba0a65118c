import { weatherHours } from '@test/recordings';
import { findHeatNote } from './heat';

const lasting = (minutes, sport = 'run') => ({ sport, end: Date.UTC(2026, 4, 10, 7, minutes) });

test('a hot day gets one note, which knows that its figure is what it felt like', () => {
  expect(findHeatNote(lasting(50), weatherHours({ tempC: 30, feelsC: 33 }))).toEqual({
    peakC: 33,
    isFelt: true,
    isLater: false,
  });
});

test('a mild day, a ride at 27° and unknown weather get none', () => {
  expect(findHeatNote(lasting(50), weatherHours({ feelsC: 24 }))).toBeNull();
  expect(findHeatNote(lasting(50, 'cycle'), weatherHours({ feelsC: 27 }))).toBeNull();
  expect(findHeatNote(lasting(50), null)).toBeNull();
});

test('heat that builds counts once the workout is well into that hour', () => {
  const hours = weatherHours({ feelsC: 22 }, { feelsC: null, tempC: 27 });
  expect(findHeatNote(lasting(65), hours)).toBeNull();
  expect(findHeatNote(lasting(110), hours)).toEqual({ peakC: 27, isFelt: false, isLater: true });
});
