import { getSportTraits } from '@/domain/sports';
import { convertToSteps } from '@/domain/workout/analysis/5-sensors/cadence';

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

/** The short ones are also parts of other words: Liverpool, Spinningfields, Aspinall. */
const INDOOR_WORDS =
  /indoor|treadmill|virtual|lap.?swim|elliptical|zwift|trainer.?road|rouvy|whoosh|peloton|\b(spin(ning)?|pool(swim(ming)?)?)\b/;

/** Takes a sport's or an app's name. A virtual ride has a route, but not one where the rider was. */
export const isIndoorName = (name) =>
  INDOOR_WORDS.test(name.replace(/([a-z])([A-Z])|_/g, '$1 $2').toLowerCase());

/**
 * Gives a recording without a sport its sport, which decides what its cadence and power mean.
 * One that has a sport stays as it is.
 * @param {import('@/domain/workout/shapes').Recording} recording
 */
export function withSport(recording, sport) {
  if (recording.sport || !sport) return recording;
  const { cadence, cyclePower: power, ...series } = recording.series;
  const { onFoot } = getSportTraits(sport);
  if (cadence)
    series[sport === 'cycle' ? 'cycleCadence' : 'cadence'] = onFoot
      ? convertToSteps(cadence, sport)
      : cadence;
  if (power) series[onFoot ? 'runPower' : 'cyclePower'] = power;
  return { ...recording, sport, series };
}
