/** @typedef {{name: string, size: number, parts: Record<string, Uint8Array>}} RecordedInput The parts of a file that were read */

const toKey = (offset, length) => `${offset}+${length}`;

/** The same input, which notes each read in `recorded`. */
export const recordReads = (input, recorded) => ({
  ...input,
  read: async (offset, length) => (recorded.parts[toKey(offset, length)] = await input.read(offset, length)),
});

/** @param {RecordedInput} recorded */
export const replayReads = ({ name, size, parts }) => ({
  name,
  size,
  read: async (offset, length) =>
    parts[toKey(offset, length)] ?? Promise.reject(new Error('Node did not read this')),
});
