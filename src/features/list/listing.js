import { foldText, hasWords, splitQuery } from '@/domain/log/search';
import { createTotalsScan } from '@/domain/log/totals';
import { SPORTS } from '@/domain/sports';
import { nameWorkout } from '@/locale/words/nameWorkout';
import { createFilter } from './filters';

/**
 * @typedef {import('@/domain/log/totals').Periods & {sportFilter: string, hiddenCount: number}} Listing What List
 *   shows: the entries that pass the filters and the search, by month, with their totals.
 */

/** A workout without a title is found by the name that its row shows. */
function createSearch(query, t) {
  const words = splitQuery(query);
  if (words.length === 0) return () => true;
  const foldNames = (indoor) =>
    Object.fromEntries(SPORTS.map((sport) => [sport, foldText(nameWorkout({ sport, indoor }, t))]));
  const [indoorNames, outdoorNames] = [foldNames(true), foldNames(false)];
  return ({ title, note, sport, indoor }) => {
    const name = title ? foldText(title) : (indoor ? indoorNames : outdoorNames)[sport];
    return hasWords(note ? `${name}\n${foldText(note)}` : name, words);
  };
}

/**
 * @param {import('./filters').Filters} filters
 * @returns {import('@/domain/log/scan').LogScan<Listing>}
 */
export function createListingScan(filters, query, { unitM, conventions }, t) {
  const [passesFilters, matchesSearch] = [createFilter(filters, unitM), createSearch(query, t)];
  const totals = createTotalsScan(conventions.firstWeekday);
  let hiddenCount = 0;
  return {
    add(entry) {
      if (passesFilters(entry) && matchesSearch(entry)) totals.add(entry);
      else hiddenCount += 1;
    },
    finish: () => ({ ...totals.finish(), sportFilter: filters.sportFilter, hiddenCount }),
  };
}
