import { findBaseType } from './fieldValues';
import { MESSAGES, RECORD, RECORD_FIELDS, TIMESTAMP } from './profile';

/**
 * @typedef {object} Layout What a definition says of the messages that follow it.
 * @property {Uint8Array} definition
 * @property {number} size
 * @property {boolean} isLittleEndian
 * @property {boolean} isRecord
 * @property {number} timeAt Where the timestamp lies in a message, or -1
 * @property {(typeof MESSAGES)[number]} [kind] For a message that becomes an object
 * @property {{at: number, size: number, type: import('./fieldValues').BaseType}[]} fields Those that the app reads,
 *   each with its entry in the profile
 * @property {number[]} rows The records that have this layout
 * @property {number[]} starts Where their bytes begin
 */

const DEVELOPER_FIELDS = 0x20;
const FIRST_FIELD = 6;

/** Where the definition that begins here ends. NaN if the bytes end first. */
export function findDefinitionEnd(bytes, at) {
  const end = at + FIRST_FIELD + 3 * bytes[at + FIRST_FIELD - 1];
  return bytes[at] & DEVELOPER_FIELDS ? end + 1 + 3 * bytes[end] : end;
}

/** A definition's fields, the developers' last. Each is three bytes: its number, its size, and its type or developer. */
function listFields(definition) {
  const fields = [];
  const ownEnd = FIRST_FIELD + 3 * definition[FIRST_FIELD - 1];
  let at = 0;
  for (let i = FIRST_FIELD; i + 2 < definition.length; i += 3) {
    if (i === ownEnd) i++;
    const size = definition[i + 1];
    fields.push({ number: definition[i], size, at, code: definition[i + 2], isDevelopers: i > ownEnd });
    at += size;
  }
  return { fields, size: at };
}

function planColumn({ number, size, at, code, isDevelopers }, descriptions) {
  const description = isDevelopers && descriptions.get(`${code} ${number}`);
  if (isDevelopers && !description?.name) return [];
  const rank = RECORD_FIELDS.findIndex((known) =>
    description ? known.name === description.name : known.number === number,
  );
  const type = findBaseType(description ? description.type : code, size);
  if (rank < 0 || !type) return [];
  const { column, isPacked } = RECORD_FIELDS[rank];
  const { scale, offset = 0 } = description || RECORD_FIELDS[rank];
  return isPacked && size !== 3 ? [] : { at, type, column, isPacked, scale: scale || 1, offset, rank };
}

function planProperty({ number, size, at, code }, kind) {
  const known = kind.fields[number];
  const type = findBaseType(code, size);
  return type ? { at, size, type, name: known[0], convert: known[1] } : [];
}

/**
 * @param {Uint8Array} definition With its header
 * @param {Map<string, object>} descriptions The developers' fields so far, by "developer number"
 * @returns {Layout}
 */
export function readLayout(definition, descriptions) {
  const isLittleEndian = definition[2] === 0;
  const number = isLittleEndian ? definition[3] | (definition[4] << 8) : (definition[3] << 8) | definition[4];
  const { fields, size } = listFields(definition);
  const time = fields.find((field) => field.number === TIMESTAMP && field.size === 4 && !field.isDevelopers);
  const [isRecord, kind] = [number === RECORD, MESSAGES[number]];
  return {
    definition,
    size,
    isLittleEndian,
    isRecord,
    timeAt: time?.at ?? -1,
    kind,
    fields: isRecord
      ? fields
          .flatMap((field) => planColumn(field, descriptions))
          .sort((a, b) => a.rank - b.rank || a.at - b.at)
      : fields
          .filter((field) => !field.isDevelopers && kind?.fields[field.number])
          .flatMap((field) => planProperty(field, kind)),
    rows: [],
    starts: [],
  };
}

/** A compressed header holds the time, so a message that would begin with its timestamp goes without it. */
export const dropTimestamp = (layout) => ({
  ...layout,
  size: layout.size - 4,
  timeAt: -1,
  fields: layout.fields.map((field) => ({ ...field, at: field.at - 4 })),
  rows: [],
  starts: [],
});
