import { nameWorkout } from '@/locale/words/nameWorkout';
import { describeFigures } from '../heading/describeFigures';
import { describeMedals } from '../heading/describeMedals';
import { describeStory } from '../story/storyText';
import { describeWeather } from '../weather/describeWeather';
import { joinParts, listRows } from './listRows';

function wordWeather(hour, format, t) {
  const { temperature, feels, wind, sky } = describeWeather(hour, 'text', format, t);
  return joinParts([temperature, feels, wind, ...sky]);
}

/** What the picture and the text both say. It names no place, and no source, whose name may be the user's own. */
export function describeForSharing({ entry, detail, hours }, format, t) {
  const { start, utcOffsetMin } = entry;
  const [medal] = describeMedals(entry, format, t);
  return {
    name: nameWorkout(entry, t),
    when: joinParts([format.shortDayInYear(start, utcOffsetMin), format.time(start, utcOffsetMin)]),
    ...(detail ? describeStory(detail, hours, format, t) : { headline: null, facts: [] }),
    medal: medal && joinParts([medal.name, medal.time]),
    weather: hours && wordWeather(hours[0], format, t),
  };
}

/** A workout as a message, in short lines that need no fixed-width font. */
export function writeMessage(workout, { withNote, credit }, format, t) {
  const { name, when, headline, facts, medal, weather } = describeForSharing(workout, format, t);
  const { lead, large, quiet } = describeFigures(workout.entry, workout.detail, format, t);
  const paragraphs = [
    [name, when],
    [joinParts([lead, ...large].map(({ text }) => text)), joinParts(quiet.map(({ text }) => text)), medal],
    [headline, ...facts],
    [withNote && workout.entry.note],
    [weather, weather && credit],
    workout.detail ? listRows(workout.detail, format, t) : [],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
