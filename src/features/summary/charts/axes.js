import { METRES_IN } from '@/domain/measures';
import { METRIC_TRAITS } from '@/domain/metrics';
import { getSportTraits } from '@/domain/sports';
import { findRobustPaceRange, findRobustRange } from '@/domain/workout/charts/chartLines';

const ROUND_NUMBERS = [0.01, 0.1, 1, 10, 100, 1000, 10_000].flatMap((ten) => [ten, 2 * ten, 5 * ten]);
const ROUND_SECONDS = [5, 10, 15, 20, 30, 60, 120, 180, 300, 600, 900, 1800, 3600, 7200, 21_600, 86_400];
/** A scale spans at least this share of its values, so that an even run does not look wild. */
const LEAST_SPAN = 0.08;
/** The line may pass the outer ticks by this share of a step, which spares a step that would be nearly empty. */
const OVERHANG = 0.3;

const multiples = (step, first, last) =>
  Array.from({ length: last - first + 1 }, (_, k) => (first + k) * step);
const scaled = (factor) => ({ toShown: (value) => value * factor, isPace: false });

export const isPaceChart = (metric, sport) =>
  METRIC_TRAITS[metric].kind === 'tempo' && getSportTraits(sport).showsPace;

/** The SI values that a chart's scale must show. */
export const getChartRange = (values, metric, sport) =>
  (isPaceChart(metric, sport) ? findRobustPaceRange : findRobustRange)(values);

/** From a metric's SI value to the number that the user reads. */
function getConversion(metric, sport, format) {
  if (isPaceChart(metric, sport)) {
    const perM = format.getSplitM(sport);
    return { toShown: (speedMs) => perM / speedMs, isPace: true };
  }
  const { kind } = METRIC_TRAITS[metric];
  if (kind === 'tempo') return scaled(3600 / format.unitM);
  return scaled(format.getMetricScale(metric).factor);
}

/**
 * The upright axis, with round ticks. Faster pace is up.
 * @param {[number, number]} range The SI values that it must show
 * @returns {{toShown: (si: number) => number, bottomToTop: number[], ticks: {at: number, label: string}[]}}
 */
export function buildValueAxis({ metric, sport, format, range, mostSteps }) {
  const { toShown, isPace } = getConversion(metric, sport, format);
  const [least, most] = range.map(toShown).sort((a, b) => a - b);
  const fixedSpan = METRIC_TRAITS[metric].leastSpan;
  const leastSpan = fixedSpan ? toShown(fixedSpan) : most * LEAST_SPAN || 1;
  const margin = Math.max(0, leastSpan - (most - least)) / 2;
  const [low, high] = [least >= 0 ? Math.max(0, least - margin) : least - margin, most + margin];
  const outerTicks = (size) => [Math.floor(low / size + OVERHANG), Math.ceil(high / size - OVERHANG)];
  const fits = (size) => outerTicks(size)[1] - outerTicks(size)[0] <= mostSteps;
  const step = (isPace ? ROUND_SECONDS : ROUND_NUMBERS).find(fits) ?? high;
  const values = multiples(step, ...outerTicks(step)).filter((at) => at > 0 || !isPace);
  const ends = [Math.min(low, values[0]), Math.max(high, values[values.length - 1])];
  const labelOf = (at) => (isPace ? format.duration(at).value : format.number(at, countDecimals(step)));
  return {
    toShown,
    bottomToTop: isPace ? ends.reverse() : ends,
    ticks: values.map((at) => ({ at, label: labelOf(at) })),
  };
}

const countDecimals = (step) => Math.max(0, Math.ceil(-Math.log10(step) - 1e-9));

/** Round marks along a line's distance or time, and their unit. */
export function buildAlongAxis({ axis, length }, { sport, format, mostSteps }) {
  const distanceUnit = format.getDistanceUnit(sport);
  const timeUnit = length > 3 * 3600 ? 'h' : 'min';
  const [unit, size] =
    axis === 'distance' ? [distanceUnit, METRES_IN[distanceUnit]] : [timeUnit, timeUnit === 'h' ? 3600 : 60];
  const count = length / size;
  const step = ROUND_NUMBERS.find((round) => Math.floor(count / round) <= mostSteps) ?? count;
  const ticks = multiples(step, 0, Math.floor(count / step + 1e-9));
  return {
    unit: format.amount(0, unit).unit,
    ticks: ticks.map((at) => ({ at: at * size, label: format.shortNumber(at) })),
  };
}
