import { BROWSER_TEXT_SCALE } from './browserTextScale';
import { ink, typeface } from './tokens';

/** Text that is large already grows less than the rest, so that it still fits. */
function preset(fontFamily, size, line, { maxScale = 2, ...style } = {}) {
  const scale = Math.min(BROWSER_TEXT_SCALE, maxScale);
  return {
    maxScale,
    style: { fontFamily, fontSize: size * scale, lineHeight: line * scale, color: ink.full, ...style },
  };
}

const capitals = { color: ink.soft, textTransform: 'uppercase' };

/** Sans for text, mono for figures, serif for the big moments. */
export const TEXT_PRESETS = {
  giant: preset(typeface.serif, 88, 96, { maxScale: 1, letterSpacing: -2 }),
  score: preset(typeface.serif, 56, 60, { maxScale: 1, letterSpacing: -1.5 }),
  largeFigure: preset(typeface.serif, 38, 44, { maxScale: 1.2, letterSpacing: -0.5 }),
  display: preset(typeface.serif, 32, 38, { maxScale: 1.3 }),
  pageTitle: preset(typeface.serif, 26, 32, { maxScale: 1.3 }),
  statement: preset(typeface.serif, 21, 27, { maxScale: 1.5 }),
  title: preset(typeface.heavy, 34, 40, { maxScale: 1.1, letterSpacing: -0.8 }),
  name: preset(typeface.heavy, 28, 34, { maxScale: 1.2, letterSpacing: -0.6 }),
  heading: preset(typeface.heavy, 22, 28, { maxScale: 1.4, letterSpacing: -0.4 }),
  body: preset(typeface.regular, 15, 21),
  strong: preset(typeface.semibold, 15, 21),
  small: preset(typeface.regular, 13, 18, { color: ink.soft }),
  smallStrong: preset(typeface.semibold, 13, 18),
  caption: preset(typeface.regular, 12, 16, { color: ink.soft, maxScale: 1.2 }),
  label: preset(typeface.semibold, 12, 16, { ...capitals, letterSpacing: 1.1, maxScale: 1.6 }),
  tabLabel: preset(typeface.semibold, 12, 16, { maxScale: 1, letterSpacing: -0.1 }),
  bigFigure: preset(typeface.mono, 21, 27, { maxScale: 1.5, letterSpacing: -0.6 }),
  figure: preset(typeface.mono, 15, 21),
  smallFigure: preset(typeface.mono, 12, 16, { color: ink.soft, maxScale: 1.4 }),
};
