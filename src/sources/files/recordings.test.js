import { readFileSync } from 'node:fs';
import { analyse } from '@/domain/workout/analysis/analyse';
import { findMedian } from '@/domain/workout/columns';
import { buildDetail } from '@/domain/workout/detail/buildDetail';
import { buildSplits } from '@/domain/workout/splits/splits';
import { describeWithOutsideFiles, outsidePath } from '@test/outsideFiles';
import { readWorkoutFile } from './readWorkoutFile';

const read = (name) => readFileSync(outsidePath('recordings', name));

describeWithOutsideFiles('real recordings agree with their devices', () => {
  const files = [];
  beforeAll(async () => {
    for (const expected of JSON.parse(read('expected.json'))) {
      const recordings = await readWorkoutFile({ name: expected.file, bytes: read(expected.file) });
      const analysis = analyse(recordings[0]);
      files.push({ expected, recordings, analysis, summary: analysis.summary });
    }
  });

  /** The files that state a figure and whose own is further from it than allowed. */
  function misses(field, allowedFor) {
    const stating = files.filter(({ expected }) => expected[field] !== null);
    expect(stating.length).toBeGreaterThan(0);
    return stating
      .filter(
        ({ expected, summary }) => !(Math.abs(summary[field] - expected[field]) <= allowedFor(expected)),
      )
      .map(({ expected, summary }) => `${expected.file}: ${summary[field]}, not ${expected[field]}`);
  }

  test('on the workouts and their sport', () => {
    for (const { expected, recordings, summary } of files) {
      const { file, workouts, sport } = expected;
      expect([file, recordings.length, sport && summary.sport]).toEqual([file, workouts, sport]);
    }
  });

  test.each(['activeSeconds', 'distanceM'])('on %s within 0.1%, or 3% where it is derived', (field) => {
    expect(misses(field, (expected) => expected[field] * (expected.derived ? 0.03 : 0.001))).toEqual([]);
  });

  test('on heart rate within 2', () => {
    expect(misses('avgHr', () => 2)).toEqual([]);
  });

  test('on each split within 3 s', () => {
    const gaps = files.flatMap(({ expected: { splitM, splitSeconds }, analysis }) => {
      const splits = splitM && buildSplits(buildDetail(analysis), { unitM: splitM });
      return (splitSeconds ?? []).map((seconds, index) => Math.abs(splits[index].seconds - seconds));
    });
    expect(gaps.length).toBeGreaterThan(0);
    expect(Math.max(...gaps)).toBeLessThanOrEqual(3);
  });

  test('on climbs of 50 m or more within a median 10%', () => {
    const hilly = files.filter(({ expected }) => expected.ascentM >= 50);
    const errors = hilly.map(({ expected, summary }) =>
      Math.abs(summary.elevationGainM / expected.ascentM - 1),
    );
    expect(findMedian(errors)).toBeLessThanOrEqual(0.1);
  });

  test('on laps, and on the heart rate that a strap stored under water', () => {
    const [run, swim] = [/fr965/, /pool/].map((name) =>
      files.find(({ expected }) => name.test(expected.file)),
    );
    expect(run.recordings[0].laps).toHaveLength(12);
    expect(Math.abs(analyse({ ...swim.recordings[0], avgHr: null }).summary.avgHr - 142)).toBeLessThan(5);
  });
});
