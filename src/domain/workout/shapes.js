/**
 * Instants are epoch milliseconds. Inside a workout, times are seconds since its start, pauses included.
 *
 * @typedef {'run' | 'cycle' | 'walk' | 'swim' | 'other'} Sport
 *
 * @typedef {keyof typeof METRIC_UNITS} Metric
 *
 * @typedef {object} Series Two columns of one length. Series may share one `t`, so nobody changes them.
 * @property {ArrayLike<number>} t
 * @property {ArrayLike<number>} v NaN where the value is unknown
 *
 * @typedef {object} Route Columns of one length, with NaN where there was no fix.
 * @property {ArrayLike<number>} t
 * @property {ArrayLike<number>} lat
 * @property {ArrayLike<number>} lon
 * @property {ArrayLike<number>} [alt] Metres; used where the samples hold no altitude
 *
 * @typedef {object} Lap
 * @property {number} startS
 * @property {number} endS
 * @property {number | null} activeSeconds As the source states it
 * @property {number | null} distanceM As the source states it
 * @property {boolean} [rest] A recovery between efforts
 *
 * @typedef {object} WorkoutHeader What a source lists. Totals are the source's own, and null if it states none.
 * @property {string} id
 * @property {string} sourceId Each opened file is a source of its own
 * @property {string} sourceName
 * @property {Sport | null} sport Null only for a file that names none
 * @property {boolean} indoor
 * @property {boolean} fromWatch
 * @property {number} start
 * @property {number} end
 * @property {number | null} utcOffsetMin The workout's own zone at its start, in minutes east of UTC
 * @property {number | null} activeSeconds
 * @property {number | null} distanceM
 * @property {number | null} avgHr
 *
 * @typedef {object} Samples
 * @property {Partial<Record<Metric | 'distance', Series>>} series `distance` is cumulative metres
 * @property {[startS: number, endS: number][]} pauses Stated pauses; empty if the source states none
 * @property {number[]} breaks When each track segment after the first begins
 * @property {Lap[]} laps
 *
 * @typedef {WorkoutHeader & Samples & {route: Route | null}} Recording What every source yields.
 *
 * @typedef {object} Summary What the analysis makes of a recording, and the logbook keeps.
 * @property {string} id
 * @property {string} sourceId
 * @property {string} sourceName
 * @property {Sport} sport
 * @property {boolean} indoor
 * @property {boolean} fromWatch
 * @property {number} start
 * @property {number} end
 * @property {number | null} utcOffsetMin
 * @property {number} activeSeconds
 * @property {number | null} distanceM
 * @property {number | null} elevationGainM
 * @property {number | null} avgHr
 * @property {boolean} hasRoute
 *
 * @typedef {object} Track Progress along a workout, without pauses or GPS faults. Both columns start at 0,
 *   never fall, and end at the summary's totals.
 * @property {ArrayLike<number>} activeS
 * @property {ArrayLike<number>} distanceM
 */

export const SPORTS = ['run', 'cycle', 'walk', 'swim', 'other'];

/** Each metric, and the unit that it has in a recording. */
export const METRIC_UNITS = {
  speed: 'm/s',
  hr: 'beats a minute',
  cadence: 'steps (or strokes) a minute',
  runPower: 'W',
  stride: 'm',
  gct: 'ms',
  vertOsc: 'cm',
  altitude: 'm',
  cyclePower: 'W',
  cycleCadence: 'turns a minute',
};

/** In the order that charts have until the user changes it. */
export const METRICS = Object.keys(METRIC_UNITS);
