import { everythingOn, intercepting, usedPhone } from '@test/faults';
import { speak } from '@test/locales';
import { gpxFile, openApp } from '@test/logbook';

const fail = () => Promise.reject(new Error('The disk says no'));
const keptIds = (app) => app.ids().filter((id) => app.entry(id).kept);
const USED_FILE = [['2026-03-01', '2026-05-01'], { sport: 'cycle' }];

const open =
  (...args) =>
  async (app) =>
    app
      .logbook()
      .keepFile(await gpxFile(...args))
      .then(
        () => true,
        () => false,
      );
const remove = (app) =>
  app
    .logbook()
    .removeKept(keptIds(app)[0])
    .then(() => app.notice() === null);

async function withOneRemoved() {
  const phone = await usedPhone();
  await remove(await openApp(phone));
  return phone;
}

beforeAll(() => speak());

describe.each([
  ['opening a file', usedPhone, open(['2025-01-05', '2026-05-09'])],
  ['opening a file again after one of its workouts was removed', withOneRemoved, open(...USED_FILE)],
  ['removing a workout', usedPhone, remove],
  ['removing a file’s last workout', withOneRemoved, remove],
])('%s', (_, makePhone, act) => {
  test.each(['month/', 'kept-index', 'head', 'choices', '.workouts'])(
    'is as the app said, now and after restarts, when writes to %s fail',
    async (part) => {
      const working = await openApp(await makePhone());
      const before = working.ids();
      await act(working);
      expect(working.ids()).not.toEqual(before);

      const phone = await makePhone();
      const broken = intercepting(
        phone,
        ({ isWrite, name }) => isWrite && String(name).includes(part) && fail(),
      );
      const app = await openApp(broken);
      const expected = (await act(app)) ? working.ids() : before;
      expect(app.ids()).toEqual(expected);
      expect((await openApp(broken)).ids()).toEqual(expected);
      expect((await everythingOn(phone)).entries.map(({ id }) => id)).toEqual(expected);
    },
  );
});

test('with storage full and a month lost, every kept workout can still be listed and read', async () => {
  const phone = await usedPhone();
  phone.backend.rows.delete('user/month/2026-03');
  const app = await openApp(intercepting(phone, ({ content }) => content && fail()));
  const kept = await app.logbook().listKept();
  expect(await Promise.all(kept.map(({ id }) => app.logbook().readRecording(id)))).toHaveLength(2);
});
