import { METRES_IN } from '../measures';
import { METRIC_TRAITS, METRICS } from '../metrics';
import { getSportTraits } from '../sports';
import { analyse } from '../workout/analysis/analyse';
import { roundAltitude, writeElement, writeNumber, writeText } from './elements';
import { buildExportLaps } from './exportLaps';
import { OWN_NAMESPACE, writeOwnExtension } from './ownExtension';
import { buildTrackpoints } from './trackpoints';

const HEAD = `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" \
xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2" xmlns:log="${OWN_NAMESPACE}">
`;

/** Trackpoints between two chances to give way to the screen. */
const POINTS_A_PIECE = 100;

function writePosition(lat, lon) {
  if (!Number.isFinite(lat)) return '';
  // The schema has no longitude of 180.
  const east = Math.min(lon, 179.9999999);
  return writeElement(
    'Position',
    writeNumber('LatitudeDegrees', lat, 1e7) + writeNumber('LongitudeDegrees', east, 1e7),
  );
}

function createTrackpointWriter(points, sport, timeAt) {
  const { t, lat, lon, altitude, distance, hr, speed } = points;
  const { onFoot } = getSportTraits(sport);
  const steps = onFoot ? points.cadence : undefined;
  const turns = onFoot ? undefined : (points.cycleCadence ?? points.cadence);
  const power = points.runPower ?? points.cyclePower;
  const ownElements = METRICS.filter((metric) => points[metric] && METRIC_TRAITS[metric].tcxExtension).map(
    (metric) => {
      const { tag, stepsPerUnit } = METRIC_TRAITS[metric].tcxExtension;
      return { name: `log:${tag}`, values: points[metric], stepsPerUnit };
    },
  );

  return (i) => {
    const garmin =
      writeNumber('ns3:Speed', speed?.[i], 1000) +
      writeNumber('ns3:RunCadence', steps?.[i] / 2) +
      writeNumber('ns3:Watts', power?.[i]);
    let own = '';
    for (const { name, values, stepsPerUnit } of ownElements)
      own += writeNumber(name, values[i], stepsPerUnit);
    // Joining makes one flat string, where adding would keep every piece in memory.
    return [
      '<Trackpoint>',
      writeElement('Time', timeAt(t[i])),
      writePosition(lat?.[i], lon?.[i]),
      writeElement('AltitudeMeters', Number.isFinite(altitude?.[i]) ? roundAltitude(altitude[i]) : ''),
      writeNumber('DistanceMeters', distance?.[i], 100),
      writeElement('HeartRateBpm', writeNumber('Value', hr?.[i])),
      writeNumber('Cadence', Math.min(turns?.[i], 254)),
      writeElement('Extensions', writeElement('ns3:TPX', garmin) + own),
      '</Trackpoint>',
    ].join('');
  };
}

const writeLapHead = (lap, timeAt) =>
  `<Lap StartTime="${timeAt(lap.startS)}">` +
  writeNumber('TotalTimeSeconds', lap.seconds, 1000) +
  writeNumber('DistanceMeters', lap.distanceM, 1000) +
  writeElement('Calories', 0) +
  writeElement('AverageHeartRateBpm', writeNumber('Value', lap.avgHr)) +
  writeElement('Intensity', lap.rest ? 'Resting' : 'Active') +
  writeElement('TriggerMethod', lap.trigger);

function* writeLaps(laps, points, { summary, clock }, timeAt) {
  const trackpoint = createTrackpointWriter(points, summary.sport, timeAt);
  let [row, pause] = [0, 0];
  for (const [index, lap] of laps.entries()) {
    const firstRow = row;
    let text = writeLapHead(lap, timeAt);
    for (; points.t[row] < (laps[index + 1]?.startS ?? Infinity); row++) {
      const pausesBefore = pause;
      while (points.t[row] > clock.pauses[pause]?.[0]) pause++;
      if (row === firstRow) text += '\n<Track>';
      else if (pause > pausesBefore) text += '\n</Track><Track>';
      text += `\n${trackpoint(row)}`;
      if (row % POINTS_A_PIECE > 0) continue;
      yield text;
      text = '';
    }
    yield `${text}\n${row > firstRow ? '</Track>' : ''}</Lap>\n`;
  }
}

/**
 * A workout as a TCX document, with the title, totals, pauses and route that its page shows. It comes in pieces,
 * some of them undefined, so that the caller can give way to the screen between them.
 * @param {import('../workout/shapes').Recording} recording
 * @param {{unitM?: number}} [options] The length of a lap, for a workout that has none of its own
 */
export function* writeTcxPieces(recording, { unitM = METRES_IN.km } = {}) {
  yield HEAD;
  const analysis = analyse(recording);
  const { sport, start } = analysis.summary;
  const timeAt = (seconds) => new Date(start + Math.round(seconds * 1000)).toISOString();
  yield `<Activities><Activity Sport="${getSportTraits(sport).tcxName}">\n${writeElement('Id', timeAt(0))}\n`;

  const points = yield* buildTrackpoints(analysis);
  yield;
  yield* writeLaps(buildExportLaps(analysis, points, unitM), points, analysis, timeAt);
  yield writeText('Notes', recording.title);
  yield* writeOwnExtension(recording, analysis, points);
  yield '\n</Activity></Activities></TrainingCenterDatabase>\n';
}

export const writeTcx = (recording, options) => [...writeTcxPieces(recording, options)].join('');
