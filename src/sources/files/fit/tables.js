import { createEmptyColumn } from '../activity';

/**
 * @param {Record<string, string | ((row: object) => number)>} columns Each one's field, or how to work it out
 * @returns {import('../activity').Points}
 */
export function buildTable(rows, columns) {
  const table = {};
  for (const [name, source] of Object.entries(columns)) {
    const column = (table[name] = createEmptyColumn(rows.length));
    const isField = typeof source === 'string';
    for (let i = 0; i < rows.length; i++) column[i] = (isField ? rows[i][source] : source(rows[i])) ?? NaN;
  }
  return table;
}

/** Names in capitals are developer fields: those of Stryd's foot pod and of Garmin's running power app. */
const RECORD_COLUMNS = {
  time: 'timestamp',
  lat: 'position_lat',
  lon: 'position_long',
  distance: 'distance',
  hr: 'heart_rate',
  altitude: (record) => record.enhanced_altitude ?? record.altitude,
  speed: (record) => record.enhanced_speed ?? record.speed,
  cadence: (record) => record.cadence + (record.fractional_cadence ?? 0),
  cyclePower: (record) => record.power ?? record.Power ?? record.RP_Power,
  stride: (record) => record.step_length / 1000,
  gct: (record) => record.stance_time ?? record['Ground Time'],
  vertOsc: (record) => record.vertical_oscillation / 10 || record['Vertical Oscillation'],
};

/** Older foot-pod watches pack 12 bits of speed and 12 of distance, which wraps at 256 m, into three bytes. */
function unpackSpeedAndDistance(records, { speed, distance }) {
  let sixteenths = 0;
  records.forEach(({ compressed_speed_distance: packed }, i) => {
    if (packed?.length !== 3 || packed.every((byte) => byte === 0xff)) return;
    sixteenths += (((packed[1] >> 4) | (packed[2] << 4)) - sixteenths) & 0xfff;
    speed[i] = (packed[0] | ((packed[1] & 0xf) << 8)) / 100;
    distance[i] = sixteenths / 16;
  });
}

/** The records between two instants, with the distance counted from the first of those instants. */
export function readRecordPoints(records, from, to) {
  const own = [];
  let distanceBefore = 0;
  for (const record of records) {
    const time = record.timestamp?.getTime?.();
    if (time < from) distanceBefore = record.distance ?? distanceBefore;
    else if (time <= to) own.push(record);
  }
  const points = buildTable(own, RECORD_COLUMNS);
  unpackSpeedAndDistance(own, points);

  // In a multisport file, some devices count on through the legs and others start each at 0.
  const first = points.distance.find((metres) => metres >= 0);
  if (distanceBefore > 0 && first >= distanceBefore) points.distance = points.distance.map((m) => m - first);
  return points;
}

/** A pool has no GPS: the distance grows by one length from each length's start to its end. */
export function readLengthPoints(lengths, poolLengthM) {
  const rows = [];
  let [time, distance] = [0, 0];
  for (const length of lengths) {
    const seconds = length.total_timer_time ?? length.total_elapsed_time;
    if (length.length_type === 'idle' || !(seconds > 0)) continue;
    const swum = { speed: poolLengthM / seconds, cadence: length.avg_swimming_cadence };
    // Starts are whole seconds, so a length can seem to start before the last one ended.
    time = Math.max(time, length.start_time);
    rows.push({ ...swum, time, distance });
    time = Math.max(time, +length.start_time + Math.round(seconds * 1000));
    distance += poolLengthM;
    rows.push({ ...swum, time, distance });
  }
  return buildTable(rows, { time: 'time', distance: 'distance', speed: 'speed', cadence: 'cadence' });
}
