export { sweepAtLaunch, sweepExports } from './exportCache';

/** Long enough for any browser to have started the download. */
const KEPT_MS = 60_000;
const CHUNKS_A_BLOB = 256;

/** @returns {import('./shareFile').OutgoingFile} */
export async function createOutgoingFile({ name, mimeType }) {
  const [blobs, chunks] = [[], []];
  return {
    append(bytes) {
      // A browser can move a Blob to disk, but not an array.
      if (chunks.push(bytes) === CHUNKS_A_BLOB) blobs.push(new Blob(chunks.splice(0)));
    },
    async share() {
      const href = URL.createObjectURL(new Blob([...blobs, ...chunks], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
    },
    discard() {},
  };
}

export async function shareFile({ bytes, ...description }) {
  const file = await createOutgoingFile(description);
  file.append(bytes);
  await file.share();
}
