const TARGET = { kind: 'pace', low: 230, high: 240 };
/** 3:52, 3:51, 3:55, 3:56 and 4:06 a kilometre: the last is too slow. */
const REP_SECONDS = [185.6, 184.8, 188, 188.8, 196.8];

const lap = (distanceM, seconds, step) => ({
  distanceM,
  seconds,
  step: { label: null, goal: null, target: null, round: 1, repeat: 1, outcome: 'done', ...step },
});

/** The recipe of a run that the watch guided: 5 × 800 m at 3:50–4:00, with 2 minutes between them. */
export function buildGuidedRun() {
  const reps = REP_SECONDS.flatMap((seconds, index) => [
    lap(800, seconds, { kind: 'work', goal: { distanceM: 800 }, target: TARGET, repeat: index + 1 }),
    lap(280, 120, { kind: 'recovery', goal: { seconds: 120 }, repeat: index + 1 }),
  ]);
  const laps = [
    lap(2000, 686, { kind: 'warmup' }),
    ...reps.slice(0, -1),
    lap(1500, 600, { kind: 'cooldown', goal: { seconds: 600 } }),
  ];
  const [distanceM, activeSeconds] = [8620, 2710];
  let toM = 0;
  const efforts = laps.map((each) => ({
    toM: (toM += each.distanceM),
    speed: each.distanceM / each.seconds / (distanceM / activeSeconds),
    seconds: each.seconds,
    rest: each.step.kind === 'recovery',
    step: each.step,
  }));
  // The title is a user's own words, so it is the same in every language.
  return {
    sport: 'run',
    title: 'Tuesday 800s',
    distanceM,
    activeSeconds,
    hillM: 4,
    efforts,
    lapsByEffort: true,
  };
}
