/** The English catalogue is British. */
const SPELLINGS = [
  [/(fav|col|neighb)our/gi, '$1or'],
  [/(met|cent)re(?=s?\b)/gi, '$1er'],
  [/(north|south)-(?=east|west)/gi, '$1'],
  [/(cancel|travel|label)l(?=ed|ing)/gi, '$1'],
];

const respell = (words) => SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), words);

/** Respells a string, or every string of a catalogue. Placeholders keep their names. */
export const toAmericanSpelling = (entry) =>
  typeof entry === 'string'
    ? entry.replace(/{{.*?}}|[^{]+/g, (part) => (part.startsWith('{{') ? part : respell(part)))
    : Object.fromEntries(Object.entries(entry).map(([key, value]) => [key, toAmericanSpelling(value)]));
