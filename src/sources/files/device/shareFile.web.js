export { sweepAtLaunch, sweepExports } from './exportCache';

/** Long enough for any browser to have started the download. */
const KEPT_MS = 60_000;

export async function shareFile({ name, bytes, mimeType }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}
