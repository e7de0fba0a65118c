import { readFileSync } from 'node:fs';
import { sum } from 'd3-array';
import { speak } from '@test/locales';
import { describeWithOutsideFiles, outsidePath } from '@test/outsideFiles';
import { analyse } from '@/domain/workout/analysis/analyse';
import { buildDetail } from '@/domain/workout/detail/buildDetail';
import { sumStops } from '@/domain/workout/story/facts';
import { findIntervals } from '@/domain/workout/story/intervals';
import { t } from '@/locale/i18n';
import { withSport } from '@/sources/files/fileSports';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { buildLapTable, buildSplitTable } from '../splits/splitTables';
import { describeRow } from '../splits/splitText';
import { describeStory } from './storyText';

const MARATHON = 'garmin-fr620-marathon.tcx';
const MOUNTAIN = 'garmin-fr645-run-6km.fit';

const opened = new Map();
function detailsIn(name, folder = 'recordings') {
  const read = async () => {
    const recordings = await readWorkoutFile({
      name,
      bytes: new Uint8Array(readFileSync(outsidePath(folder, name))),
    });
    return recordings.map((recording) => buildDetail(analyse(withSport(recording, 'run'))));
  };
  if (!opened.has(name)) opened.set(name, read());
  return opened.get(name);
}

async function open(name, { folder, locale } = {}) {
  const [detail] = await detailsIn(name, folder);
  const format = await speak(locale);
  const splits = buildSplitTable(detail, null, format);
  const { headline, facts } = describeStory(detail, null, format, t);
  const plain = (text) => text.replace(/\s/g, ' ');
  return {
    detail,
    format,
    explanations: splits.explanations,
    lines: [headline, ...facts].map(plain),
    readRow: (index) =>
      plain(
        Object.values(describeRow(splits.rows[index - 1], splits, 'text', format, t))
          .flat()
          .join(' '),
      ),
  };
}

describeWithOutsideFiles('the stories of real recordings', () => {
  test('5 × 3 min at 3:54', async () => {
    const { detail, format, lines } = await open('garmin-fr965-run-11km-power-dynamics.fit');
    expect(lines[0]).toBe('5 × 3 min at 3:54');
    const paces = findIntervals(detail).reps.map((rep) => format.tempo(rep.speedMs, 'run').value);
    expect(paces).toEqual(['3:46', '3:44', '3:59', '3:58', '4:03']);
    expect(buildLapTable(detail, null, format).rows).toHaveLength(12);
  });

  test.each([MARATHON, 'run-16km-gps-dropouts.tcx', MOUNTAIN])('%s has no intervals', async (name) => {
    expect(findIntervals((await open(name)).detail)).toBeNull();
  });

  test('the marathon’s halves, its hill, and its mile laps on a phone set to km', async () => {
    const { detail, format, lines } = await open(MARATHON);
    expect(lines).toContain('The halves took 2:08:10 and 2:06:14, at 140 and 143 bpm');
    expect(buildLapTable(detail, null, format).rows).toHaveLength(27);
    const inMiles = await open(MARATHON, { locale: 'en-US' });
    expect(inMiles.lines[2]).toMatch(/^Mile 2 went uphill/);
    expect(buildLapTable(detail, null, inMiles.format).rows).toEqual([]);
  });

  test('standing 90 s is all that km 4 lost', async () => {
    const { detail, explanations } = await open('stood-in-km-4.gpx', { folder: 'inputs' });
    expect(sumStops(detail.stops, 'standing')).toBe(90);
    expect(explanations[3]).toMatchObject({ lostS: 90, causes: [{ of: 'standing', highS: 90 }] });
  });

  test('walking 2 min cost 60 s', async () => {
    const { detail, explanations } = await open('walked-in-km-4.gpx', { folder: 'inputs' });
    expect(sumStops(detail.stops, 'walking')).toBe(120);
    expect(explanations[3].causes).toMatchObject([{ of: 'walking', highS: 60 }]);
  });

  test('walking explains most of km 12', async () => {
    const { lostS, causes } = (await open('strava-run-12km-stops.gpx')).explanations[11];
    expect(causes[0].of).toBe('walking');
    expect(causes[0].highS).toBeGreaterThan(lostS / 2);
  });

  test('on a mountain, the sentences give the heights that the chart shows', async () => {
    const { lines, readRow } = await open(MOUNTAIN);
    expect(lines[2]).toMatch(/^Km 2 went uphill/);
    expect(readRow(4)).toContain('Less climbing than elsewhere');
    expect(readRow(5)).toMatch(/dropped 11[23] m/);
    expect((await open(MOUNTAIN, { locale: 'en-US' })).readRow(1)).toMatch(
      /It climbed 3[23]\d ft, but so did the others/,
    );
  });

  test('65% of what slow splits lost has a cause, and none claims more than it lost', async () => {
    const files = JSON.parse(readFileSync(outsidePath('recordings', 'expected.json'))).map(
      ({ file }) => file,
    );
    const details = (await Promise.all(files.map((name) => detailsIn(name)))).flat();
    const format = await speak();
    const explanations = details
      .filter((detail) => detail.sport === 'run')
      .flatMap((detail) => buildSplitTable(detail, null, format).explanations)
      .filter(Boolean);
    const sumCauses = ({ causes }) => sum(causes, (cause) => cause.highS);
    for (const each of explanations) expect(sumCauses(each)).toBeLessThanOrEqual(Math.abs(each.lostS));
    const slow = explanations.filter(({ lostS }) => lostS >= 20);
    expect(slow.length).toBeGreaterThan(15);
    expect(sum(slow, sumCauses) / sum(slow, ({ lostS }) => lostS)).toBeGreaterThanOrEqual(0.65);
  }, 60_000);
});
