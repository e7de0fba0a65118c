import { roundTo } from '../measures';
import { roundAltitude, writeElement, writeNumber, writeText } from './elements';

export const OWN_NAMESPACE = 'urn:running-log-watch:tcx:1';

const writeFlag = (name, isSet) => (isSet ? writeElement(name, true) : '');

const writePause = ([fromS, toS]) =>
  writeElement(
    'log:Pause',
    writeNumber('log:FromSeconds', fromS, 1000) + writeNumber('log:ToSeconds', toS, 1000),
  );

/** Samples between two chances to give way to the screen. */
const SAMPLES_A_PIECE = 1000;

const countKnown = (values) => values.reduce((count, value) => count + Number.isFinite(value), 0);

/**
 * Climb is worked out from every sample, but those inside a pause or of one instant have no trackpoints of their own.
 * Then the whole series goes along, as seconds and metres in turn.
 */
function* writeAltitudes(altitude, written) {
  if (!altitude || countKnown(altitude.v) === countKnown(written)) return;
  let text = '<log:Altitudes>';
  for (let i = 0; i < altitude.t.length; i++) {
    if (Number.isFinite(altitude.v[i]))
      text += `${roundTo(altitude.t[i], 1000)} ${roundAltitude(altitude.v[i])} `;
    if (i % SAMPLES_A_PIECE > 0) continue;
    yield text;
    text = '';
  }
  yield `${text}</log:Altitudes>`;
}

/**
 * What TCX has no place for. Other services pass over it, and this app reads it back.
 * @param {import('../workout/shapes').Recording} recording
 * @param {import('../workout/shapes').Analysis} analysis
 * @param {Record<string, ArrayLike<number>>} points The trackpoints' columns
 */
export function* writeOwnExtension(
  { isAssisted, endsEarly, poolLengthM },
  { summary, clock, laps, series },
  points,
) {
  const elements = [
    writeElement('log:Sport', summary.sport),
    writeFlag('log:Indoor', summary.indoor),
    writeFlag('log:Assisted', isAssisted),
    writeFlag('log:EndsEarly', endsEarly),
    writeNumber('log:PoolLengthMeters', poolLengthM, 1000),
    writeNumber('log:UtcOffsetMinutes', summary.utcOffsetMin),
    writeNumber('log:AverageBpm', summary.avgHr, 100),
    writeText('log:Source', summary.sourceName),
    writeFlag('log:FromWatch', summary.fromWatch),
    writeFlag('log:LapsAreAdded', laps.length === 0),
    writeNumber('log:ElapsedSeconds', (summary.end - summary.start) / 1000, 1000),
    ...clock.pauses.map(writePause),
  ];
  yield `<Extensions><log:Workout>${elements.join('')}`;
  yield* writeAltitudes(series.altitude, points.altitude);
  yield '</log:Workout></Extensions>';
}
