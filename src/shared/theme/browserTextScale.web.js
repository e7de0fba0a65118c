/** The browser's text size setting, which pixel sizes would ignore. */
export const BROWSER_TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
