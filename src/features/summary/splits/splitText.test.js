import { speak } from '@test/locales';
import { buildRecording, weatherHours } from '@test/recordings';
import { analyse } from '@/domain/workout/analysis/analyse';
import { explainSplits } from '@/domain/workout/splits/explain';
import { buildDetail } from '@/domain/workout/detail/buildDetail';
import { buildSplits } from '@/domain/workout/splits/splits';
import { t } from '@/locale/i18n';
import { describeRow } from './splitText';

/** The story of the third of five kilometres, the others being flat and eastward at 5:00. */
async function storyOf(
  thirdKm,
  { wind, locale, form = 'text', others, index = 3, after = [], ...recipe } = {},
) {
  const format = await speak(locale);
  const even = { distanceM: 2000, headingDeg: 90, ...others };
  const detail = buildDetail(
    analyse(buildRecording({ legs: [even, ...thirdKm, even, ...after], ...recipe })),
  );
  const hours = wind === undefined ? null : weatherHours({ windMs: wind });
  const rows = buildSplits(detail, { unitM: 1000, hours });
  const table = {
    name: 'splits',
    kind: 'km',
    sport: detail.sport,
    explanations: explainSplits(detail, rows, { hours }),
  };
  return Object.values(describeRow(rows[index - 1], table, form, format, t))
    .flat()
    .join(' ')
    .replace(/\s/g, ' ');
}

const slowKm = { distanceM: 1000, paceS: 330 };

test('a headwind is given as a range, in words too', async () => {
  expect(await storyOf([slowKm], { wind: 4 })).toMatch(/^30 s slower .* The headwind cost about \d+–\d+ s\./);
  expect(await storyOf([slowKm], { wind: 4, form: 'spoken' })).toMatch(
    /^30 seconds slower .* about \d+ to \d+ seconds\./,
  );
});

test.each([
  [{ wind: 0 }, 'Neither hill nor wind explains it.'],
  [{}, 'The hills do not explain it, and the wind is not known.'],
  [{ wind: 0, without: ['altitude'] }, 'The wind does not explain it, and the altitude is not known.'],
  [{ without: ['altitude'] }, 'Without altitude or wind, the cause cannot be told.'],
])('with %j nothing is invented', async (options, reason) => {
  expect(await storyOf([slowKm], options)).toBe(`30 s slower than this workout’s typical km. ${reason}`);
});

test('a walk names the cause without seconds', async () => {
  expect(await storyOf([{ ...slowKm, gradient: 0.03 }], { sport: 'walk' })).toMatch(
    /typical km\. You climbed 30 m\.$/,
  );
});

test('a pause, a crosswind and a turn are told', async () => {
  const [out, back] = [0, 170].map((headingDeg) => ({ distanceM: 500, headingDeg }));
  expect(await storyOf([out, { pauseS: 130 }, back], { wind: 4 })).toBe(
    'About the same as this workout’s typical km. A pause of 2 min 10 s is not counted. There was a crosswind of 4.0 m/s. ' +
      'You were changing direction, so the wind came from several sides.',
  );
});

test('it reads as whole sentences in German', async () => {
  expect(await storyOf([{ distanceM: 1000, paceS: 335, gradient: 0.02 }], { wind: 0, locale: 'de-DE' })).toBe(
    '35 s langsamer als ein typischer Kilometer dieses Trainings. Der Anstieg von 20 m kostete etwa 35 s.',
  );
});

describe('a sentence agrees with its row and its chart', () => {
  test('a short last split is compared by pace', async () => {
    const after = [{ distanceM: 150, paceS: 321 }];
    expect(await storyOf([slowKm], { after, index: 6 })).toBe(
      'At 5:21 /km, slower than this workout’s typical 5:00 /km.',
    );
  });

  test('a climb like the others is told, and not denied', async () => {
    const gradient = 0.06;
    expect(await storyOf([{ ...slowKm, gradient }], { others: { gradient }, wind: 0 })).toMatch(
      /km\. It climbed 60 m, but so did the others\. That leaves 30 s unexplained\.$/,
    );
  });

  test('a steep drop is the whole drop, and not its steepest part', async () => {
    const legs = [-0.14, -0.08].map((gradient) => ({ distanceM: 500, paceS: 330, gradient }));
    expect(await storyOf(legs)).toContain('It dropped 110 m steeply');
  });

  test('a small descent among climbs is less climbing', async () => {
    const others = { gradient: 0.06, paceS: 420 };
    expect(await storyOf([{ distanceM: 1000, gradient: -0.035 }], { others })).toContain(
      'Less climbing than elsewhere saved about 2 min.',
    );
  });

  test('a calm row says how far it went into the wind', async () => {
    const legs = [
      [400, 0],
      [200, 90],
      [400, 180],
    ].map(([distanceM, headingDeg]) => ({ distanceM, headingDeg, paceS: 330 }));
    expect(await storyOf(legs, { wind: 9 })).toMatch(
      /Calm overall, but into the wind for 400 m, which cost about/,
    );
  });

  test('a tailwind among headwinds is a tailwind', async () => {
    const text = await storyOf([{ distanceM: 1000, paceS: 240, headingDeg: 180 }], {
      wind: 6,
      others: { headingDeg: 0 },
    });
    expect(text).toContain('The tailwind saved');
  });

  test('the times of one passage are written alike', async () => {
    expect(await storyOf([{ distanceM: 1000, paceS: 413, gradient: 0.02 }], { wind: 0 })).toMatch(
      /^1 min 53 s slower .* cost about 35 s\. That leaves 1 min 18 s unexplained\.$/,
    );
  });

  test('standing that is all that was lost is told once', async () => {
    const half = { distanceM: 500 };
    expect(await storyOf([half, { seconds: 90, speedMs: 0 }, half])).toBe(
      '90 s slower than this workout’s typical km. You stood for 90 s.',
    );
  });
});
