const LINE_BREAKS = /\s*[\n\r\v\f\u0085\u2028\u2029]\s*/g;
/** Embeddings, overrides and isolates: left open, they reach past the end of the text. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Makes a name or title safe to stand among other words: one line, and its direction ends where it does. */
export function toInlineText(text) {
  const line = text.replace(LINE_BREAKS, ' ').replace(DIRECTION_CONTROLS, '');
  return RIGHT_TO_LEFT.test(line) ? `\u2068${line}\u2069` : line;
}
