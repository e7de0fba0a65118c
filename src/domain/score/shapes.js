/**
 * @typedef {object} WeatherHour One hour of history or forecast. A value that the service lacks is null.
 * @property {string} hour When it starts, in ISO 8601
 * @property {number | null} tempC
 * @property {number | null} feelsC
 * @property {number | null} precipMm
 * @property {number | null} rainChance From 0 to 1
 * @property {number | null} uvIndex
 * @property {number | null} windMs
 * @property {number | null} gustMs
 * @property {number | null} windFromDeg Where the wind comes from, clockwise from north
 * @property {boolean | null} daylight
 * @property {boolean | null} thunder
 */

export const ACTIVITIES = ['run', 'ride', 'walk', 'outdoor'];

/** In the order that equal penalties rank. */
export const PENALTIES = ['heat', 'wind', 'rain', 'sun'];

/** The gravest first. They stand beside a score and never change it. */
export const CAUTIONS = ['thunder', 'frost', 'dark'];

/**
 * @typedef {'run' | 'ride' | 'walk' | 'outdoor'} Activity
 * @typedef {'heat' | 'wind' | 'rain' | 'sun'} Penalty
 * @typedef {'thunder' | 'frost' | 'dark'} Caution
 *
 * @typedef {object} Verdict What one hour's weather is worth for one activity.
 * @property {number | null} score From 1 to 10; null if any penalty is unknown
 * @property {Penalty | 'none' | null} reason The largest penalty; null without a score
 * @property {Record<Penalty, number | null>} penalties
 * @property {Caution[]} cautions
 * @property {Omit<WeatherHour, 'hour' | 'tempC'>} weather The figures behind it, rounded as they were scored
 *
 * @typedef {Verdict & {start: number}} HourScore
 *
 * @typedef {object} TimeWindow Consecutive hours of one score.
 * @property {number} start
 * @property {number} end
 * @property {number} score
 * @property {boolean} tomorrow
 * @property {Caution[]} cautions Those of any of its hours
 * @property {'day' | 'dark' | 'mixed' | null} light Null if the forecast does not say
 *
 * @typedef {object} DayOutlook
 * @property {HourScore[]} hours Without gaps: an hour that the forecast lacks has no score
 * @property {TimeWindow | null} best
 * @property {TimeWindow | null} bestInDaylight
 * @property {TimeWindow | null} bestWithoutThunder
 *
 * @typedef {object} Outlook
 * @property {DayOutlook} today From the current hour to midnight
 * @property {DayOutlook} tomorrow
 * @property {TimeWindow | null} best The day line's window: today's, or tomorrow's if no hour is left today
 * @property {{kind: 'withoutThunder' | 'daylight' | 'tomorrowIsBetter', window: TimeWindow}[]} alternatives
 */
