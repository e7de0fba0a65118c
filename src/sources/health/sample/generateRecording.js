import { layCourse } from './course';
import { seededRandom, createWave } from './waves';

const HOME = { lat: 52.06, lon: 5.33 };
const METRES_A_DEGREE = 111_195;
const STEADY_HR = { run: 152, cycle: 138, walk: 102, swim: 132, other: 118 };

/** Each sport's sensors, as functions of the moment: its speed, its gradient and a wobble around 0. */
const SENSORS = {
  run: {
    cadence: ({ speed, wobble }) => Math.round(146 + 7.5 * speed + 1.5 * wobble),
    runPower: ({ speed, gradient, wobble }) => Math.round(76 * speed * (1 + 4.5 * gradient) + 5 * wobble),
    stride: ({ speed, wobble }) => (60 * speed) / (146 + 7.5 * speed + 1.5 * wobble),
    gct: ({ speed, wobble }) => Math.round(360 - 33 * speed - 3 * wobble),
    vertOsc: ({ speed, wobble }) => 7.4 + 0.4 * speed - 0.15 * wobble,
  },
  cycle: {
    speed: ({ speed }) => speed,
    cyclePower: ({ gradient, wobble }) => Math.max(0, Math.round(185 + 2600 * gradient + 16 * wobble)),
    cycleCadence: ({ gradient, wobble }) => Math.round(87 - 220 * gradient + 3 * wobble),
  },
  walk: { cadence: ({ speed, wobble }) => Math.round(72 + 28 * speed + 1.5 * wobble) },
};

/** @returns {import('@/domain/workout/shapes').WorkoutHeader} */
export function generateHeader({
  id,
  sport,
  start,
  activeSeconds,
  distanceM = null,
  indoor = false,
  stops = [],
  copiedBy,
}) {
  const stoppedS = stops.reduce((sum, stop) => sum + stop.seconds, 0);
  return {
    id,
    sourceId: copiedBy ?? 'sample-watch',
    sourceName: copiedBy ?? 'Watch',
    fromWatch: !copiedBy,
    sport,
    indoor,
    start,
    end: start + (activeSeconds + stoppedS) * 1000,
    utcOffsetMin: null,
    activeSeconds,
    distanceM,
    avgHr: null,
  };
}

/**
 * The same recording for the same recipe.
 * @param {import('./recipes').Recipe} recipe
 * @returns {import('@/domain/workout/shapes').Recording}
 */
export function generateRecording(recipe) {
  const blank = { ...generateHeader(recipe), series: {}, pauses: [], breaks: [], laps: [], route: null };
  if (recipe.totalsOnly) return blank;

  const { sport, activeSeconds, indoor, stops = [], everyS = 1 } = recipe;
  const random = seededRandom(recipe.seed);
  const course = layCourse(recipe, random);
  const sway = createWave(random, [
    [173, 0.6],
    [47, 0.4],
  ]);
  const elapsedAt = (activeS) =>
    stops.reduce((sum, stop) => sum + (stop.atS < activeS ? stop.seconds : 0), activeS);

  const sensors = Object.entries(SENSORS[sport] ?? {});
  const count = Math.ceil(activeSeconds / everyS) + 1;
  const column = () => new Float64Array(count);
  const [t, lat, lon, distance, altitude, hr] = Array.from({ length: 6 }, column);
  const readings = sensors.map(column);
  const eastScale = METRES_A_DEGREE * Math.cos((HOME.lat * Math.PI) / 180);

  let step = 1;
  let pulse = STEADY_HR[sport] * 0.68;
  for (let i = 0; i < count; i++) {
    const activeS = Math.min(i * everyS, activeSeconds);
    while (course.activeS[step] < activeS && step < course.activeS.length - 1) step++;
    const stepS = course.activeS[step] - course.activeS[step - 1];
    const part = (activeS - course.activeS[step - 1]) / stepS;
    const [from, to] = [course.points[step - 1], course.points[step]];
    const rise = course.altitude[step] - course.altitude[step - 1];
    const moment = {
      speed: course.stepM / stepS,
      gradient: rise / course.stepM,
      wobble: sway(activeS) + random() - 0.5,
    };

    t[i] = elapsedAt(activeS);
    distance[i] = (step - 1 + part) * course.stepM;
    lon[i] = HOME.lon + (from[0] + (to[0] - from[0]) * part) / eastScale;
    lat[i] = HOME.lat + (from[1] + (to[1] - from[1]) * part) / METRES_A_DEGREE;
    altitude[i] = course.altitude[step - 1] + rise * part + (random() - 0.5) * 0.4;

    // The pulse follows the effort with a lag, drifts up as the workout goes on, and falls in a stop.
    const wanted = STEADY_HR[sport] * course.effort[step] ** 0.6 + 260 * moment.gradient + activeS / 900;
    if (t[i] - t[i - 1] > everyS + 1) pulse -= 16;
    pulse += (wanted - pulse) * (1 - Math.exp(-everyS / 35));
    hr[i] = Math.round(pulse + moment.wobble);
    sensors.forEach(([, read], sensor) => (readings[sensor][i] = read(moment)));
  }

  const columns = [
    ['distance', distance],
    ['hr', hr],
    ...sensors.map(([name], sensor) => [name, readings[sensor]]),
  ];
  if (!indoor) columns.push(['altitude', altitude]);
  return {
    ...blank,
    title: recipe.title,
    series: Object.fromEntries(columns.map(([name, v]) => [name, { t, v }])),
    pauses: stops.map(({ atS, seconds }) => [elapsedAt(atS), elapsedAt(atS) + seconds]),
    laps: recipe.lapsByEffort ? buildEffortLaps(recipe.efforts, course, elapsedAt) : [],
    route: indoor ? null : { t, lat, lon },
  };
}

function buildEffortLaps(efforts, course, elapsedAt) {
  const activeAt = (metres) => course.activeS[Math.round(metres / course.stepM)];
  return efforts.map(({ toM, rest = false, step }, index) => {
    const fromM = efforts[index - 1]?.toM ?? 0;
    const [fromS, toS] = [activeAt(fromM), activeAt(toM)];
    return {
      startS: elapsedAt(fromS),
      endS: elapsedAt(toS),
      activeSeconds: toS - fromS,
      distanceM: toM - fromM,
      rest,
      ...(step && { step }),
    };
  });
}
