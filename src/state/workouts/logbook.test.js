import { speak } from '@test/locales';
import { newPhone, openApp, startApp } from '@test/logbook';
import { runOn } from '@test/scriptedHealth';
import { getDetailStore } from '../detail/detailStore';

const copyOf = (original) => ({ ...original, id: 'copy', sourceId: 'other', fromWatch: false });

beforeAll(() => speak());

test('a launch shows the newest workouts and the first page from one small read', async () => {
  const phone = newPhone(Array.from({ length: 20 }, (_, index) => runOn(1 + index * 20)));
  const { entries } = (await openApp(phone)).logbook();
  const reads = jest.spyOn(phone.backend, 'getItem');
  phone.health.getAccess.mockClear();
  const app = await startApp(phone);

  expect(app.logbook()).toMatchObject({ status: 'ready', complete: false, access: 'granted' });
  expect(app.logbook().entries).toEqual(
    entries.slice(0, 3).map((entry) => ({ ...entry, routePoints: null })),
  );
  expect(getDetailStore(app.services).getState().peek(entries[0]).detail.distanceM).toBeCloseTo(5000);
  expect(reads.mock.calls.flat().sort()).toEqual(['user/head', 'user/settings']);
  expect(phone.health.getAccess).not.toHaveBeenCalled();
});

test('leaving a workout out takes its records and medals, and putting it back returns them', async () => {
  const phone = newPhone([runOn(1, { paceS: 240 }), runOn(2)]);
  const app = await openApp(phone);
  const { records } = app.logbook();
  expect(app.entry('run-1').medals).toContainEqual(expect.objectContaining({ distanceKey: '5k', rank: 1 }));

  await app.logbook().setLeftOut('run-1', true);
  const later = await openApp(phone);
  expect(later.entry('run-1')).toMatchObject({ leftOut: true, medals: [] });
  expect(later.logbook().records.every(({ workoutId }) => workoutId === 'run-2')).toBe(true);

  await later.logbook().setLeftOut('run-1', false);
  expect(later.logbook().records).toEqual(records);
});

test('a copy hands its favourite to the original that arrives later', async () => {
  const phone = newPhone([copyOf(runOn(1))]);
  const app = await openApp(phone);
  await app.logbook().setFavourite('copy', true);
  phone.health.put(runOn(1));
  await app.logbook().refresh();
  expect(app.logbook().entries).toMatchObject([{ id: 'run-1', favourite: true, copies: [{ id: 'copy' }] }]);

  await app.logbook().setFavourite('run-1', false);
  expect(app.entry('run-1').favourite).toBe(false);
});

describe('health access', () => {
  function unaskedPhone(answer) {
    const phone = newPhone([runOn(1)]);
    phone.health.getAccess.mockResolvedValue('unasked');
    phone.health.requestAccess.mockResolvedValue(answer);
    return phone;
  }

  test('nothing is read before it is given', async () => {
    const phone = unaskedPhone('granted');
    const app = await openApp(phone);
    expect(app.logbook()).toMatchObject({ access: 'unasked', status: 'ready', entries: [] });
    expect(phone.health.listWorkouts).not.toHaveBeenCalled();

    phone.health.getAccess.mockResolvedValue('granted');
    await app.logbook().requestAccess();
    await app.logbook().refresh();
    expect(app.ids()).toEqual(['run-1']);
  });

  test('is asked once', async () => {
    const phone = unaskedPhone('denied');
    await (await openApp(phone)).logbook().requestAccess();
    const app = await openApp(phone);
    await app.logbook().requestAccess();
    expect(phone.health.requestAccess).toHaveBeenCalledTimes(1);
  });

  test('can still be asked after there was no store to ask', async () => {
    const phone = unaskedPhone('unavailable');
    await (await openApp(phone)).logbook().requestAccess();
    expect((await openApp(phone)).logbook().access).toBe('unasked');
  });
});
