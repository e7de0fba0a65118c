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

/**
 * The wanted ones of a definition's fields, and the size and timestamp of its messages. A field is three bytes: its
 * number, its size, and its type or developer. The developers' come last.
 */
function listFields(definition, isRecord, kind) {
  const fields = [];
  const ownEnd = FIRST_FIELD + 3 * definition[FIRST_FIELD - 1];
  let at = 0;
  let timeAt = -1;
  for (let i = FIRST_FIELD, end = definition.length - 2; i < end; i += 3) {
    if (i === ownEnd) i++;
    const number = definition[i];
    const size = definition[i + 1];
    const isDevelopers = i > ownEnd;
    if (number === TIMESTAMP && size === 4 && !isDevelopers && timeAt < 0) timeAt = at;
    if (isRecord || (kind?.fields[number] && !isDevelopers))
      fields.push({ number, size, at, code: definition[i + 2], isDevelopers });
    at += size;
  }
  return { fields, size: at, timeAt };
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
  const [isRecord, kind] = [number === RECORD, MESSAGES[number]];
  const { fields, size, timeAt } = listFields(definition, isRecord, kind);
  return {
    definition,
    size,
    isLittleEndian,
    isRecord,
    timeAt,
    kind,
    fields: isRecord
      ? fields
          .flatMap((field) => planColumn(field, descriptions))
          .sort((a, b) => a.rank - b.rank || a.at - b.at)
      : fields.flatMap((field) => planProperty(field, kind)),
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
