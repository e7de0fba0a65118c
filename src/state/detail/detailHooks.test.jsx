import { act, renderHook, waitFor } from '@testing-library/react-native';
import { gpxFile, newPhone, openApp, startApp } from '@test/logbook';
import { runOn } from '@test/scriptedHealth';
import { TEST_NOW } from '@test/services';
import { DAY_MS } from '@/domain/measures';
import { createSampleWeather } from '@/sources/weather/sampleWeather';
import { ServicesContext } from '../slice';
import { useLogbook } from '../workouts/logbook';
import { useWorkoutDetail } from './useWorkoutDetail';
import { useWorkoutWeather } from './useWorkoutWeather';

function phoneWith(recordings, { kind = 'system', ...health } = {}) {
  const sample = createSampleWeather({ now: () => TEST_NOW, preset: 'north-wind' });
  return { ...newPhone(recordings, health), weather: { ...sample, kind, history: jest.fn(sample.history) } };
}

/** Shows one workout as its page does. `statuses` is the page's status at each render. */
async function view({ services }, id, isViewed = true) {
  const statuses = [];
  function useBoth(props) {
    const entry = useLogbook((logbook) => logbook.entries.find((each) => each.id === id));
    const paged = useWorkoutDetail(entry, props.isViewed);
    statuses.push(paged.status);
    return { ...paged, weather: useWorkoutWeather(entry, paged.detail, props.isViewed) };
  }
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  const hook = renderHook(useBoth, { wrapper, initialProps: { isViewed } });
  const until = (expected) => waitFor(() => expect(hook.result.current).toMatchObject(expected));
  await waitFor(() => expect(hook.result.current.status).not.toBe('loading'));
  return { ...hook, statuses, until };
}

describe('a page', () => {
  test('is there on the first render of a launch, and never leaves while it is renewed', async () => {
    const phone = phoneWith([runOn(1)]);
    await openApp(phone);
    const app = await startApp(phone);
    const { statuses, until } = await view(app, 'run-1', false);
    phone.health.put(runOn(1, { paceS: 240 }));
    await act(() => app.logbook().refresh());
    await until({ detail: { activeSeconds: 1200 } });
    expect(new Set(statuses)).toEqual(new Set(['ready']));
  });

  test('that cannot be read fails, and a retry brings the workout whole', async () => {
    const phone = phoneWith([runOn(1)]);
    const read = phone.health.getSamples.getMockImplementation();
    phone.health.getSamples.mockRejectedValue(new Error('Unreadable'));
    const app = await openApp(phone);
    const { result, until } = await view(app, 'run-1');
    expect(result.current).toMatchObject({ status: 'failed', detail: null });

    phone.health.getSamples.mockImplementation(read);
    act(() => result.current.retry());
    await until({ status: 'ready', weather: { status: 'ready' } });
    expect(app.entry('run-1').medals).toHaveLength(3);
  });

  test('is never an empty read of a workout that had samples', async () => {
    const phone = phoneWith([runOn(1), runOn(30)]);
    const app = await openApp(phone);
    phone.health.held.set('run-30', runOn(30, { series: {}, route: null }));
    expect((await view(app, 'run-30')).result.current).toMatchObject({ status: 'failed', detail: null });
  });

  test('that the source has changed unannounced brings its figures along', async () => {
    const phone = phoneWith([runOn(1), runOn(30, { legs: [{ distanceM: 5000 }] })]);
    const app = await openApp(phone);
    phone.health.held.set('run-30', runOn(30));
    await view(app, 'run-30');
    await waitFor(() => expect(app.entry('run-30').avgHr).toBe(150));
  });

  test('asks for consent to a route, then shows the route and its weather', async () => {
    const whole = runOn(30);
    const phone = phoneWith([whole], {
      getRoute: async () => ({ status: 'consent' }),
      requestRoute: async () => ({ status: 'ready', route: whole.route }),
    });
    const app = await openApp(phone);
    const { until } = await view(app, 'run-30');
    await until({ routeNeedsConsent: true, weather: { status: 'noRoute' } });
    await act(() => app.logbook().requestRoute('run-30'));
    await until({ routeNeedsConsent: false, detail: { place: { lat: 52 } }, weather: { status: 'ready' } });
  });

  test('of an old workout finds a route that came late', async () => {
    const phone = phoneWith([runOn(30, { without: ['route'] })]);
    const app = await openApp(phone);
    phone.health.held.set('run-30', runOn(30));
    await (await view(app, 'run-30')).until({ detail: { place: { lat: 52 } }, weather: { status: 'ready' } });
  });
});

describe('the weather', () => {
  test('is one call when first viewed, for a rounded place and every hour spanned, and is kept', async () => {
    const start = Date.parse('2027-01-05T07:50:00Z');
    const phone = phoneWith([runOn(1, { start, from: { lat: 52.37312, lon: 4.89681 } })]);
    const neighbour = await view(await openApp(phone), 'run-1', false);
    expect(phone.weather.history).not.toHaveBeenCalled();

    neighbour.rerender({ isViewed: true });
    await neighbour.until({ weather: { status: 'ready' } });
    const { hours } = neighbour.result.current.weather;
    expect(hours).toMatchObject([
      { hour: '2027-01-05T07:00:00.000Z', windMs: 4, windFromDeg: 0, gustMs: 6, feelsC: expect.any(Number) },
      { hour: '2027-01-05T08:00:00.000Z', windMs: 4, windFromDeg: 0, tempC: expect.any(Number) },
    ]);

    phone.health.put(runOn(1, { start, paceS: 290 }));
    await (await view(await openApp(phone), 'run-1')).until({ weather: { status: 'ready', hours } });
    expect(phone.weather.history.mock.calls).toEqual([[52.37, 4.9, Date.parse('2027-01-05T07:00:00Z'), 2]]);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('Offline'))],
    ['has no hours', async () => []],
    ['gives another day', async () => [{ hour: '2020-01-01T00:00:00Z', tempC: 5 }]],
    ['gives no numbers', async (lat, lon, hourStart) => [{ hour: new Date(hourStart).toJSON(), tempC: NaN }]],
  ])('is unavailable when the service %s, and retried on the next open', async (_, answer) => {
    const phone = phoneWith([runOn(1)]);
    phone.weather.history.mockImplementationOnce(answer);
    const app = await openApp(phone);
    const { until, rerender } = await view(app, 'run-1');
    await until({ weather: { status: 'unavailable', hours: null } });
    expect(phone.weather.history).toHaveBeenCalledTimes(1);

    rerender({ isViewed: false });
    rerender({ isViewed: true });
    await until({ weather: { status: 'ready' } });
  });

  test.each([
    ['indoor', { indoor: true }, 'system'],
    ['noRoute', { route: null }, 'system'],
    ['tooOld', { start: TEST_NOW - 3000 * DAY_MS }, 'system'],
    ['noService', {}, 'none'],
  ])('says %s, and makes no call', async (status, fields, kind) => {
    const phone = phoneWith([runOn(1, fields)], { kind });
    await (await view(await openApp(phone), 'run-1')).until({ weather: { status } });
    expect(phone.weather.history).not.toHaveBeenCalled();
  });

  test('of an opened file is never the sample’s', async () => {
    const phone = phoneWith([], { kind: 'sample' });
    const app = await openApp(phone);
    const { ids } = await app.logbook().keepFile(await gpxFile(['2026-03-01']));
    await (await view(app, ids[0])).until({ weather: { status: 'noService' } });
    expect(phone.weather.history).not.toHaveBeenCalled();
  });
});
