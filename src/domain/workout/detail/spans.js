import { sum } from 'd3-array';
import { interpolateAt } from '../columns';

/** @typedef {[from: number, to: number]} Span Metres or active seconds */

export const toTenths = (value) => Math.round(value * 10) / 10;

export const measureOverlap = (from, to, otherFrom, otherTo) =>
  Math.max(0, Math.min(to, otherTo) - Math.max(from, otherFrom));

/** How much of `from` to `to` the spans cover. */
export const sumOverlaps = (spans, from, to) => sum(spans, (span) => measureOverlap(from, to, ...span));

/** What lies between 0 and `total` outside the spans, which must be in order. */
export function invertSpans(spans, total) {
  const edges = [0, ...spans.flat(), total];
  return Array.from({ length: spans.length + 1 }, (_, k) => [edges[2 * k], edges[2 * k + 1]]).filter(
    ([from, to]) => to > from,
  );
}

/**
 * The rests at a pool's wall, on the active clock. By distance, a rest would lie on the edge of two splits.
 * @returns {Span[]}
 */
export function placeRests({ track, rests }) {
  if (!track) return [];
  const placesM = rests.map(([atM]) => atM);
  const arrivalsS = interpolateAt(track.distanceM, track.activeS, placesM);
  return rests.map(([, seconds], k) => [toTenths(arrivalsS[k]), toTenths(arrivalsS[k] + seconds)]);
}
