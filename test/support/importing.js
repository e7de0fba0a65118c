import { strToU8, zipSync } from 'fflate';
import { newPhone } from './logbook';
import { asPicked, NO_SCREEN } from './pickedFiles';
import { runOn } from './scriptedHealth';
import { gpxOf } from './xmlFiles';
import { runImport } from '@/state/files/import/runImport';

export const shortRun = (daysAgo, fields) =>
  runOn(daysAgo, { legs: [{ distanceM: 600 }], stepS: 10, ...fields });
export const gpxBytes = (daysAgo, fields) => strToU8(gpxOf(shortRun(daysAgo, fields)));
export const zipOf = (count, fileAt) =>
  zipSync(Object.fromEntries(Array.from({ length: count }, (_, n) => fileAt(n + 1))));
export const runsZip = (count) => zipOf(count, (day) => [`${day}.gpx`, gpxBytes(day)]);
export const open = (app, bytes, screen) =>
  runImport(app.services, [asPicked({ bytes })], { ...NO_SCREEN, ...screen });
export const emptyPhone = () => ({ ...newPhone(), watch: { kind: 'none' } });
