import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '../theme';
import { BROWSER_TEXT_SCALE } from '../theme/browserTextScale';

/**
 * Width and text scale for layouts. `room` is the width divided by the text scale: a 390 px phone at 200% text has 195.
 * `isCompact` means that rows of text should stack.
 */
export function useLayoutMetrics() {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(windowWidth, COLUMN_WIDTH);
  const textScale = Math.min(2, fontScale * BROWSER_TEXT_SCALE);
  const room = width / textScale;
  return { width, textScale, room, isCompact: room < 300 };
}
