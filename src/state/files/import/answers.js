import { FileError } from '@/sources/files/FileError';
import { withAnswers } from '@/sources/files/withAnswers';

/**
 * @typedef {{kind: 'day', id: string, name: string, seconds: number}
 *   | {kind: 'sport', count: number, name: string, start: number, utcOffsetMin: number | null}} Question
 *   A day is asked for each workout, and the sport once for `count` files, of which the first is named.
 */

/**
 * What only the user can say of a file. A workout in the log keeps the answers that it was given then.
 * @param {Map<string, import('@/storage/workoutTable').StoredWorkout>} stored
 */
export function createAnswers(stored) {
  const starts = new Map();
  let chosenSport = null;

  const getSport = (file, { id, sport }) => stored.get(id)?.sport ?? sport ?? file.sport ?? chosenSport;
  const getStart = ({ id, isUndated, start }) =>
    isUndated ? (stored.get(id)?.start ?? starts.get(id)) : start;
  const isDated = (recording) => getStart(recording) !== undefined;

  return {
    /** Those that lack an answer, without their samples, so that any number of files can wait. */
    listOpen: (file, recordings) =>
      recordings
        .filter((recording) => !getSport(file, recording) || !isDated(recording))
        .map(({ id, sport, isUndated, start, end, utcOffsetMin }) => ({
          id,
          sport,
          isUndated,
          start,
          end,
          utcOffsetMin,
        })),

    /**
     * Days come first, so that the sport's question can name one.
     * @param {{file: object, open: object[]}[]} waiting
     * @param {(question: Question) => Promise<any>} ask Gives null for no answer
     */
    async collect(waiting, ask) {
      for (const { file, open } of waiting) {
        for (const { id, start, end } of open.filter((recording) => !isDated(recording))) {
          const answer = await ask({ kind: 'day', id, name: file.name, seconds: (end - start) / 1000 });
          if (answer !== null) starts.set(id, answer);
        }
      }
      const sportless = waiting.filter(
        ({ file, open }) => open.every(isDated) && open.some((recording) => !getSport(file, recording)),
      );
      if (sportless.length === 0) return;
      const [{ file, open }] = sportless;
      const when = { start: getStart(open[0]), utcOffsetMin: open[0].utcOffsetMin };
      chosenSport = await ask({ kind: 'sport', count: sportless.length, name: file.name, ...when });
    },

    refuseIfOpen(file, recordings) {
      if (!recordings.every(isDated)) throw new FileError('noDate');
      if (!recordings.every((recording) => getSport(file, recording))) throw new FileError('noSport');
    },

    apply: (file, recordings) =>
      recordings.map((each) => withAnswers(each, { sport: getSport(file, each), start: getStart(each) })),
  };
}
