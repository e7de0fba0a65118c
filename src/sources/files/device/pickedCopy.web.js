export const pickedCopy = ({ file, uri }) => ({
  size: file.size,
  read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  release: () => URL.revokeObjectURL(uri),
});
