import { createContext, useMemo, useRef } from 'react';
import { useReducedMotion } from '@/shared/hooks/useReducedMotion';

/**
 * @typedef {object} PageScroll How the parts of a workout's page move it and follow it.
 * @property {(y: number) => void} scrollTo
 * @property {(view: object, roomAbove: number) => void} scrollToView
 * @property {(view: object, onTop: (top: number) => void) => void} measureTop How far below the screen's top it is
 * @property {(listener: () => void) => () => void} subscribe To scrolling. Returns what ends it
 */

/** @type {import('react').Context<PageScroll>} */
export const PageScrollContext = createContext(null);

/** @returns {{pageScroll: PageScroll, scrollViewProps: object}} */
export function usePageScroll() {
  const scrollView = useRef(null);
  const offsetY = useRef(0);
  const listeners = useRef(new Set());
  const animated = !useReducedMotion();

  const pageScroll = useMemo(() => {
    // Places on the screen lag behind a drag on iOS, so this measures within the content.
    const measureY = (view, onY) =>
      view.measureLayout(scrollView.current.getInnerViewRef(), (x, y) => onY(y));
    const scrollTo = (y) => scrollView.current?.scrollTo({ y, animated });
    return {
      scrollTo,
      scrollToView: (view, roomAbove) => measureY(view, (y) => scrollTo(y - roomAbove)),
      measureTop: (view, onTop) => measureY(view, (y) => onTop(y - offsetY.current)),
      subscribe(listener) {
        listeners.current.add(listener);
        return () => listeners.current.delete(listener);
      },
    };
  }, [animated]);

  function onScroll({ nativeEvent }) {
    offsetY.current = nativeEvent.contentOffset.y;
    listeners.current.forEach((listener) => listener());
  }

  return { pageScroll, scrollViewProps: { ref: scrollView, scrollEventThrottle: 16, onScroll } };
}
