import { buildRecording } from '@test/recordings';
import { analyse } from '../analyse';

const summaryOf = (recipe) => analyse(buildRecording(recipe)).summary;
const about = (value, digits = 0) => expect.closeTo(value, digits);

describe('pauses', () => {
  const half = { distanceM: 15_000, speedMs: 30 / 3.6 };
  const ride = { sport: 'cycle', legs: [half, { pauseS: 600 }, half] };

  test.each([
    ['stated', {}],
    ['found from the active time', { without: ['pauses'] }],
    ['found from the gap', { without: ['pauses', 'totals'] }],
  ])('30 km in 70 min with 10 paused is 30.0 km/h, the pause %s', (_, lacks) => {
    const { summary, clock } = analyse(buildRecording({ ...ride, ...lacks }));
    expect((summary.distanceM / summary.activeSeconds) * 3.6).toBeCloseTo(30, 3);
    expect(clock.pauses).toEqual([[about(1800), about(2400)]]);
  });

  test('distance covered during one does not count', () => {
    const legs = [{ distanceM: 2000 }, { pauseS: 300, movedM: 400 }, { distanceM: 2000 }];
    expect(summaryOf({ legs, without: ['distance', 'totals'] }).distanceM).toBeCloseTo(4000, 0);
  });

  test('nor do samples that go on during one', () => {
    const legs = [
      { seconds: 600, hr: 150 },
      { seconds: 300, speedMs: 1, hr: 90, gradient: 0.1 },
      { seconds: 600, hr: 150 },
    ];
    const summary = summaryOf({ legs, pauses: [[600, 900]], without: ['totals'] });
    expect(summary).toMatchObject({
      activeSeconds: 1200,
      distanceM: about(4000),
      avgHr: about(150),
      elevationGainM: 0,
    });
  });

  test('a shorter active time is found in a standstill where there is no gap', () => {
    const legs = [{ seconds: 600 }, { seconds: 200, speedMs: 0 }, { seconds: 600 }];
    expect(analyse(buildRecording({ legs, activeSeconds: 1200 })).clock.pauses).toEqual([[600, 800]]);
  });

  test('a new track segment is one, however short', () => {
    const legs = [{ seconds: 600 }, { pauseS: 12, movedM: 30 }, { seconds: 600 }];
    const summary = summaryOf({ legs, breaks: [612], without: ['pauses', 'totals', 'distance'] });
    expect(summary).toMatchObject({ activeSeconds: 1200, distanceM: about(4000) });
  });

  test.each([
    ['of 30 s', { pauseS: 30 }, 1230],
    ['of 31 s', { pauseS: 31 }, 1200],
    ['with steady movement, a lost signal,', { pauseS: 120, movedM: 380 }, 1320],
  ])('a gap %s leaves the right active time', (_, gap, activeSeconds) => {
    const legs = [{ seconds: 600 }, gap, { seconds: 600 }];
    expect(summaryOf({ legs, without: ['pauses', 'totals', 'distance'] }).activeSeconds).toBe(activeSeconds);
  });

  test('a stated time is accounted for by the stop, not by the longer lost signal', () => {
    const legs = [
      { seconds: 300 },
      { pauseS: 200, movedM: 660 },
      { seconds: 300 },
      { pauseS: 60 },
      { seconds: 300 },
    ];
    const recording = buildRecording({
      legs,
      activeSeconds: 1100,
      without: ['pauses', 'totals', 'distance'],
    });
    expect(analyse(recording).clock.pauses).toEqual([[about(800), about(860)]]);
  });
});
