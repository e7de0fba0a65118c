import { resolveConventions } from '@/locale/conventions';
import { applyConventions } from '@/locale/i18n';
import { listContents } from '@/sources/files/archive/listContents';
import { FileError, skipIfRefused } from '@/sources/files/FileError';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { withAnswers } from '@/sources/files/withAnswers';
import { describeFileError } from '@/state/files/describeFileError';
import { getSourceIdFromName } from '@/state/files/keptBytes';

/** Its message is the file's name and the app's own words. */
export class RefusedFile extends Error {}

const HINTS = { noSport: ' Give one with --sport.', noDate: ' Give one with --start.' };

async function inEnglish(refusal, where) {
  await applyConventions(
    resolveConventions([{ languageCode: 'en', decimalSeparator: '.' }], { uses24hourClock: true }),
  );
  return new RefusedFile(`${where}: ${describeFileError(refusal)}${HINTS[refusal.code] ?? ''}`);
}

async function readFile(file, answers) {
  const recordings = await readWorkoutFile({ name: file.name, bytes: await file.read() });
  return recordings.map((recording) => {
    const sport = recording.sport ?? file.sport ?? answers.sport;
    if (recording.isUndated && answers.start === undefined) throw new FileError('noDate');
    if (!sport) throw new FileError('noSport');
    return {
      ...withAnswers(recording, { sport, start: answers.start }),
      title: file.title ?? recording.title,
    };
  });
}

/** An archive is refused only if it gives no workout, and then for its first entry's reason. */
async function* readArchive(path, { kind, files, skipped }, answers) {
  let count = 0;
  for (const file of files.filter(({ name }) => kind !== 'backup' || getSourceIdFromName(name))) {
    const recordings = (await skipIfRefused(skipped, file.name, () => readFile(file, answers))) ?? [];
    count += recordings.length;
    yield* recordings;
  }
  if (count > 0) return;
  if (skipped.length === 0) throw new FileError('noWorkouts');
  throw await inEnglish(skipped[0], `${path}: ${skipped[0].name}`);
}

/**
 * Each workout in the files, one at a time. `sport` and `start` answer for those that lack one, and `skipped` gets
 * the archives' entries that give none.
 */
export async function* readRecordings(paths, { skipped, ...answers }, readInput) {
  for (const path of paths) {
    try {
      const input = readInput(path);
      if (!input) throw new FileError('unreadable');
      const contents = await listContents(input);
      if (contents.kind === 'file') yield* await readFile(contents.files[0], answers);
      else yield* readArchive(path, contents, answers);
      contents.skipped.forEach((file) => skipped.push(file));
    } catch (error) {
      throw error instanceof FileError ? await inEnglish(error, path) : error;
    }
  }
}
