import { writeElement, writeNumber, writeText } from './elements';

export const OWN_NAMESPACE = 'urn:running-log-watch:tcx:1';

const writeFlag = (name, isSet) => (isSet ? writeElement(name, true) : '');

const writePause = ([fromS, toS]) =>
  writeElement(
    'log:Pause',
    writeNumber('log:FromSeconds', fromS, 1000) + writeNumber('log:ToSeconds', toS, 1000),
  );

/**
 * What TCX has no place for. Other services pass over it, and this app reads it back.
 * @param {import('../workout/shapes').Recording} recording
 * @param {import('../workout/shapes').Analysis} analysis
 */
export function writeOwnExtension({ isAssisted, endsEarly, poolLengthM }, { summary, clock, laps }) {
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
  return writeElement('log:Workout', elements.join(''));
}
