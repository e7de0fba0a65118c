import { getAppName } from './appNames';

test.each([
  ['com.strava', 'Strava'],
  ['com.sec.android.app.shealth', 'Samsung Health'],
  ['com.fitbit.FitbitMobile', 'Fitbit'],
  ['de.komoot.android', 'Komoot'],
  ['uk.co.trail_notes.app', 'Trail notes'],
  ['com.android.app', 'Android'],
  ['My watch', 'My watch'],
  ['', ''],
])('%j shows as %j', (packageName, name) => {
  expect(getAppName(packageName)).toBe(name);
});
