import { toInstant } from './profile';

/**
 * @typedef {object} BaseType
 * @property {number} size
 * @property {string} getter The DataView's method
 * @property {number} invalid What stands for "no value"
 */

const defineType = (size, name, invalid) => ({ size, getter: `get${name}`, invalid });
const BYTE = defineType(1, 'Uint8', 0xff);
const TEXT = defineType(1, 'Uint8', 0);

/** By the low five bits of a type's number. Whole numbers of 64 bits hold nothing that the app reads. */
const BASE_TYPES = [
  BYTE,
  defineType(1, 'Int8', 0x7f),
  BYTE,
  defineType(2, 'Int16', 0x7fff),
  defineType(2, 'Uint16', 0xffff),
  defineType(4, 'Int32', 0x7fffffff),
  defineType(4, 'Uint32', 0xffffffff),
  TEXT,
  defineType(4, 'Float32', NaN),
  defineType(8, 'Float64', NaN),
  defineType(1, 'Uint8', 0),
  defineType(2, 'Uint16', 0),
  defineType(4, 'Uint32', 0),
  BYTE,
];

/** @returns {BaseType | null} Null if a field of that size cannot hold that type */
export function findBaseType(number, size) {
  const type = BASE_TYPES[number & 0x1f];
  return type && size > 0 && size % type.size === 0 ? type : null;
}

const getBytes = (view, at, size) => new Uint8Array(view.buffer, view.byteOffset + at, size);

function readText(view, at, size) {
  const bytes = getBytes(view, at, size);
  const end = bytes.indexOf(0);
  return new TextDecoder().decode(bytes.subarray(0, end < 0 ? size : end));
}

function readList(view, at, { size, type }, isLittleEndian) {
  if (type.size === 1) return getBytes(view, at, size);
  const list = [];
  for (let i = 0; i < size; i += type.size) list.push(view[type.getter](at + i, isLittleEndian));
  return list;
}

/**
 * A message as an object, without the fields that hold no value. Its lists are as they were written.
 * @param {import('./layout').Layout} layout
 */
export function readMessage(view, at, { fields, kind, isLittleEndian }, seconds) {
  const message = { time: toInstant(seconds) };
  for (let i = 0; i < fields.length; i++) {
    const field = fields[i];
    const { name, convert, type } = field;
    const from = at + field.at;
    if (type === TEXT) message[name] = convert ? undefined : readText(view, from, field.size);
    else if (kind.hasLists) message[name] = readList(view, from, field, isLittleEndian);
    else {
      const value = view[type.getter](from, isLittleEndian);
      if (value !== type.invalid) message[name] = convert ? convert(value) : value;
    }
  }
  return message;
}

/** Reads a field's number at a place. */
const createReader = (view, { type, isPacked }) =>
  isPacked ? (at) => view.getUint16(at, true) | (view.getUint8(at + 2) << 16) : view[type.getter].bind(view);

/**
 * Puts one field of all records of a layout into its column.
 * @param {import('./layout').Layout} layout
 */
export function fillColumn(column, view, field, { rows, starts, isLittleEndian }) {
  const { at, type, scale, offset, isPacked } = field;
  const bytes = getBytes(view, 0, view.byteLength);
  const read = createReader(view, field);
  // Most fields are a byte or two, for which any call is the slow way.
  const isByte = !isPacked && type.getter === 'getUint8';
  const isWord = !isPacked && type.getter === 'getUint16' && isLittleEndian;
  const invalid = isPacked ? 0xffffff : type.invalid;
  // Dividing last gives the same number as its decimals do in an export.
  const shift = offset * scale;
  for (let i = 0, count = rows.length; i < count; i++) {
    const from = starts[i] + at;
    const value = isByte
      ? bytes[from]
      : isWord
        ? bytes[from] + bytes[from + 1] * 256
        : read(from, isLittleEndian);
    if (value !== invalid && value === value) column[rows[i]] = (value - shift) / scale;
  }
}
