/** A file in memory, as the picker gives one. */
export const asPicked = ({ name = 'all.zip', bytes }) => ({
  name,
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** For an import that no one watches, stops or answers. */
export const NO_SCREEN = { onProgress() {}, isStopped: () => false, ask: async () => null };
