export const pickedCopy = ({ file, uri }) => ({
  read: async () => new Uint8Array(await file.arrayBuffer()),
  release: () => URL.revokeObjectURL(uri),
});
