const RANGE = 36 ** 6;

/** Six characters that tell one text from another. No protection against someone who wants them to match. */
export function hashText(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index++) hash = (hash * 131 + text.charCodeAt(index)) % RANGE;
  return hash.toString(36);
}
