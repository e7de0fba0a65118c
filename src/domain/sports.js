/**
 * @typedef {keyof typeof SPORT_TRAITS} Sport
 *
 * @typedef {object} SportTraits Speeds are in metres a second.
 * @property {{burst: number, lasting: number}} speedLimits A little over what the best can do: in a burst,
 *   and for longer. Anything faster is a GPS fault
 * @property {number} standingSpeed Charts leave out anything slower
 * @property {boolean} coversDistance Its page has a pace or speed, even if only a dash
 * @property {boolean} showsPace Time per distance, not speed
 * @property {boolean} inPool Measured in metres or yards, with a split and a pace for each `POOL_SPLIT` of them
 * @property {boolean} onFoot Its cadence counts steps
 * @property {'always' | 'outdoors' | 'never'} altitude When it means anything. In water and on a treadmill an
 *   altimeter measures only air pressure, but a virtual ride has real hills
 * @property {'timed' | 'named' | null} splitCauses Whether hills and wind explain a split in seconds, by name
 *   only, or not at all
 * @property {number} hotFromC The feels-like temperature from which its page notes the heat
 * @property {boolean} hasRecords
 * @property {{usualSpeed: number, workM: number | null} | null} plan Null if it has no plans. `usualSpeed` draws
 *   a block that names no speed. A first work block is `workM` long, or timed if that is null
 * @property {'Running' | 'Biking' | 'Other'} tcxName
 * @property {Record<string, {name: string, unit: string}>} metricWords Catalogue keys that replace a metric's own
 */

/** @type {SportTraits} */
const DEFAULTS = {
  speedLimits: { burst: 100, lasting: 100 },
  standingSpeed: 0,
  coversDistance: true,
  showsPace: false,
  inPool: false,
  onFoot: false,
  altitude: 'outdoors',
  splitCauses: null,
  hotFromC: 25,
  hasRecords: false,
  plan: null,
  tcxName: 'Other',
  metricWords: {},
};

/** In the order that the app lists them. Storage holds a sport's name, never its position. */
const SPORT_TRAITS = {
  run: {
    ...DEFAULTS,
    speedLimits: { burst: 12.5, lasting: 8 },
    standingSpeed: 0.5,
    showsPace: true,
    onFoot: true,
    splitCauses: 'timed',
    hasRecords: true,
    plan: { usualSpeed: 3, workM: 400 },
    tcxName: 'Running',
  },
  cycle: {
    ...DEFAULTS,
    speedLimits: { burst: 40, lasting: 30 },
    altitude: 'always',
    splitCauses: 'named',
    hotFromC: 29,
    hasRecords: true,
    plan: { usualSpeed: 7, workM: null },
    tcxName: 'Biking',
  },
  walk: {
    ...DEFAULTS,
    speedLimits: { burst: 10, lasting: 6 },
    standingSpeed: 0.3,
    showsPace: true,
    onFoot: true,
    splitCauses: 'named',
    plan: { usualSpeed: 1.5, workM: null },
  },
  swim: {
    ...DEFAULTS,
    speedLimits: { burst: 6, lasting: 3 },
    standingSpeed: 0.15,
    showsPace: true,
    inPool: true,
    altitude: 'never',
    hotFromC: Infinity,
    metricWords: { cadence: { name: 'strokeRate', unit: 'strokes' } },
  },
  other: { ...DEFAULTS, coversDistance: false },
};

/** In metres or yards. */
export const POOL_SPLIT = 100;

export const SPORTS = Object.keys(SPORT_TRAITS);

/** @returns {SportTraits} Those of `other` when there is no sport */
export const getSportTraits = (sport) => SPORT_TRAITS[sport] ?? SPORT_TRAITS.other;

export const RECORD_SPORTS = SPORTS.filter((sport) => SPORT_TRAITS[sport].hasRecords);

/** Those on foot come first. */
export const PLAN_SPORTS = [true, false].flatMap((onFoot) =>
  SPORTS.filter((sport) => SPORT_TRAITS[sport].plan && SPORT_TRAITS[sport].onFoot === onFoot),
);
