import { createDateFormat } from './formatDates';
import { createMeasureFormat } from './formatMeasures';

/**
 * Turns SI values and instants into what the user reads and hears.
 * @param {import('./conventions').Conventions} conventions
 */
export function createFormat(conventions, t) {
  return { conventions, ...createMeasureFormat(conventions, t), ...createDateFormat(conventions, t) };
}
