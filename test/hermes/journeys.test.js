import { gzipSync, zipSync } from 'fflate';
import { fitOf } from '@test/fitFiles';
import { forecastFrom } from '@test/forecasts';
import { describeOnHermes } from '@test/hermes';
import { eightHundreds, largestPlan, steadyPlan } from '@test/plans';
import { buildRecording } from '@test/recordings';
import { fileOf, gpxOf, tcxOf } from '@test/xmlFiles';
import { runOnHermes } from '../../scripts/hermes/runOnHermes';
import release from '../releases/1.0.0.json';
import { main } from './journeys';

jest.mock('expo-linking', () => require('../../scripts/hermes/standIns/expoLinking'));

// The first test compiles the app for the VM.
jest.setTimeout(300_000);

/** Gives the VM's result, once it is known to be Node's too. */
async function onBothEngines(journey, input) {
  const onHermes = await runOnHermes('test/hermes/journeys.js', { journey, ...input });
  expect(onHermes).toEqual(JSON.parse(JSON.stringify(await main({ journey, ...input }))));
  return onHermes;
}

const runOn = (day) =>
  buildRecording({
    start: Date.UTC(2026, 4, day, 7),
    stepS: 5,
    legs: [
      { distanceM: 2000, hr: 150, headingDeg: 20 },
      { distanceM: 1000, hr: 160, paceS: 400, gradient: 0.03, headingDeg: 130 },
    ],
  });

const splitSeconds = ({ splits }) => splits.map(({ seconds }) => Math.round(seconds));

describeOnHermes('on the Hermes VM, as on Node', () => {
  const files = [
    fileOf(`\ufeff${gpxOf(runOn(1))}`, 'Côte.gpx'),
    fileOf(tcxOf(runOn(2)), 'run.tcx'),
    { name: 'run.fit', bytes: fitOf(runOn(3)) },
  ];

  test('GPX, TCX, FIT, gzip and ZIP become figures, pages, records and exports that outlast a restart', async () => {
    const inner = zipSync({ 'run.fit.gz': gzipSync(fitOf(runOn(4))) });
    const zip = { name: 'runs.zip', bytes: zipSync({ 'inner.zip': inner }) };
    const cut = fileOf(tcxOf(runOn(5)).slice(0, -50));
    const log = await onBothEngines('files', { files: [...files, zip, cut] });

    expect(log).toMatchObject({ refusals: ['cutOff'], notice: null });
    expect(log.workouts.map(splitSeconds)).toEqual(Array(4).fill([300, 300, 400]));
    expect(log.workouts.map(({ entry }) => entry.favourite)).toEqual([true, false, false, false]);
    expect(log.workouts[0].explanations[2].causes[0].kind).toMatch(/climb/i);
    expect(log.workouts[0].tcx).toContain('<DistanceMeters>1000<');
    expect(log.records.map(({ seconds }) => Math.round(seconds))).toEqual([300, 300, 300, 600, 600, 600]);
  });

  test('a point in month 13 has no time, and is not taken for one in January', async () => {
    const december = gpxOf({ ...runOn(1), start: Date.UTC(2026, 11, 31, 7) });
    const [{ entry }] = (
      await onBothEngines('files', {
        files: [fileOf(december.replace('2026-12-31T07:10:00', '2026-13-01T00:00:00'))],
      })
    ).workouts;
    expect(entry.end - entry.start).toBe(1_000_000);
  });

  test('points that lack a time cost only themselves, also in the middle of a file', async () => {
    const withoutTimes = (day, isLacking) => {
      let row = 0;
      return fileOf(
        gpxOf(runOn(day)).replace(/<time>.*?<\/time>/g, (time) => (isLacking(row++) ? '' : time)),
      );
    };
    const lacking = [(row) => row > 90 && row < 110, (row) => row % 3 === 1 && row < 200 && row > 3];
    const log = await onBothEngines('files', { files: lacking.map((each, k) => withoutTimes(k + 1, each)) });
    expect(log.refusals).toEqual([]);
    expect(log.workouts.map(({ entry }) => entry.activeSeconds)).toEqual([1000, 1000]);
  });

  test('exports are packed into a ZIP that opens again', async () => {
    const sizes = files.map(({ name, bytes }) => [name, bytes.length]);
    expect(await onBothEngines('packing', { files })).toEqual(sizes);
  });

  test.each(['healthKit', 'healthConnect'])('%s gives its workouts, splits and records', async (store) => {
    const { workouts, records } = await onBothEngines(store);
    expect(workouts.map(({ entry, splits }) => [entry.id, entry.hasRoute, splits.length])).toEqual([
      ['newer', true, 2],
      ['older', true, 2],
    ]);
    expect(records.filter(({ distanceKey }) => distanceKey === '2k')).toMatchObject([
      { workoutId: 'newer', rank: 1, seconds: expect.closeTo(600, 0) },
      { workoutId: 'older', rank: 2, seconds: expect.closeTo(660, 0) },
    ]);
  });

  test('the hours are scored through a clock change', async () => {
    const forecast = forecastFrom('2027-03-28T00:00+01:00', (hour) => hour === 13 && { feelsC: 31 });
    const [run] = await onBothEngines('scores', { forecast, now: Date.parse('2027-03-28T00:10+01:00') });
    expect(run.today.hours).toHaveLength(23);
    expect(run.today.hours[13]).toMatchObject({ score: 7, reason: 'heat' });
  });

  test.each(['en-US', 'es-ES', 'nl-NL', 'de-DE', 'fr-FR'])(
    'plans are saved and worded in %s',
    async (locale) => {
      const plans = [eightHundreds(), largestPlan(), steadyPlan({ targetLow: 300 })];
      const { problems, totals, messages } = await onBothEngines('plans', { plans, locale });
      expect(problems.map(({ length }) => length > 0)).toEqual([false, false, true]);
      expect(totals.map(({ steps }) => steps)).toEqual([2500, 14]);
      expect(messages[1].summary).toMatch(/^6\s×\s800\sm/);
    },
  );

  test('what 1.0.0 stored opens', async () => {
    const kept = Object.entries(release.files).map(([name, text]) => [name, Buffer.from(text, 'base64')]);
    const opened = await onBothEngines('release', { rows: release.rows, files: Object.fromEntries(kept) });
    expect([opened.entries.length, opened.plans.length, opened.setAside]).toEqual([4, 2, []]);
  });
});
