/** A phone scales text by itself. */
export const BROWSER_TEXT_SCALE = 1;
