import { MINUTE_MS } from '@/domain/measures';
import { forecastFrom } from '@test/forecasts';
import { speak } from '@test/locales';
import { memoryBackend } from '@test/memoryBackend';
import { TEST_NOW, testServices } from '@test/services';
import { getForecastStore } from './forecast';
import { getNoticeStore } from '../notices';

const HOURS = forecastFrom('2027-01-06T12:00+01:00');
const FOUND = { status: 'found', lat: 52.35812, lon: -4.86861 };

/** A launch of the app, `minutes` after the test's noon. */
function launch(backend = memoryBackend(), minutes = 0, kind = 'system') {
  const forecast = jest.fn(async () => HOURS);
  const locate = jest.fn(async () => FOUND);
  const services = testServices({
    backend,
    now: () => TEST_NOW + minutes * MINUTE_MS,
    weather: { kind, forecast },
    location: { locate },
  });
  return { services, forecast, locate, state: getForecastStore(services).getState };
}

async function launchAgainAfter(minutes) {
  const backend = memoryBackend();
  await launch(backend).state().open();
  return { backend, ...launch(backend, minutes) };
}

test('only two decimals of the position leave the app or are stored', async () => {
  const backend = memoryBackend();
  const { state, forecast } = launch(backend);
  await state().open();
  expect(forecast.mock.calls).toEqual([[52.36, -4.87]]);
  expect([...backend.rows.values()].join()).not.toMatch(/52\.358|4\.868/);
});

test.each([
  [30, 0],
  [31, 1],
  [-60, 1],
])('opening %i minutes after the last forecast makes %i calls', async (minutes, calls) => {
  const { state, forecast } = await launchAgainAfter(minutes);
  await state().open();
  expect(forecast).toHaveBeenCalledTimes(calls);
  expect(state().forecast.fetchedAt).toBe(TEST_NOW + calls * minutes * MINUTE_MS);
});

test('the stored forecast shows while a slow service is waited for, and stays when it times out', async () => {
  const { state, forecast } = await launchAgainAfter(90);
  jest.useFakeTimers();
  forecast.mockReturnValue(new Promise(() => {}));
  state().open();
  await jest.advanceTimersByTimeAsync(1000);
  state().refresh();
  expect(state()).toMatchObject({ refreshing: true, forecast: { fetchedAt: TEST_NOW } });
  await jest.advanceTimersByTimeAsync(20_000);
  expect(state()).toMatchObject({ refreshing: false, problem: 'unreachable', forecast: { hours: HOURS } });
  expect(forecast).toHaveBeenCalledTimes(1);
  jest.useRealTimers();
});

test.each([[[]], [null], [[null]], [[{ hour: HOURS[3].hour }]]])(
  'the answer %j replaces nothing',
  async (answer) => {
    const { state, forecast } = await launchAgainAfter(90);
    forecast.mockResolvedValue(answer);
    await state().open();
    expect(state()).toMatchObject({
      problem: 'unreachable',
      forecast: { fetchedAt: TEST_NOW, hours: HOURS },
    });
  },
);

test.each(['off', 'timedOut'])('when location is %s, the last place is refreshed', async (status) => {
  const { state, locate } = await launchAgainAfter(90);
  locate.mockResolvedValue({ status });
  await state().open();
  expect(state()).toMatchObject({ problem: status, forecast: { fetchedAt: TEST_NOW + 90 * MINUTE_MS } });
});

test('after a refusal the place is forgotten, and only the user brings the prompt back', async () => {
  const { state, locate, forecast, backend } = await launchAgainAfter(90);
  locate.mockResolvedValue({ status: 'refused' });
  await state().open();
  await state().refresh();
  await state().refresh({ byUser: true });
  await state().refreshLastPlace();
  expect(locate.mock.calls.map(([{ mayAsk }]) => mayAsk)).toEqual([true, false, true]);
  expect(forecast).not.toHaveBeenCalled();
  expect([...backend.rows.values()].join()).not.toContain('52.36');
});

test('the background refreshes the last place without locating, and opening still locates', async () => {
  const { state, locate, forecast } = await launchAgainAfter(90);
  await state().refreshLastPlace();
  await state().refreshLastPlace();
  expect([forecast.mock.calls, locate.mock.calls]).toEqual([[[52.36, -4.87]], []]);
  await state().open();
  expect(locate).toHaveBeenCalledTimes(1);
});

test('nothing is asked before Today is first opened, or without a weather service', async () => {
  const [unopened, serviceless] = [launch(), launch(undefined, 0, 'none')];
  await unopened.state().refreshLastPlace();
  await serviceless.state().open();
  const calls = [unopened, serviceless].flatMap(({ locate, forecast }) => [locate, forecast]);
  calls.forEach((call) => expect(call).not.toHaveBeenCalled());
});

test('a forecast that cannot be saved still shows, and the fault is told', async () => {
  await speak();
  const { state, services } = launch({
    ...memoryBackend(),
    setItem: () => Promise.reject(new Error('full')),
  });
  await state().open();
  await state().load();
  expect(state().forecast.hours).toBe(HOURS);
  expect(getNoticeStore(services).getState().current.text).toMatch(/could not be saved/);
});
