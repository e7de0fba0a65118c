import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

const { Enum, Uint8, Uint16, Uint32, Sint32, Byte, String: Text } = FitBaseType;
const SIZES = { [Enum]: 1, [Uint8]: 1, [Uint16]: 2, [Uint32]: 4, [Sint32]: 4 };

export const FIT_SPORT = {
  generic: 0,
  run: 1,
  cycle: 2,
  transition: 3,
  equipment: 4,
  swim: 5,
  hike: 17,
  eBike: 21,
};
export const FIT_SUB_SPORT = { treadmill: 1, pool: 17, eBike: 28, eMountainBike: 47, virtual: 58 };

const time = (number) => [number, Uint32, (instant) => FitEncoder.toFitTimestamp(new Date(instant))];
const scaled = (number, type, scale) => [number, type, (value) => Math.round(value * scale)];
const degrees = (number) => scaled(number, Sint32, 2 ** 31 / 180);
const text = (number) => [number, Text, FitEncoder.string];
const TOTALS = {
  start: time(2),
  elapsedS: scaled(7, Uint32, 1000),
  timerS: scaled(8, Uint32, 1000),
  distanceM: scaled(9, Uint32, 100),
};

/** Each message's number, and each of its fields as its number, its type and how a value is stored. */
const MESSAGES = {
  fileId: [0, { type: [0, Enum], maker: [1, Uint16], product: [2, Uint16], productName: text(8) }],
  sport: [12, { sport: [0, Enum] }],
  session: [
    18,
    { ...TOTALS, sport: [5, Enum], subSport: [6, Enum], avgHr: [16, Uint8], poolM: scaled(44, Uint16, 100) },
  ],
  lap: [19, { ...TOTALS, intensity: [23, Enum] }],
  record: [
    20,
    {
      lat: degrees(0),
      lon: degrees(1),
      hr: [3, Uint8],
      cadence: [4, Uint8],
      distance: scaled(5, Uint32, 100),
      power: [7, Uint16],
      packed: [8, Byte],
      oscillationMm: scaled(39, Uint16, 10),
      contactMs: scaled(41, Uint16, 10),
      speed: scaled(73, Uint32, 1000),
      altitude: [78, Uint32, (metres) => Math.round((metres + 500) * 5)],
      stepMm: scaled(85, Uint16, 10),
    },
  ],
  event: [21, { event: [0, Enum], type: [1, Enum] }],
  workout: [26, { name: text(8) }],
  activity: [34, { localTime: time(5) }],
  length: [101, { start: time(2), timerS: scaled(4, Uint32, 1000), active: [12, Enum] }],
  hr: [132, { bpm: [6, Uint8], ticks: [9, Uint32], packedTicks: [10, Byte] }],
  developer: [207, { index: [3, Uint8] }],
  developerField: [206, { index: [0, Uint8], number: [1, Uint8], type: [2, Uint8], name: text(3) }],
};

/** @param {[name: keyof typeof MESSAGES, values: object][]} messages Any of them may have a `time` */
export function fitBytes(messages) {
  const encoder = new FitEncoder();
  for (const [name, values] of messages) {
    const [messageNumber, fields] = MESSAGES[name];
    const written = Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([field, given]) => {
        const [number, baseType, store] = field === 'time' ? time(253) : fields[field];
        const value = store ? store(given) : given;
        return { number, baseType, value, size: value.length ?? SIZES[baseType] };
      });
    encoder.writeMessage(messageNumber, written);
  }
  return encoder.close();
}

/** Mends a file's stated length and checksums, after its records have been changed or added to. */
export function resealFit(withoutChecksum) {
  const bytes = new Uint8Array(withoutChecksum.length + 2);
  bytes.set(withoutChecksum);
  const view = new DataView(bytes.buffer);
  view.setUint32(4, withoutChecksum.length - 14, true);
  view.setUint16(12, FitEncoder.calculateCRC(bytes.subarray(0, 12)), true);
  view.setUint16(withoutChecksum.length, FitEncoder.calculateCRC(bytes.subarray(0, -2)), true);
  return bytes;
}

/** A Garmin watch's activity file. */
export const WATCH_ID = ['fileId', { type: 4, maker: 1, product: 2888 }];

export const timerEvent = (instant, isStart) => ['event', { time: instant, event: 0, type: isStart ? 0 : 4 }];

/** A run or ride, from a recording whose series share one column of whole seconds. */
export function fitOf({ start, end, sport, route, series, pauses, activeSeconds, distanceM }) {
  const totals = { time: end, start, elapsedS: (end - start) / 1000, timerS: activeSeconds, distanceM };
  const records = Array.from(route.t, (seconds, row) => {
    const read = (name, scale = 1) => series[name] && series[name].v[row] * scale;
    const sensors = {
      distance: read('distance'),
      altitude: read('altitude'),
      speed: read('speed'),
      hr: read('hr'),
      cadence: series.cadence && Math.round(read('cadence', 0.5)),
      power: series.runPower && Math.round(read('runPower')),
      stepMm: read('stride', 1000),
      contactMs: read('gct'),
      oscillationMm: read('vertOsc', 10),
    };
    const place = { lat: route.lat[row], lon: route.lon[row] };
    return ['record', { time: start + seconds * 1000, ...place, ...sensors }];
  });
  return fitBytes([
    WATCH_ID,
    ...records,
    ...pauses.flat().map((seconds, index) => timerEvent(start + seconds * 1000, index % 2)),
    ['lap', totals],
    ['session', { ...totals, sport: FIT_SPORT[sport] }],
  ]);
}
