import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { conventionsFrom } from '@/locale/conventions';
import { applyConventions } from '@/locale/i18n';
import { FileRefusal, refuseIfTooLarge } from '@/sources/files/FileRefusal';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { withSport } from '@/sources/files/sports';
import { unpack } from '@/sources/files/unpack';
import { describeRefusal } from '@/state/describeRefusal';

/** Its message is the file's name and the app's own words. */
export class RefusedFile extends Error {}

function readFrom(path) {
  try {
    refuseIfTooLarge(statSync(path).size);
    return { name: basename(path), bytes: readFileSync(path) };
  } catch (cause) {
    throw cause instanceof FileRefusal ? cause : new FileRefusal('unreadable', { cause });
  }
}

async function inEnglish(refusal, where) {
  await applyConventions(conventionsFrom([{ languageTag: 'en', languageCode: 'en' }]));
  const hint = refusal.code === 'noSport' ? ' Give one with --sport.' : '';
  return new RefusedFile(`${where}: ${describeRefusal(refusal)}${hint}`);
}

/** Each workout in the files, one at a time. `sport` answers for those that name none. */
export async function* readRecordings(paths, sport) {
  for (const path of paths) {
    let where = path;
    try {
      const picked = readFrom(path);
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
