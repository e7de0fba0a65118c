import { useEffect, useState } from 'react';
import { Animated, Dimensions } from 'react-native';
import { createStore } from 'zustand';
import { hapticTick } from '@/shared/touchFeedback';
import { moveTo, listDropSlots } from '../draft/moving';

/** The page scrolls by itself while the finger is this near to the top or the bottom of the window. */
const SCROLL_ZONE = { top: 140, bottom: 70 };
const SCROLL_STEP = 10;
const FRAME_MS = 16;

// Not react-native-draggable-flatlist: it is flat and takes over scrolling, while blocks move within and
// between sets on a page that must still scroll. Only the grips take the gesture.
function createDragging(changeSets, page) {
  const views = new Map();
  const shift = new Animated.Value(0);
  const marker = new Animated.Value(0);
  const held = createStore(() => ({ key: null }));
  let sets = [];
  let scrollY = 0;
  let drag = null;
  let justEnded = false;

  const measureBox = (key) =>
    new Promise((resolve) =>
      views
        .get(key)
        .measureLayout(views.get('list'), (x, top, width, height) => resolve({ top, bottom: top + height })),
    );

  async function placed(slot) {
    const box = await measureBox(slot.beforeKey ?? slot.afterKey);
    return { slot, y: slot.beforeKey ? box.top : box.bottom };
  }

  function follow() {
    if (!drag?.places) return;
    const moved = drag.fingerY - drag.startY + scrollY - drag.startScrollY;
    const leadingEdge = moved + (moved > 0 ? drag.box.bottom : drag.box.top);
    const distance = (place) => Math.abs(place.y - leadingEdge);
    const nearest = drag.places.reduce((best, place) => (distance(place) < distance(best) ? place : best));
    if (nearest !== drag.nearest) hapticTick();
    drag.nearest = nearest;
    shift.setValue(moved);
    marker.setValue(nearest.y);
  }

  function scrollAtEdges() {
    const moved = drag.fingerY - drag.startY;
    const up = moved < 0 && drag.fingerY < SCROLL_ZONE.top;
    const down = moved > 0 && drag.fingerY > Dimensions.get('window').height - SCROLL_ZONE.bottom;
    const edge = drag.nearest === drag.places?.at(up ? 0 : -1);
    if ((up || down) && !edge)
      page.current.scrollTo({ y: scrollY + (up ? -1 : 1) * SCROLL_STEP, animated: false });
  }

  function end(isDropped) {
    if (!drag) return;
    const { key, nearest, timer } = drag;
    drag = null;
    clearInterval(timer);
    justEnded = true;
    setTimeout(() => (justEnded = false));
    shift.setValue(0);
    held.setState({ key: null });
    if (isDropped && nearest) changeSets((current) => moveTo(current, key, nearest.slot));
  }

  return {
    shift,
    marker,
    held,
    end,
    /** In a browser, letting go of a drag with the mouse is a click too */
    hasJustEnded: () => justEnded,
    /** A ref for the view of a block or a set, or for the 'list' around them */
    refFor: (key) => (view) => void (view ? views.set(key, view) : views.delete(key)),
    arrange: (current) => (sets = current),
    onScroll({ nativeEvent }) {
      scrollY = nativeEvent.contentOffset.y;
      follow();
    },
    async start(key, startY) {
      end(false);
      const started = {
        key,
        startY,
        fingerY: startY,
        startScrollY: scrollY,
        timer: setInterval(scrollAtEdges, FRAME_MS),
      };
      drag = started;
      const slots = listDropSlots(sets, key).filter((slot) => views.has(slot.beforeKey ?? slot.afterKey));
      const [box, ...places] = await Promise.all([measureBox(key), ...slots.map(placed)]);
      if (drag !== started) return;
      Object.assign(drag, { box, places });
      follow();
      held.setState({ key });
    },
    move(fingerY) {
      if (drag) drag.fingerY = fingerY;
      follow();
    },
  };
}

/** Drag to reorder, for the editor's blocks and sets. `page` is a ref to the scroll view that holds them. */
export function useDragging(sets, changeSets, page) {
  const [dragging] = useState(() => createDragging(changeSets, page));
  useEffect(() => void dragging.arrange(sets), [dragging, sets]);
  useEffect(() => () => dragging.end(false), [dragging]);
  return dragging;
}
