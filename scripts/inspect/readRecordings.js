import { resolveConventions } from '@/locale/conventions';
import { applyConventions } from '@/locale/i18n';
import { FileError } from '@/sources/files/FileError';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { withSport } from '@/sources/files/fileSports';
import { unpack } from '@/sources/files/archive/unpack';
import { describeFileError } from '@/state/files/describeFileError';

/** Its message is the file's name and the app's own words. */
export class RefusedFile extends Error {}

async function inEnglish(refusal, where) {
  await applyConventions(
    resolveConventions([{ languageCode: 'en', decimalSeparator: '.' }], { uses24hourClock: true }),
  );
  const hint = refusal.code === 'noSport' ? ' Give one with --sport.' : '';
  return new RefusedFile(`${where}: ${describeFileError(refusal)}${hint}`);
}

/** Each workout in the files, one at a time. `sport` answers for those that name none. */
export async function* readRecordings(paths, sport, readInput) {
  for (const path of paths) {
    let where = path;
    try {
      const picked = readInput(path);
      if (picked.problem) throw new FileError(picked.problem);
      for (const file of (await unpack(picked)).files) {
        if (file !== picked) where = `${path}: ${file.name}`;
        for (const recording of await readWorkoutFile(file)) {
          if (!recording.sport && !sport) throw new FileError('noSport');
          yield withSport(recording, sport);
        }
        where = path;
      }
    } catch (error) {
      throw error instanceof FileError ? await inEnglish(error, where) : error;
    }
  }
}
