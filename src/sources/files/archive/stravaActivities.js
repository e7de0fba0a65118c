import Papa from 'papaparse';
import { parseSport } from '../fileSports';

const [MAX_TITLE, MAX_NOTE] = [100, 2000];

const cutTo = (length, text = '') => [...text.trim()].slice(0, length).join('') || undefined;

/**
 * Reads Strava's `activities.csv`. Its headers are in the account's language and its later columns move, so only
 * the first five go by their place.
 * @returns {{path?: string, id: string, title?: string, note?: string, sport: string | null}[]}
 */
export function readStravaActivities(bytes) {
  const { data } = Papa.parse(new TextDecoder().decode(bytes), { delimiter: ',', skipEmptyLines: true });
  return data
    .filter(([id]) => /^\d+$/.test(id))
    .map(([id, , title, type = '', note, ...later]) => ({
      path: later.find((cell) => cell.startsWith('activities/')),
      id,
      title: cutTo(MAX_TITLE, title),
      note: cutTo(MAX_NOTE, note),
      sport: parseSport(type),
    }));
}
