import { readdirSync, readFileSync } from 'node:fs';
import { newPhone, openApp } from '@test/logbook';
import { describeWithOutsideFiles, outsidePath } from '@test/outsideFiles';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { withSport } from '@/sources/files/fileSports';

async function logbookWith(pattern) {
  const app = await openApp(newPhone());
  const names = readdirSync(outsidePath('recordings')).filter((name) => pattern.test(name));
  for (const name of names) {
    const file = { name, bytes: new Uint8Array(readFileSync(outsidePath('recordings', name))) };
    const recordings = (await readWorkoutFile(file)).map((recording) => withSport(recording, 'run'));
    await app.logbook().keepFile({ ...file, recordings });
  }
  return { names, ...app.logbook() };
}

describeWithOutsideFiles('real recordings', () => {
  test('two recordings of one run make one row', async () => {
    const { names, entries } = await logbookWith(/^same-run-/);
    expect([names.length, entries.length]).toEqual([2, 1]);
  });

  test('the marathon holds eleven distances', async () => {
    const { entries, records } = await logbookWith(/fr620-marathon/);
    expect(entries[0].medals).toHaveLength(11);
    expect(records.at(-1).distanceKey).toBe('marathon');
    expect(records.at(-1).seconds).toBeLessThanOrEqual(entries[0].activeSeconds);
  });
});
