import html2canvas from 'html2canvas';

/** As sharp as a phone's own, whatever the screen. */
const SCALE = 3;

export async function capturePicture(view) {
  const canvas = await html2canvas(view, { scale: SCALE, logging: false });
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/png'));
  return new Uint8Array(await blob.arrayBuffer());
}
