/**
 * What a reader finds for one workout, before it becomes a recording. Instants are epoch milliseconds,
 * and a number that the file leaves out is NaN or absent.
 *
 * @typedef {{time: Float64Array} & Record<string, Float64Array>} Points Columns of one length, in a recording's
 *   units: `lat`, `lon`, `distance` and metrics. `cadence` and `cyclePower` hold any sport's cadence and power
 *
 * @typedef {object} Activity
 * @property {import('@/domain/sports').Sport | null} sport
 * @property {boolean} indoor
 * @property {string} sourceName The device or app, if the file names one
 * @property {boolean} fromWatch
 * @property {number | null} utcOffsetMin
 * @property {Points[]} points Where two tables hold the same column, the later one wins
 * @property {{start: number, end?: number, activeSeconds: number, distanceM: number, rest: boolean,
 *   step?: import('@/domain/plan/shapes').LapStep}[]} laps
 * @property {[start: number, end: number][]} [pauses]
 * @property {number[]} [breaks]
 * @property {number} [start]
 * @property {number} [end]
 * @property {number} [activeSeconds]
 * @property {number} [distanceM]
 * @property {number} [avgHr]
 * @property {string} [title] This and the four below are a recording's Remarks
 * @property {boolean} [endsEarly]
 * @property {boolean} [isAssisted]
 * @property {boolean} [isUndated]
 * @property {number} [poolLengthM]
 */

export const createEmptyColumn = (length) => new Float64Array(length).fill(NaN);

/** Minutes east of UTC, or null if no zone on earth lies there. */
export const parseZone = (minutes) => (Math.abs(minutes) <= 14 * 60 ? minutes : null);
