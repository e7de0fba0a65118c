import { fakeWatchSession } from '@test/fakeWatchSession';
import { speak } from '@test/locales';
import { newPhone, openApp } from '@test/logbook';
import { steadyPlan } from '@test/plans';
import { projectFiles } from '@test/projectFiles';
import { TEST_NOW } from '@test/services';
import { HOUR_MS } from '@/domain/measures';
import { createSampleLocation } from '@/sources/location/sampleLocation';
import { createAppleWatch } from '@/sources/watch/appleWatch';
import { createSampleWeather } from '@/sources/weather/sampleWeather';
import { StorageError } from '@/storage/StorageError';
import { getForecastStore } from '../forecast/forecast';
import { getPlanStore } from '../plans/plans';
import { getSettingsStore } from '../settings/settings';
import { getWatchFeedStore } from './watchFeed';

const [{ text: RUN }] = projectFiles(['targets/core-tests'], /guided\.run$/);

async function until(isSo) {
  while (!isSo()) await new Promise((resolve) => setTimeout(resolve, 1));
}

function pairedPhone() {
  const clock = { now: TEST_NOW };
  const now = () => clock.now;
  const weather = createSampleWeather({ now, preset: 'hot-afternoon' });
  jest.spyOn(weather, 'forecast');
  const phone = { ...newPhone([]), now, weather, location: createSampleLocation() };
  const session = fakeWatchSession();
  async function launch() {
    const app = await openApp({ ...phone, watch: createAppleWatch(session) });
    return { ...app, feed: getWatchFeedStore(app.services).getState() };
  }
  return { ...phone, clock, session, launch };
}

beforeEach(() => speak('en-IE'));

describe('runs', () => {
  test('one that is delivered twice is stored once, as a watch workout, and outlasts a restart', async () => {
    const { session, launch, keptFiles } = pairedPhone();
    session.sendRun('1.run', RUN);
    await (await launch()).feed.open();
    await until(() => session.queue.delete('1.run'));
    session.sendRun('1.run', RUN);
    await until(() => session.queue.has('1.run'));

    const { logbook, ids } = await launch();
    expect(logbook().entries).toMatchObject([
      { fromWatch: true, kept: true, activeSeconds: 93, distanceM: 372 },
    ]);
    expect((await logbook().readRecording(ids()[0])).laps).toHaveLength(6);
    expect(await keptFiles.list()).toHaveLength(1);
  });

  test('one that cannot be stored is not given up: the user is told, and the next launch stores it', async () => {
    const { session, launch, keptFiles } = pairedPhone();
    jest.spyOn(keptFiles, 'write').mockRejectedValueOnce(new StorageError('unwritable'));
    const first = await launch();
    await first.feed.open();
    await new Promise(setImmediate);
    session.sendRun('1.run', RUN);
    await until(first.notice);
    expect([session.inbox.size, session.queue.size, session.unreadable.size]).toEqual([1, 0, 0]);

    const second = await launch();
    await second.feed.open();
    await until(() => session.queue.has('1.run'));
    expect(second.ids()).toHaveLength(1);
  });

  test.each([
    ['a damaged first line', RUN.replace('"start"', '"st')],
    ['an unknown version', RUN.replace('"version":1}\n', '"version":2}\n')],
    ['no bytes', ''],
    ['other content', 'not a run'],
  ])('one with %s is set aside with one message, also if the watch sends it again', async (_, text) => {
    const { session, launch } = pairedPhone();
    const first = await launch();
    session.sendRun('1.run', text);
    await first.feed.open();
    await until(() => session.queue.delete('1.run'));
    expect(first.notice()).toMatch(/from your watch could not be read/);
    expect([session.inbox.size, session.unreadable.get('1.run')]).toEqual([0, text]);

    const second = await launch();
    await second.feed.open();
    session.sendRun('1.run', text);
    await until(() => session.queue.has('1.run'));
    expect([second.ids(), second.notice(), session.inbox.size]).toEqual([[], null, 0]);
  });

  test('one that can be neither read nor set aside stays, on the watch too, until it can', async () => {
    const { session, launch } = pairedPhone();
    jest.spyOn(session, 'setAside').mockRejectedValueOnce(new Error('The disk is full'));
    const first = await launch();
    await first.feed.open();
    await new Promise(setImmediate);
    session.sendRun('1.run', 'not a run');
    await until(first.notice);
    expect([session.inbox.size, session.queue.size]).toEqual([1, 0]);

    await (await launch()).feed.open();
    await until(() => session.queue.has('1.run'));
    expect(session.unreadable.get('1.run')).toBe('not a run');
  });

  test('one that holds no time is let go without a word', async () => {
    const { session, launch } = pairedPhone();
    const app = await launch();
    await app.feed.open();
    session.sendRun('1.run', RUN.split('\n')[0]);
    await until(() => session.queue.has('1.run'));
    expect([app.ids(), app.notice()]).toEqual([[], null]);
  });
});

describe('scores and units', () => {
  const scoreAt14 = ({ context }) =>
    context.hours.find(({ start }) => start === TEST_NOW + 2 * HOUR_MS).score;

  test('the watch gets the units at once, and again when they change', async () => {
    const { session, launch, weather } = pairedPhone();
    await (await launch()).feed.open();
    expect(session.context).toMatchObject({ units: { unitM: 1000, paceLabel: '/km' }, hours: [] });
    expect(weather.forecast).not.toHaveBeenCalled();
    await speak('en-US');
    expect(session.context.units).toMatchObject({ unitM: 1609.344, distanceLabel: 'mi', speedLabel: 'mph' });
  });

  test('it gets each hour through tomorrow, for the activity chosen in Today', async () => {
    const { session, launch } = pairedPhone();
    const { feed, services } = await launch();
    await feed.open();
    await getForecastStore(services).getState().open();
    expect(session.context.hours).toHaveLength(36);
    const running = scoreAt14(session);
    expect(running).toBeLessThanOrEqual(7);
    await getSettingsStore(services).getState().change({ todayActivity: 'ride' });
    expect(scoreAt14(session)).toBeGreaterThan(running);
  });

  test('a later launch, as in the background, fetches for the last known place, but only for a watch', async () => {
    const { session, launch, weather, clock } = pairedPhone();
    await getForecastStore((await launch()).services)
      .getState()
      .open();
    const [place] = weather.forecast.mock.calls;
    clock.now += 20 * HOUR_MS;

    session.hasWatch = false;
    await (await launch()).feed.open();
    expect(weather.forecast).toHaveBeenCalledTimes(1);

    session.hasWatch = true;
    await (await launch()).feed.open();
    expect(weather.forecast.mock.calls).toEqual([place, place]);
    expect(session.context.hours[0].start).toBe(clock.now);
    expect(session.context.hours).toHaveLength(40);
  });
});

test('a new watch is sent the plans that the old one had', async () => {
  const { session, launch } = pairedPhone();
  const plans = getPlanStore((await launch()).services);
  const syncState = () => plans.getState().plans[0].syncState;
  await plans.getState().open();
  await plans.getState().save(steadyPlan());
  await until(() => session.queue.delete('steady'));
  session.acknowledge({ id: 'steady', revision: 1 });
  await until(() => syncState() === 'sent');

  session.sayEmpty();
  await until(() => session.queue.has('steady'));
  expect(syncState()).toBe('pending');
});
