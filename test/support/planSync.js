import { speak } from './locales';
import { createSampleWatch } from '@/sources/watch/sampleWatch';
import { getNoticeStore } from '@/state/notices';
import { getPlanStore } from '@/state/plans/plans';
import { memoryBackend } from './memoryBackend';
import { testServices } from './services';

/** A watch whose every send the test answers itself. */
export function watchByHand() {
  const watch = {
    kind: 'appleWatch',
    sends: [],
    send: (message) => new Promise((resolve, reject) => watch.sends.push({ message, resolve, reject })),
    remove: () => new Promise(() => {}),
    onAcknowledged: (listener) => (watch.acknowledge = listener),
  };
  return watch;
}

/** Starts the plans' state, for a test with fake timers. */
export async function launch({
  behaviour,
  watch = createSampleWatch({ behaviour }),
  backend = memoryBackend(),
} = {}) {
  const services = testServices({ backend, watch });
  const store = getPlanStore(services);
  const sent = jest.spyOn(watch, 'send');
  await store.getState().open();
  return {
    ...store.getState(),
    watch,
    backend,
    sent,
    state: store.getState,
    first: () => store.getState().plans[0],
    notice: () => getNoticeStore(services).getState().current,
    /** Kills the app, whose timers die with it, and starts it on what it had stored. */
    restart(options) {
      jest.clearAllTimers();
      return launch({ backend: memoryBackend(new Map(backend.rows)), ...options });
    },
  };
}

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Starts each test of a file in English, with timers that only `pass` moves. */
export function setUpPlanTests() {
  beforeEach(async () => {
    await speak();
    jest.useFakeTimers();
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}
