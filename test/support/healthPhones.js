import { fakeHealthConnect, inHealthConnect } from './fakeHealthConnect';
import { fakeHealthStore, inHealthKit, ROUTE_TYPE } from './fakeHealthStore';
import { shortRun } from './healthReads';
import { newPhone, openApp, startApp } from './logbook';
import { createHealthConnect } from '@/sources/health/healthConnect/healthConnect';
import { createHealthKit } from '@/sources/health/healthKit/healthKit';
import { yieldToUi } from '@/lib/scheduling';

export const quantity = (name) => `HKQuantityTypeIdentifier${name}`;

/** Older than the week in which late routes are looked for anyway. */
export const runs = (count, changes) =>
  Array.from({ length: count }, (_, index) =>
    shortRun(`run-${index}`, 10 + index, { distanceM: 1100, activeSeconds: 300 + index, ...changes }),
  );

/** Each launch gets a new adapter over the same store. `reads` holds the workouts whose samples were read. */
function phoneWith(store, createSource) {
  const phone = { ...newPhone(), watch: { kind: 'none' }, store, reads: [] };
  phone.launch = () => {
    const source = createSource(store);
    const getSamples = (id) => phone.reads.push(id) && source.getSamples(id);
    return { ...phone, health: { ...source, getSamples } };
  };
  phone.open = () => {
    phone.reads.length = 0;
    return openApp(phone.launch());
  };
  /** Opens the app, and lets the store turn busy when the import comes to that workout. */
  phone.openUntil = async (lastId) => {
    const { health } = phone.launch();
    const getSamples = (id) => {
      if (id === lastId) Object.assign(store, { isLocked: true, readsLeft: 0 });
      return health.getSamples(id);
    };
    const app = await openApp({ ...phone, health: { ...health, getSamples } });
    expect(app.logbook().error).toMatchObject({ name: 'SourceBusy' });
    Object.assign(store, { isLocked: false, readsLeft: Infinity });
    return app;
  };
  phone.onboard = async () => {
    const app = await startApp(phone.launch());
    await app.logbook().requestAccess();
    await app.logbook().refresh();
    await yieldToUi();
    return app;
  };
  return phone;
}

export function iPhone(recordings, settings) {
  const store = Object.assign(fakeHealthStore(recordings.map(inHealthKit)), settings);
  const types = { route: ROUTE_TYPE, hr: quantity('HeartRate') };
  return Object.assign(phoneWith(store, createHealthKit), {
    refuse: (...parts) => (store.refusedTypes = parts.map((part) => types[part])),
    add: (recording) => store.add(inHealthKit(recording)),
  });
}

export function android(recordings, settings) {
  const store = Object.assign(fakeHealthConnect(recordings.map(inHealthConnect)), settings);
  return Object.assign(phoneWith(store, createHealthConnect), {
    refuse(...parts) {
      store.routesNeedConsent = parts.includes('route');
      store.allows = (type) => type !== 'HeartRate' || !parts.includes('hr');
      if (store.granted.length > 0) store.granted = [...store.granted, 'HeartRate'].filter(store.allows);
    },
    add: (recording) => store.add(inHealthConnect(recording)),
  });
}

export const seriesOn = async (app, id) => Object.keys((await app.detail(id)).overviews);
