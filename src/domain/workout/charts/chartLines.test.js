import { buildRecording } from '@test/recordings';
import { analyse } from '../analysis/analyse';
import { detailLine, buildOverviewLine, findRobustPaceRange, findRobustRange } from './chartLines';
import { buildDetail } from '../detail/buildDetail';
import { getReadingAt, buildReadings } from './metricReadings';

function withHeartRate(seconds, valueAt, recipe) {
  const recording = buildRecording({ legs: [{ seconds, hr: 150 }], ...recipe });
  recording.series.hr.v = recording.series.hr.t.map(valueAt);
  return analyse(recording);
}
const strapOff = () => withHeartRate(3000, (second) => (second > 900 && second < 1500 ? NaN : 150));

describe('thinning', () => {
  test.each(['distance', 'time'])(
    'four hours by %s are at most 1,000 points, and keep their peaks',
    (axis) => {
      const peaks = { 5001: 199, 9002: 61 };
      const analysis = withHeartRate(14_400, (second) =>
        second % 45 > 25 ? NaN : (peaks[second] ?? 150 + (second % 7)),
      );
      const { y } = detailLine(buildReadings(analysis, 'hr'), axis);
      expect(y.length).toBeLessThanOrEqual(1000);
      expect(y).toEqual(expect.arrayContaining([199, 61]));
    },
  );

  test('a short workout keeps every sample', () => {
    expect(
      detailLine(
        buildReadings(
          withHeartRate(300, () => 150),
          'hr',
        ),
        'time',
      ).y,
    ).toHaveLength(301);
  });
});

describe('gaps', () => {
  test('a silence breaks the line, in detail and on the card', () => {
    const { x, y } = detailLine(buildReadings(strapOff(), 'hr'), 'time');
    expect(x.filter((_, k) => Number.isNaN(y[k]))).toEqual([1500]);
    const card = buildOverviewLine(buildDetail(strapOff()), 'hr');
    const unknownM = card.x.filter((_, k) => Number.isNaN(card.y[k]));
    expect([unknownM[0], unknownM.at(-1)]).toEqual([expect.closeTo(3100, -2.5), expect.closeTo(4900, -2.5)]);
  });

  test('inside one there is a place but no value', () => {
    expect(getReadingAt(buildReadings(strapOff(), 'hr'), 'distance', 4000)).toEqual({
      x: expect.closeTo(4000),
      distance: expect.closeTo(4000),
      time: expect.closeTo(1200),
      value: null,
    });
  });

  test('standing has no pace', () => {
    const legs = [{ seconds: 300 }, { seconds: 120, speedMs: 0 }, { seconds: 300 }];
    expect(
      getReadingAt(buildReadings(analyse(buildRecording({ legs })), 'speed'), 'time', 360).value,
    ).toBeNull();
  });
});

describe('readings', () => {
  test('give the minimum, the average and the maximum, and the sample at a point', () => {
    const readings = buildReadings(
      withHeartRate(1000, (second) => 100 + second / 10),
      'hr',
    );
    expect(readings).toMatchObject({ min: 100, average: expect.closeTo(150, 0), max: 200 });
    expect(getReadingAt(readings, 'distance', 1000)).toMatchObject({ value: 130, time: 300 });
  });

  test('go by time alone without a track', () => {
    const analysis = withHeartRate(1000, () => 150, { without: ['route', 'distance'] });
    expect(getReadingAt(buildReadings(analysis, 'hr'), 'time', 500)).toMatchObject({
      value: 150,
      distance: null,
    });
    expect(buildOverviewLine(buildDetail(analysis), 'hr')).toMatchObject({ axis: 'time', length: 1000 });
    expect(buildReadings(analysis, 'speed')).toBeNull();
  });

  test('take speed from a sensor where there is one, else from the track', () => {
    const fastest = (leg) =>
      buildReadings(analyse(buildRecording({ legs: [{ distanceM: 1000, speedMs: 3, ...leg }] })), 'speed')
        .max;
    expect([fastest({ speed: 3.2 }), fastest({ speed: 0 }), fastest()]).toEqual([
      3.2,
      expect.closeTo(3),
      expect.closeTo(3),
    ]);
  });
});

describe('the scale', () => {
  const usual = Array.from({ length: 500 }, (_, k) => 140 + (k % 21));

  test('is not flattened by one bad sample', () => {
    expect(findRobustRange([...usual, 245, 30, NaN])).toEqual([140, 160]);
  });

  test('of pace is not flattened by standing about', () => {
    const speeds = [...Array(80).fill(3), ...Array(10).fill(4), ...Array(10).fill(0.4), 0];
    expect(findRobustPaceRange(speeds)).toEqual([expect.closeTo(3 / 2.2), 4]);
  });

  test('keeps a true peak', () => {
    expect(findRobustRange([...usual, 171])).toEqual([140, 171]);
  });
});
