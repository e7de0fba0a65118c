import { speak } from '@test/locales';
import { newPhone, openApp } from '@test/logbook';
import { runOn } from '@test/scriptedHealth';

const RUN = runOn(30);
const { hr, ...withoutHr } = RUN.series;

async function listAgain(changes, first = RUN) {
  const phone = newPhone([first]);
  const { entries, records } = (await openApp(phone)).logbook();
  phone.health.put({ ...first, ...changes });
  return { phone, entries, records, app: await openApp(phone) };
}

beforeAll(() => speak());

test.each([
  ['its distance and samples', { distanceM: null, series: {}, route: null }],
  ['all totals and samples', { distanceM: null, activeSeconds: null, series: {}, route: null }],
  ['its heart rate alone', { series: withoutHr }],
  ['its route alone', { route: null }],
  ['its distance series and route', { series: { hr }, route: null }],
  ['samples, and with a later end', { end: RUN.end + 1000, distanceM: null, series: {}, route: null }],
])('a run that is listed again without %s keeps its figures and records', async (_, changes) => {
  const { app, entries, records } = await listAgain(changes);
  expect(app.logbook().records).toEqual(records);
  const { stated, partial, ...figures } = entries[0];
  expect(app.entry(RUN.id)).toMatchObject(figures);
});

test('a run with only a total keeps that too', async () => {
  const { app } = await listAgain(
    { distanceM: null, activeSeconds: null },
    { ...RUN, series: {}, route: null },
  );
  expect(app.entry(RUN.id).distanceM).toBe(5000);
});

test('a change of time that came with a short read is taken up once the run can be read whole', async () => {
  const start = RUN.start - 3_600_000;
  const moved = { start, end: RUN.end - 3_600_000 };
  const { phone } = await listAgain({ ...moved, series: {}, route: null });
  phone.health.held.set(RUN.id, { ...RUN, ...moved });
  expect((await openApp(phone)).entry(RUN.id)).toMatchObject({ start, avgHr: 150, hasRoute: true });
});

test.each([
  ['another sport', { sport: 'other' }, { sport: 'other', efforts: [] }],
  ['indoors', { indoor: true }, { indoor: true, hasRoute: false }],
])('an edit to %s counts, though it takes something away', async (_, changes, expected) => {
  expect((await listAgain(changes)).app.entry(RUN.id)).toMatchObject(expected);
});
