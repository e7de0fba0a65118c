import { useTextRoom } from '@/shared/hooks/useTextRoom';
import { panels, space } from '@/shared/theme';

/** The width inside a card on a page. It is known without measuring, so a chart is drawn once. */
export function usePlotSize() {
  const { width, textScale } = useTextRoom();
  return { width: width - 2 * (panels.page.padding + panels.card.borderWidth + space.md), textScale };
}
