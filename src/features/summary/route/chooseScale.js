import { METRES_IN } from '@/domain/measures';

const LONGEST_PX = 72;
const SHORT_STEPS = [10, 20, 50, 100, 200, 500];
const LONG_STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];
const inUnit = (unit, counts) => counts.map((count) => ({ unit, metres: count * METRES_IN[unit] }));
const STEPS = {
  km: [...inUnit('m', SHORT_STEPS), ...inUnit('km', LONG_STEPS)],
  mi: [...inUnit('ft', SHORT_STEPS), ...inUnit('mi', [0.25, 0.5, ...LONG_STEPS])],
};

/**
 * The longest round distance that fits a scale bar.
 * @param {'km' | 'mi'} distanceUnit
 * @returns {{metres: number, unit: string, widthPx: number}}
 */
export function chooseScale(metresPerPx, distanceUnit) {
  const steps = STEPS[distanceUnit];
  const step = steps.filter(({ metres }) => metres / metresPerPx <= LONGEST_PX).at(-1) ?? steps[0];
  return { ...step, widthPx: step.metres / metresPerPx };
}
