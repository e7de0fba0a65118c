import { METRES_IN } from '../measures';
import { METRIC_TRAITS, METRICS } from '../metrics';
import { getSportTraits } from '../sports';
import { analyse } from '../workout/analysis/analyse';
import { inTimeOrder } from '../workout/analysis/timeOrder';
import { buildExportLaps } from './exportLaps';
import { buildTrackpoints } from './trackpoints';

const HEAD = `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" \
xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2" xmlns:log="urn:running-log-watch:tcx:1">`;

const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
/** XML cannot hold control characters or half a surrogate pair, even escaped. */
const NOT_XML = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const escaped = (text) => text.replace(NOT_XML, '').replace(/[&<>]/g, (sign) => ESCAPES[sign]);

/** An element, or nothing if it would be empty. */
const wrap = (name, content) => (content === '' ? '' : `<${name}>${content}</${name}>`);

/** A number to the nearest `1 / per`, or nothing if it is unknown. */
const figure = (name, value, per = 1) =>
  Number.isFinite(value) ? `<${name}>${Math.round(value * per) / per}</${name}>` : '';

function position(lat, lon) {
  if (!Number.isFinite(lat)) return '';
  // The schema has no longitude of 180.
  const east = Math.min(lon, 179.9999999);
  return wrap('Position', figure('LatitudeDegrees', lat, 1e7) + figure('LongitudeDegrees', east, 1e7));
}

function trackpointWriter(points, sport, timeAt) {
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
      figure('ns3:Speed', speed?.[i], 1000) +
      figure('ns3:RunCadence', steps?.[i] / 2) +
      figure('ns3:Watts', power?.[i]);
    let own = '';
    for (const { name, values, stepsPerUnit } of ownElements) own += figure(name, values[i], stepsPerUnit);
    // Joining makes one flat string, where adding would keep every piece in memory.
    return [
      '<Trackpoint>',
      wrap('Time', timeAt(t[i])),
      position(lat?.[i], lon?.[i]),
      figure('AltitudeMeters', altitude?.[i], 100),
      figure('DistanceMeters', distance?.[i], 100),
      wrap('HeartRateBpm', figure('Value', hr?.[i])),
      figure('Cadence', Math.min(turns?.[i], 254)),
      wrap('Extensions', wrap('ns3:TPX', garmin) + own),
      '</Trackpoint>',
    ].join('');
  };
}

const lapHead = (lap, timeAt) =>
  `<Lap StartTime="${timeAt(lap.startS)}">` +
  figure('TotalTimeSeconds', lap.seconds, 1000) +
  figure('DistanceMeters', lap.distanceM, 1000) +
  wrap('Calories', 0) +
  wrap('AverageHeartRateBpm', figure('Value', lap.avgHr)) +
  wrap('Intensity', lap.rest ? 'Resting' : 'Active') +
  wrap('TriggerMethod', lap.trigger);

/** What TCX has no place for. Other services pass over it, and this app reads it back. */
const ownExtension = ({ sport, indoor, utcOffsetMin, avgHr, sourceName }) =>
  wrap(
    'log:Workout',
    wrap('log:Sport', sport) +
      wrap('log:Indoor', Boolean(indoor)) +
      figure('log:UtcOffsetMinutes', utcOffsetMin) +
      figure('log:AverageBpm', avgHr, 100) +
      wrap('log:Source', escaped(sourceName ?? '')),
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
  const points = buildTrackpoints(analysis, inTimeOrder(recording).series.distance?.t ?? []);
  const trackpoint = trackpointWriter(points, summary.sport, timeAt);
  const laps = buildExportLaps(analysis, points, unitM);

  const lines = [HEAD, `<Activities><Activity Sport="${getSportTraits(summary.sport).tcxName}">`];
  lines.push(wrap('Id', timeAt(0)));
  let [row, pause] = [0, 0];
  laps.forEach((lap, index) => {
    lines.push(lapHead(lap, timeAt));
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
    wrap('Extensions', ownExtension(summary)),
    '</Activity></Activities></TrainingCenterDatabase>',
    '',
  );
  return lines.join('\n');
}
