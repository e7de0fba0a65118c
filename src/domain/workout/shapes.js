/**
 * Instants are epoch milliseconds. Inside a workout, times are seconds since its start, pauses included.
 *
 * @typedef {import('../sports').Sport} Sport
 * @typedef {import('../metrics').Metric} Metric
 *
 * @typedef {object} Series Two columns of one length. Series may share one `t`, so never mutate them.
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
 * @property {import('../plan/shapes').LapStep} [step] What the plan asked, in a run that the watch guided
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
 * @property {[startS: number, endS: number][]} [untimed] Where faulty times were replaced by a guess
 *
 * @typedef {object} Remarks What only some sources say.
 * @property {string} [title]
 * @property {boolean} [endsEarly] The file was never closed, and stops before the workout did
 * @property {boolean} [isAssisted] An e-bike, which sets no records
 * @property {boolean} [isUndated] Its clock counted from power-on, so only the user knows the day
 * @property {number} [poolLengthM]
 *
 * @typedef {WorkoutHeader & Samples & Remarks & {route: Route | null}} Recording What every source yields.
 *
 * @typedef {object} Analysed What the analysis adds to a header, or always fills in.
 * @property {Sport} sport
 * @property {number} activeSeconds
 * @property {number | null} elevationGainM
 * @property {boolean} hasRoute
 *
 * @typedef {WorkoutHeader & Analysed} Summary What the logbook keeps. Its end and totals have been checked
 *   against the samples.
 *
 * @typedef {object} Track Progress along a workout, without pauses or GPS faults. Both columns start at 0,
 *   never fall, and end at the summary's totals.
 * @property {ArrayLike<number>} activeS
 * @property {ArrayLike<number>} distanceM
 *
 * @typedef {object} Progress Distance by elapsed time, pauses included. It starts at 0 and never falls.
 * @property {ArrayLike<number>} t
 * @property {Float64Array} distanceM
 * @property {boolean} [isCounted] The device's own count, not a GPS path
 *
 * @typedef {Progress & {lat: Float64Array, lon: Float64Array}} Path The fixes that are no GPS faults.
 *   `lon` runs on past ±180°, so that the line stays whole.
 *
 * @typedef {Series & {metric: Metric, activeS: Float64Array, runs: Runs}} TimedSeries With each sample's active time.
 *
 * @typedef {object} Runs Samples in a row that each stand for the same active seconds. Series with the same times share them.
 * @property {Int32Array} starts Each run's first row, and then the number of rows
 * @property {Float64Array} heldS
 * @property {Float64Array} activeS
 *
 * @typedef {{activeS: Float64Array, heightM: Float64Array, gainM: number}} Relief
 *
 * @typedef {object} Analysis
 * @property {Summary} summary
 * @property {Track | null} track
 * @property {import('./analysis/3-pauses/clock').Clock} clock
 * @property {Path | null} path
 * @property {Partial<Record<Metric, TimedSeries>>} series In time order
 * @property {Relief | null} relief
 * @property {[fromM: number, toM: number][]} vehicles Stretches of the track that were driven
 * @property {[atM: number, seconds: number][]} rests Active time at the wall of a pool
 * @property {[fromM: number, toM: number][]} untimed Stretches of the track whose times are guessed
 * @property {boolean} isAssisted
 * @property {Lap[]} laps
 *
 * @typedef {object} WorkoutDetail What a summary page is drawn from: small, free of units, and safe as JSON.
 * @property {Sport} sport
 * @property {number} movingStart The instant at which active time begins
 * @property {number} activeSeconds
 * @property {number | null} distanceM
 * @property {import('./geo').Place | null} place Where the route starts
 * @property {object | null} profile Packed; null without a track
 * @property {unknown[][]} laps Each a packed MeasuredLap
 * @property {import('./detail/stops').Stop[]} stops
 * @property {import('./detail/spans').Span[]} vehicles Metres
 * @property {import('./detail/spans').Span[]} rests Active seconds
 * @property {import('./detail/halves').Half[] | null} halves
 * @property {object | null} route Packed
 * @property {Partial<Record<Metric, {average: number, values: (number | null)[]}>>} overviews
 *
 * @typedef {{fromM: number, toM: number}} Selection The part of a workout that is highlighted on the map and charts.
 */

export {};
