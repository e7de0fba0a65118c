import { speak } from '@test/locales';
import { buildRecording, weatherHours } from '@test/recordings';
import { analyse } from '@/domain/workout/analysis/analyse';
import { explainSplits } from '@/domain/workout/splits/explain';
import { buildDetail } from '@/domain/workout/detail/buildDetail';
import { buildSplits } from '@/domain/workout/splits/splits';
import { t } from '@/locale/i18n';
import { tellStory } from './splitText';

/** The story of the third of five kilometres, the others being flat and eastward at 5:00. */
async function storyOf(thirdKm, { wind, locale, form = 'text', ...recipe } = {}) {
  const format = await speak(locale);
  const even = { distanceM: 2000, headingDeg: 90 };
  const detail = buildDetail(analyse(buildRecording({ legs: [even, ...thirdKm, even], ...recipe })));
  const hours = wind === undefined ? null : weatherHours({ windMs: wind });
  const rows = buildSplits(detail, { unitM: 1000, hours });
  const table = { kind: 'km', sport: detail.sport, explanations: explainSplits(detail, rows, { hours }) };
  return Object.values(tellStory(rows[2], table, form, format, t))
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
    '35 s langsamer als ein typischer km dieses Trainings. Der Anstieg von 20 m kostete etwa 35 s.',
  );
});
