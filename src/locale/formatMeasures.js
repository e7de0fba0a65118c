import { METRES_IN } from '@/domain/measures';
import { METRIC_TRAITS } from '@/domain/metrics';
import { getSportTraits, POOL_SPLIT } from '@/domain/sports';
import { padTwoDigits } from './formatDates';

/**
 * @typedef {object} Figure A measure in the user's units. An unknown one is a dash.
 * @property {string} value 4:58
 * @property {string} unit /km
 * @property {string} text 4:58 /km
 * @property {string} spoken 4 minutes 58 per kilometre
 */

const DASH = '–';
const MINUS = '−';
const NO_BREAK = '\u00a0';
const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];
const LONGEST_IN_SECONDS = 100;

/** 4:58, or 1:02:03. It rounds first, so there is never a 4:60. */
function writeClockTime(seconds) {
  const whole = Math.round(seconds);
  const minutes = Math.floor(whole / 60);
  const lead = whole < 3600 ? minutes : `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
  return `${lead}:${padTwoDigits(whole % 60)}`;
}

export function createMeasureFormat({ distanceUnit, poolUnit, rainUnit, temperatureUnit, decimalMark }, t) {
  const inMiles = distanceUnit === 'mi';
  const unitM = METRES_IN[distanceUnit];
  const heightUnit = inMiles ? 'ft' : 'm';
  const symbols = t('units:symbol', { returnObjects: true });

  function number(value, digits = 0) {
    if (!Number.isFinite(value)) return DASH;
    const text = Math.abs(value).toFixed(digits);
    return (value < 0 && Number(text) > 0 ? MINUS : '') + text.replace('.', decimalMark);
  }

  /** Up to `digits` decimals, without trailing zeros. */
  const shortNumber = (value, digits = 2) =>
    number(value, digits).replace(/[^\d]0+$|([^\d]\d*[1-9])0+$/, '$1');

  /** `spoken` is translated lazily, since most figures are only shown. */
  function figure(known, value, unit, speak) {
    return {
      value: known ? value : DASH,
      unit,
      text: known ? [value, unit].filter(Boolean).join(NO_BREAK) : DASH,
      get spoken() {
        return known ? speak() : t('units:unknown');
      },
    };
  }

  function amount(value, unit, digits = 0, write = number) {
    const known = Number.isFinite(value);
    const text = known ? write(value, digits) : DASH;
    return figure(known, text, symbols[unit], () =>
      t(`units:spoken.${unit}`, { count: Math.abs(Number(value.toFixed(digits))), value: text }),
    );
  }

  const inUnit = (metres, unit, ...style) => amount((metres ?? NaN) / METRES_IN[unit], unit, ...style);

  /** The hours, minutes and seconds that are not zero. */
  function splitDuration(whole) {
    const parts = { h: Math.floor(whole / 3600), min: Math.floor(whole / 60) % 60, s: whole % 60 };
    return Object.entries(parts)
      .filter(([unit, count]) => count > 0 || (unit === 's' && whole === 0))
      .map(([unit, count]) => amount(count, unit));
  }

  const speakDuration = (seconds) =>
    splitDuration(Math.round(seconds))
      .map((part) => part.spoken)
      .join(' ');

  /** 26 s, 2 min 44 s, or with `most` a range such as 10–20 s. */
  function timeSpan(seconds, most = seconds) {
    const wordSpan = (whole, form) =>
      whole < LONGEST_IN_SECONDS
        ? amount(whole, 's')[form]
        : splitDuration(whole)
            .map((part) => part[form])
            .join(NO_BREAK);
    const [from, to] = [Math.round(seconds), Math.round(most)];
    if (from === to) return { text: wordSpan(to, 'text'), spoken: wordSpan(to, 'spoken') };
    const start = (form) => (to < LONGEST_IN_SECONDS ? from : wordSpan(from, form));
    return {
      text: t('units:range', { from: start('text'), to: wordSpan(to, 'text') }),
      spoken: t('units:spokenRange', { from: start('spoken'), to: wordSpan(to, 'spoken') }),
    };
  }

  function timePer(seconds, per) {
    return figure(Number.isFinite(seconds) && seconds > 0, writeClockTime(seconds), symbols[per], () => {
      const whole = Math.round(seconds);
      const time =
        whole > 60 && whole < 3600 && whole % 60 > 0
          ? t('units:minutesAndSeconds', { count: Math.floor(whole / 60), seconds: whole % 60 })
          : speakDuration(whole);
      return t(`units:spokenPace.${per}`, { time });
    });
  }

  const pace = (secondsPerKm) => timePer((secondsPerKm * unitM) / METRES_IN.km, inMiles ? 'perMi' : 'perKm');
  const speedTo = (digits) => (metresPerSecond) =>
    amount(((metresPerSecond ?? NaN) * 3600) / unitM, inMiles ? 'mph' : 'kmh', digits);
  const speed = speedTo(1);
  const height = (metres) => inUnit(metres, heightUnit);

  const poolSplitM = POOL_SPLIT * METRES_IN[poolUnit];
  const getSplitM = (sport) => (getSportTraits(sport).inPool ? poolSplitM : unitM);
  const getDistanceUnit = (sport) => (getSportTraits(sport).inPool ? poolUnit : distanceUnit);

  /** Pace or speed, whichever the sport shows. */
  function tempo(metresPerSecond, sport) {
    const { inPool, showsPace } = getSportTraits(sport);
    if (inPool) return timePer(poolSplitM / metresPerSecond, `per100${poolUnit}`);
    return showsPace ? pace(METRES_IN.km / metresPerSecond) : speed(metresPerSecond);
  }

  /** The unit in which a metric other than tempo is shown, and the factor from its recorded value. */
  function getMetricScale(name) {
    const { unit, imperialUnit } = METRIC_TRAITS[name];
    return inMiles && imperialUnit
      ? { unit: imperialUnit, factor: METRES_IN[unit] / METRES_IN[imperialUnit] }
      : { unit, factor: 1 };
  }

  /** @param {import('@/domain/metrics').Metric} name */
  function metric(name, value, sport) {
    const { kind, digits } = METRIC_TRAITS[name];
    if (kind === 'tempo') return tempo(value, sport);
    const { unit, factor } = getMetricScale(name);
    return amount((value ?? NaN) * factor, getSportTraits(sport).metricWords[name]?.unit ?? unit, digits);
  }

  function temperature(celsius) {
    const degrees = Math.round(temperatureUnit === 'F' ? (celsius ?? NaN) * 1.8 + 32 : (celsius ?? NaN));
    const shown = amount(degrees, temperatureUnit === 'F' ? 'fahrenheit' : 'celsius');
    // The scale is the device's own, so a bare degree sign says enough.
    return Object.assign(shown, Number.isFinite(degrees) && { text: `${shown.value}°` });
  }

  function percent(share) {
    const shown = amount((share ?? NaN) * 100, 'percent');
    return Object.assign(
      shown,
      Number.isFinite(share) && { text: t('units:percent', { value: shown.value }) },
    );
  }

  function compass(degrees) {
    const point = COMPASS[Math.round((((degrees % 360) + 360) % 360) / 45) % 8];
    return { point, text: t(`units:compass.${point}`), spoken: t(`units:spokenCompass.${point}`) };
  }

  return {
    /** A kilometre or a mile, in metres */
    unitM,
    /** The length of a sport's split, in metres */
    getSplitM,
    /** The unit of a sport's distances, a key of `METRES_IN` */
    getDistanceUnit,
    heightUnit,
    getMetricScale,
    number,
    shortNumber,
    /** A value that is already in `unit`, a key of `units:symbol` */
    amount,
    /** 12.04 km; a swim in metres or yards */
    distance: (metres, sport) =>
      getSportTraits(sport).inPool ? inUnit(metres, poolUnit) : inUnit(metres, distanceUnit, 2),
    /** 800 m or 1.5 km: a round distance, in the unit given or else the device's */
    roundDistance: (metres, unit = distanceUnit, digits = 2) => inUnit(metres, unit, digits, shortNumber),
    /** 59:48 */
    duration: (seconds) =>
      figure(Number.isFinite(seconds), writeClockTime(seconds), '', () => speakDuration(seconds)),
    timeSpan,
    pace,
    speed,
    tempo,
    height,
    heartRate: (value) => metric('hr', value),
    metric,
    temperature,
    wind: (metresPerSecond) => amount(metresPerSecond, 'mps', 1),
    /** The same wind in whole km/h or mph */
    windSpeed: speedTo(0),
    rain: (mm) => inUnit((mm ?? NaN) * METRES_IN.mm, rainUnit, rainUnit === 'in' ? 2 : 1),
    /** Takes a share from 0 to 1 */
    percent,
    compass,
  };
}
