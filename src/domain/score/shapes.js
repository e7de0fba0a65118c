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

export const OUTING_LENGTHS_MIN = [30, 45, 60, 75, 90, 105, 120, 150, 180, 210, 240];
export const DEFAULT_OUTING_MIN = 60;

export const MINUTES_IN_DAY = 24 * 60;
export const WAKING_STEP_MIN = 30;
/** @type {WakingHours} */
export const DEFAULT_WAKING_HOURS = { fromMin: 6 * 60, toMin: 22 * 60 };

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
 * @property {boolean} isWholeDay Whether it holds every hour of its day
 * @property {Caution[]} cautions Those of any of its hours
 * @property {Caution[]} partialCautions Those that some of its hours are free of
 *
 * @typedef {object} DayOutlook
 * @property {HourScore[]} hours Without gaps: an hour that the forecast lacks has no score
 * @property {TimeWindow | null} best
 * @property {{start: number, end: number}[]} storms Each run of hours with thunder
 *
 * @typedef {object} Outlook
 * @property {DayOutlook} today From the current hour to midnight
 * @property {DayOutlook} tomorrow
 * @property {TimeWindow | null} best The day line's window: today's, or tomorrow's if no hour is left today
 *
 * @typedef {{fromMin: number, toMin: number}} WakingHours On the wall clock, in minutes after midnight
 *
 * @typedef {object} Outing A time to be out.
 * @property {number} start
 * @property {number} end
 * @property {boolean} tomorrow
 * @property {number} score That of its worst hour
 * @property {number} rank The score, less what darkness and frost cost. It is never shown
 * @property {Caution[]} cautions Those of any of its hours
 * @property {number} feelsC Its coldest hour's in cold weather, else its warmest hour's
 * @property {number} rainChance Its wettest hour's
 * @property {number | null} headingDeg Which way to set out for a tailwind home; null if it makes no difference
 *
 * @typedef {object} DayAdvice
 * @property {Outing | null} outing
 * @property {'tooLong' | 'tooLate' | 'thunder' | 'noForecast' | null} obstacle Why there is no outing
 *
 * @typedef {object} OutingAdvice
 * @property {DayAdvice} today
 * @property {DayAdvice} tomorrow
 * @property {Outing | null} outing Today's, or tomorrow's if none is left
 * @property {boolean} tomorrowIsBetter
 * @property {boolean} nowIsBest The current hour ranks above all that follow today, but is too short for the outing
 *
 * @typedef {object} SunEvent
 * @property {'sunrise' | 'sunset'} name
 * @property {number} at
 * @property {'before' | 'during' | 'after'} when Where it falls, seen from the outing
 */
