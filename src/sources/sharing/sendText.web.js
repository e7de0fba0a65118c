export const hasShareSheet = () => Boolean(navigator.share);

export async function sendText(text) {
  if (!hasShareSheet()) return navigator.clipboard.writeText(text);
  try {
    await navigator.share({ text });
  } catch (error) {
    const wasClosed = error.name === 'AbortError';
    if (!wasClosed) throw error;
  }
}
