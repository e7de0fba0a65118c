import { speak } from '@test/locales';
import { newPhone, openAll } from '@test/logbook';
import { projectFiles } from '@test/projectFiles';
import { t } from '@/locale/i18n';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { listBackup } from '@/state/backup/writeBackup';
import { restoreBackup } from '@/state/files/import/restoreBackup';
import { describeStory } from './storyText';

const [{ text }] = projectFiles(['targets/core-tests'], /guided\.run$/);
const file = { name: '1.run', bytes: new TextEncoder().encode(text) };
const TOLD = ['2 × 90 m', expect.stringMatching(/^2 × 90\sm at 4:18, one of them on target\.$/)];

const phoneWith = (recordings = []) => ({ ...newPhone(recordings), watch: { kind: 'none' } });

async function keepGuidedRun(phone) {
  const app = await openAll(phone);
  await app.logbook().keepFile({ ...file, recordings: await readWorkoutFile(file) });
  return app;
}

/** The title and the headline of each workout, after a restart. */
async function tellLog(phone) {
  const [app, format] = [await openAll(phone), await speak()];
  const tell = async ({ id, title }) => [
    title,
    describeStory(await app.detail(id), null, format, t).headline,
  ];
  return Promise.all(app.logbook().entries.map(tell));
}

test('a watch’s run keeps its plan through a restart, a backup and a restore', async () => {
  const [phone, nextPhone] = [phoneWith(), phoneWith()];
  const { services } = await keepGuidedRun(phone);
  expect(await tellLog(phone)).toEqual([TOLD]);

  const files = await Promise.all((await listBackup(services)).map(({ read }) => read()));
  const entries = files.map(({ name, bytes }) => ({ name, read: async () => bytes }));
  await restoreBackup((await openAll(nextPhone)).services, { entries });
  expect(await tellLog(nextPhone)).toEqual([TOLD]);
});

async function buildHealthCopy(changes) {
  const [{ title, ...run }] = await readWorkoutFile(file);
  const early = { start: run.start - 5000, end: run.end - 5000 };
  return { ...run, ...early, id: 'copy', sourceId: 'other.app', laps: [], ...changes };
}

test.each([false, true])(
  'and shows in place of the health store’s copy (from a watch: %s)',
  async (fromWatch) => {
    const phone = phoneWith([await buildHealthCopy({ fromWatch })]);
    await keepGuidedRun(phone);
    expect(await tellLog(phone)).toEqual([TOLD]);
  },
);
