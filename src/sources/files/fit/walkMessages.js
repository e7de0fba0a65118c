import { FileError } from '../FileError';
import { readMessage } from './fieldValues';
import { dropTimestamp, findDefinitionEnd, readLayout } from './layout';
import { toInstant } from './profile';

const [COMPRESSED, DEFINITION, NO_TIME] = [0x80, 0x40, 0xffffffff];
/** Real files have under a thousand different definitions. */
const MAX_LAYOUTS = 20_000;

/**
 * @typedef {object} Walk How far one FIT file has been read, and what it held.
 * @property {number} at
 * @property {number} count Messages so far
 * @property {'whole' | 'cut' | 'nonsense' | null} ending Null until the walk ends. `cut` is inside a message
 * @property {import('./layout').Layout} [cutLayout] That message's, unless it is a definition
 * @property {Record<string, object[]>} messages By their names in the profile, each with its `recordsBefore`
 * @property {number[]} recordTimes Each record's instant
 * @property {import('./layout').Layout[]} recordLayouts Each knows where its records lie
 */

/** @returns {Walk} */
export const startWalk = (at) => ({
  at,
  count: 0,
  ending: null,
  messages: {},
  recordTimes: [],
  recordLayouts: [],
  seconds: NaN,
  layouts: new Array(16).fill(null),
  knownLayouts: new Map(),
  layoutCount: 0,
  descriptions: new Map(),
});

function noteLayout(walk, layout) {
  if (layout.isRecord) walk.recordLayouts.push(layout);
  return layout;
}

/** Some devices repeat a definition before every message, so each is worked out once. */
function define(walk, definition) {
  const key = String.fromCharCode.apply(null, definition);
  if (!walk.knownLayouts.has(key)) {
    if (++walk.layoutCount > MAX_LAYOUTS) throw new FileError('damaged');
    walk.knownLayouts.set(key, noteLayout(walk, readLayout(definition, walk.descriptions)));
  }
  walk.layouts[definition[0] & 15] = walk.knownLayouts.get(key);
}

function keepMessage(walk, name, message) {
  message.recordsBefore = walk.recordTimes.length;
  (walk.messages[name] ??= []).push(message);
  if (name !== 'developerField') return;
  walk.descriptions.set(`${message.developer} ${message.number}`, message);
  // A description may follow the definition that uses it.
  walk.knownLayouts.clear();
  for (const layout of walk.layouts) if (layout?.isRecord) define(walk, layout.definition);
}

/** Walks on over the messages that begin in the next `byteCount` bytes. None may reach past `end`. */
export function walkMessages(walk, bytes, view, end, byteCount) {
  const { layouts, recordTimes } = walk;
  let { at, count, seconds } = walk;
  for (const stop = Math.min(end, at + byteCount); at < stop; count++) {
    const header = bytes[at];
    let layout;
    let time = NaN;
    if (header & COMPRESSED) {
      layout = layouts[(header >> 5) & 3];
      if (layout?.timeAt === 0) layout = layout.untimed ??= noteLayout(walk, dropTimestamp(layout));
      time = seconds += (header - seconds) & 31;
    } else if (header & DEFINITION) {
      const next = findDefinitionEnd(bytes, at);
      if (!(next <= end)) {
        walk.ending = 'cut';
        break;
      }
      define(walk, bytes.subarray(at, next));
      at = next;
      continue;
    } else layout = layouts[header & 0x2f];

    if (!layout || at + layout.size >= end) {
      walk.ending = layout ? 'cut' : 'nonsense';
      walk.cutLayout = layout;
      break;
    }
    at++;
    if (layout.timeAt >= 0) {
      const stamp = view.getUint32(at + layout.timeAt, layout.isLittleEndian);
      time = seconds = stamp === NO_TIME ? NaN : stamp;
    }
    if (layout.isRecord) {
      layout.rows.push(recordTimes.push(toInstant(time)) - 1);
      layout.starts.push(at);
    } else if (layout.kind) keepMessage(walk, layout.kind.name, readMessage(view, at, layout, time));
    at += layout.size;
  }
  Object.assign(walk, { at, count, seconds });
  if (at >= end) walk.ending = 'whole';
}
