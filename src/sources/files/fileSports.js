/** Tried in order, on the words that apps write in their five languages. */
const SPORT_WORDS = [
  ['other', /motor|wheelchair|ski(?!p)|langlauf|eislauf|skat|snow/],
  ['walk', /walk|hik|trek|wande|gehen|marche|rando|camin|senderis/],
  ['run', /run|jog|treadmill|lauf|hardlo|course.[aà].pied|correr|carrera/],
  ['cycle', /bik|cycl|^(e|virtual|gravel|indoor)?.?ride|mtb|spin|^rad|fahrrad|fiets|wielren|v[eé]lo|cicli/],
  ['swim', /swim|schwimm|zwem|nata[ct]i/],
  [
    'other',
    /other|row|paddl|kayak|canoe|surf|sail|climb|mountaineer|golf|yoga|train|workout|fitness|cardio|ellipt|rid|ball|soccer|tennis/,
  ],
];

const STRAVA_TYPES = new Map([
  ['1', 'cycle'],
  ['4', 'walk'],
  ['9', 'run'],
  ['10', 'walk'],
]);

/** The sport that a file's word means, or null if it means none for certain. */
export function parseSport(word) {
  const name = word.trim().toLowerCase();
  return STRAVA_TYPES.get(name) ?? SPORT_WORDS.find(([, words]) => words.test(name))?.[0] ?? null;
}

/** Takes a sport's or an app's name. A virtual ride has a route, but not one where the rider was. */
export const isIndoorName = (words) =>
  /indoor|treadmill|virtual|spin|lap.?swim|pool|elliptical|zwift|trainer.?road|rouvy|whoosh|peloton/i.test(
    words,
  );

/** No one takes more strides a minute than this, so a higher typical value already counts single steps. */
const MOST_STRIDES = { run: 125, walk: 80 };

function convertToSteps(cadence, sport) {
  let balance = 0;
  const { t, v } = cadence;
  for (let i = 0; i < v.length; i++) if (v[i] > 0) balance += v[i] > MOST_STRIDES[sport] ? 1 : -1;
  return balance > 0 ? cadence : { t, v: v.map((strides) => strides * 2) };
}

/**
 * Gives a recording without a sport its sport, which decides what its cadence and power mean.
 * One that has a sport stays as it is.
 * @param {import('@/domain/workout/shapes').Recording} recording
 */
export function withSport(recording, sport) {
  if (recording.sport || !sport) return recording;
  const { cadence, cyclePower: power, ...series } = recording.series;
  const onFoot = sport in MOST_STRIDES;
  if (cadence)
    series[sport === 'cycle' ? 'cycleCadence' : 'cadence'] = onFoot
      ? convertToSteps(cadence, sport)
      : cadence;
  if (power) series[onFoot ? 'runPower' : 'cyclePower'] = power;
  return { ...recording, sport, series };
}
