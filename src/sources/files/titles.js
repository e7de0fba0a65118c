const MAX_TITLE = 255;

const ID = /\b[\da-f-]{16,}\b/g;
const FILE_NAME = /\.(?:gpx|tcx|fit|xml|kml|csv|json|gz|zip)$/i;

/** What devices and apps make up names from, in the app's five languages. */
const STOCK_WORDS = [
  // Placeholders
  'untitled|unnamed|unknown|no|name|none|null|undefined|new|my|current|active|default|imported|recorded|on|at',
  'track|tracklog|trk|log|route|activity|workout|move|gps|gpx|tcx|fit|file|export|other',
  'ohne|titel|unbenannt|aktivität|naamloos|activiteit|sans|titre|activité|trace|sin|título|actividad',
  // A sport and nothing more
  'run|running|ride|cycling|biking|bike|walk|walking|hike|hiking|swim|swimming',
  'lauf|laufen|radfahren|gehen|wandern|schwimmen|hardlopen|fietsen|wandelen|zwemmen',
  'course|à|pied|vélo|cyclisme|marche|natation|carrera|correr|ciclismo|caminar|natación',
  // Dates and times
  't|z|am|pm|utc|gmt|st|nd|rd|th|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?',
  '(?:jan|febr?)(?:uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|oct(?:ober)?|(?:sept?|nov|dec)(?:ember)?',
];
const STOCK_WORD = new RegExp(`^(?:${STOCK_WORDS.join('|')})?$`);
const BETWEEN_WORDS = /[\s\d!-/:-@[-`{-~–—]+/;

/** On one line, and no longer than any service allows. Undefined if it is empty. */
export const tidyTitle = (text) =>
  [
    ...text
      .slice(0, 4 * MAX_TITLE)
      .replace(/\s+/g, ' ')
      .trim(),
  ]
    .slice(0, MAX_TITLE)
    .join('') || undefined;

/** A name that a person gave. Undefined for a timestamp, an id, a file's name, a placeholder or a bare sport. */
export function parseTitle(text) {
  const title = tidyTitle(text);
  if (!title || FILE_NAME.test(title)) return undefined;
  const words = title.toLowerCase().replace(ID, '').split(BETWEEN_WORDS);
  return words.every((word) => STOCK_WORD.test(word)) ? undefined : title;
}
