import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { panels, space } from '@/shared/theme';

/** The width inside a card on a page. It is known without measuring, so a chart is drawn once. */
export function usePlotSize() {
  const { width, textScale } = useLayoutMetrics();
  return { width: width - 2 * (panels.page.padding + panels.card.borderWidth + space.md), textScale };
}
