import { conventionsFrom } from '@/locale/conventions';
import { applyConventions } from '@/locale/i18n';
import { FileRefusal } from '@/sources/files/FileRefusal';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { withSport } from '@/sources/files/sports';
import { unpack } from '@/sources/files/unpack';
import { describeRefusal } from '@/state/describeRefusal';

/** Its message is the file's name and the app's own words. */
export class RefusedFile extends Error {}

async function inEnglish(refusal, where) {
  await applyConventions(
    conventionsFrom([{ languageCode: 'en', decimalSeparator: '.' }], { uses24hourClock: true }),
  );
  const hint = refusal.code === 'noSport' ? ' Give one with --sport.' : '';
  return new RefusedFile(`${where}: ${describeRefusal(refusal)}${hint}`);
}

/** Each workout in the files, one at a time. `sport` answers for those that name none. */
export async function* readRecordings(paths, sport, readInput) {
  for (const path of paths) {
    let where = path;
    try {
      const picked = readInput(path);
      if (picked.problem) throw new FileRefusal(picked.problem);
      for (const file of (await unpack(picked)).files) {
        if (file !== picked) where = `${path}: ${file.name}`;
        for (const recording of await readWorkoutFile(file)) {
          if (!recording.sport && !sport) throw new FileRefusal('noSport');
          yield withSport(recording, sport);
        }
        where = path;
      }
    } catch (error) {
      throw error instanceof FileRefusal ? await inEnglish(error, where) : error;
    }
  }
}
