import { METRES_PER_DEGREE, RADIANS } from '@/domain/workout/geo';
import { sliceRoute, placeAlong } from '@/domain/workout/detail/routeLine';

const ROUTE_MARGIN = 18;
/** Kept free under the route, for the scale and the key. */
const FOOT = 20;
export const MARK_RADIUS = 11;
const MARK_STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500];
/** Pixels of the frame's width and height together for each distance mark. */
const ROOM_PER_MARK = 90;
/** A route smaller than this, about 150 m, is not blown up to fill the frame. */
const LEAST_SPAN_DEG = 0.0014;

function measureExtent(column) {
  let [low, high] = [Infinity, -Infinity];
  for (const value of column) [low, high] = [Math.min(low, value), Math.max(high, value)];
  return { middle: (low + high) / 2, span: high - low };
}

/** Whole kilometres or miles at a round step, without those that would cover another mark or an end. */
function marksAlong(line, { unitM, most, locate, ends }) {
  const count = line.lengthM / unitM;
  const step = MARK_STEPS.find((size) => count / size <= most) ?? count;
  const marks = [];
  for (let number = step; number < count; number += step) {
    const mark = { number, ...locate(placeAlong(line, number * unitM)) };
    const isClear = ({ x, y }) => Math.hypot(x - mark.x, y - mark.y) > MARK_RADIUS * 2.2;
    if (ends.every(isClear) && marks.every(isClear)) marks.push(mark);
  }
  return marks;
}

/**
 * Fits a route into a frame, north up. Each point has its place, for a map, and its x and y, for paper.
 * @param {import('@/domain/workout/detail/routeLine').RouteLine} line
 * @param {{unitM: number | null}} frame No unit, no distance marks
 */
export function layOutRoute(line, { width, height, unitM }) {
  const [lat, lon] = [measureExtent(line.lat), measureExtent(line.lon)];
  const eastScale = Math.cos(lat.middle * RADIANS);
  const perDegree = Math.min(
    (width - 2 * ROUTE_MARGIN) / Math.max(lon.span * eastScale, LEAST_SPAN_DEG),
    (height - FOOT - 2 * ROUTE_MARGIN) / Math.max(lat.span, LEAST_SPAN_DEG),
  );
  const locate = (place) => ({
    lat: place.lat,
    lon: place.lon,
    x: width / 2 + (place.lon - lon.middle) * eastScale * perDegree,
    y: (height - FOOT) / 2 - (place.lat - lat.middle) * perDegree,
  });
  const between = (fromM, toM) => sliceRoute(line, fromM, toM).map((piece) => piece.map(locate));
  const [start, finish] = [0, line.lengthM].map((distanceM) => locate(placeAlong(line, distanceM)));
  const most = (width + height) / ROOM_PER_MARK;
  return {
    ...{ width, height, start, finish, between },
    view: {
      lat: lat.middle - FOOT / 2 / perDegree,
      lon: lon.middle,
      latSpan: height / perDegree,
      lonSpan: width / perDegree / eastScale,
    },
    metresPerPx: METRES_PER_DEGREE / perDegree,
    pieces: between(),
    marks: unitM ? marksAlong(line, { unitM, most, locate, ends: [start, finish] }) : [],
  };
}
