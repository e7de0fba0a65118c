import { METRES_IN } from '../measures';
import { METRIC_TRAITS, METRICS } from '../metrics';
import { getSportTraits } from '../sports';
import { analyse } from '../workout/analysis/analyse';
import { sortByTime } from '../workout/analysis/timeOrder';
import { buildExportLaps } from './exportLaps';
import { buildTrackpoints } from './trackpoints';

const HEAD = `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" \
xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2" xmlns:log="urn:running-log-watch:tcx:1">`;

const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
/** XML cannot hold control characters or half a surrogate pair, even escaped. */
const NOT_XML = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const escapeXml = (text) => text.replace(NOT_XML, '').replace(/[&<>]/g, (sign) => ESCAPES[sign]);

/** An element, or nothing if it would be empty. */
const writeElement = (name, content) => (content === '' ? '' : `<${name}>${content}</${name}>`);

/** A number to the nearest `1 / per`, or nothing if it is unknown. */
const writeNumber = (name, value, per = 1) =>
  Number.isFinite(value) ? `<${name}>${Math.round(value * per) / per}</${name}>` : '';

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
      writeNumber('AltitudeMeters', altitude?.[i], 100),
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

/** What TCX has no place for. Other services pass over it, and this app reads it back. */
const writeOwnExtension = ({ sport, indoor, utcOffsetMin, avgHr, sourceName }) =>
  writeElement(
    'log:Workout',
    writeElement('log:Sport', sport) +
      writeElement('log:Indoor', Boolean(indoor)) +
      writeNumber('log:UtcOffsetMinutes', utcOffsetMin) +
      writeNumber('log:AverageBpm', avgHr, 100) +
      writeElement('log:Source', escapeXml(sourceName ?? '')),
  );

/**
 * A workout as a TCX document, with the totals, pauses and route that its page shows.
 * @param {import('../workout/shapes').Recording} recording
 * @param {{unitM?: number}} [options] The length of a lap, for a workout that has none of its own
 */
export function writeTcx(recording, { unitM = METRES_IN.km } = {}) {
  const analysis = analyse(recording);
  const { summary, clock } = analysis;
  const timeAt = (seconds) => new Date(summary.start + Math.round(seconds * 1000)).toISOString();
  const points = buildTrackpoints(analysis, sortByTime(recording).series.distance?.t ?? []);
  const trackpoint = createTrackpointWriter(points, summary.sport, timeAt);
  const laps = buildExportLaps(analysis, points, unitM);

  const lines = [HEAD, `<Activities><Activity Sport="${getSportTraits(summary.sport).tcxName}">`];
  lines.push(writeElement('Id', timeAt(0)));
  let [row, pause] = [0, 0];
  laps.forEach((lap, index) => {
    lines.push(writeLapHead(lap, timeAt));
    const firstRow = row;
    for (; points.t[row] < (laps[index + 1]?.startS ?? Infinity); row++) {
      const pausesBefore = pause;
      while (points.t[row] > clock.pauses[pause]?.[0]) pause++;
      if (row === firstRow) lines.push('<Track>');
      else if (pause > pausesBefore) lines.push('</Track><Track>');
      lines.push(trackpoint(row));
    }
    lines.push(row > firstRow ? '</Track></Lap>' : '</Lap>');
  });
  lines.push(
    writeElement('Extensions', writeOwnExtension(summary)),
    '</Activity></Activities></TrainingCenterDatabase>',
    '',
  );
  return lines.join('\n');
}
