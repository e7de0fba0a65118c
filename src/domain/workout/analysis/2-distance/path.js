import { cosDegrees, isFix, measureLine, METRES_PER_DEGREE, wrapDegrees } from '../../geo';
import { spreadHeldFixes } from './heldFixes';
import { measureWithinReach } from './reach';

/** Fewer fixes than this, out of reach of the rest, are a GPS fault. */
const FEWEST_FIXES = 10;
/** Among tall buildings, the whole route can shift by this much. */
const SHIFT_M = 500;
/** A step this short has not crossed the date line, or gone to 0, 0. */
const NEAR_M = 100;
/** How many earlier groups of fixes the route may rejoin after a fault. */
const LOOK_BACK = 8;
/** A leap undoes at most one fix for this many of its metres, so that a slight one costs no real route. */
const LEAP_PER_FIX_M = 2;

/** Sums the distance along the fixes. An impossibly fast step adds none, and its index is listed in `jumps`. */
function measurePath(route, { anyStepM, anySpeed, getMetres }, spanS) {
  const { t: times, lat: lats, lon: lons } = route;
  const rows = times.length;
  const [t, lat, lon, distanceM] = [0, 0, 0, 0].map(() => new Float64Array(rows));
  const [jumps, holds] = [[], []];
  const { sqrt } = Math;
  let [count, total, heldAt, lastLat, lastLon] = [0, 0, -1, NaN, NaN];
  let [eastScale, southLat, northLat] = [1, NaN, NaN];
  for (let i = 0; i < rows; i++) {
    const time = times[i];
    if (time > spanS) break;
    const y = lats[i];
    let x = lons[i];
    const north = y - lastLat;
    let east = (x - lastLon) * eastScale;
    let step = sqrt(north * north + east * east) * METRES_PER_DEGREE;
    // Nearly every fix is a short step from the last, and needs no other check.
    const isOnward = step > 0 && heldAt < 0 && y > southLat && y < northLat;
    if (isOnward && (step <= anyStepM || (step < NEAR_M && step <= anySpeed * (time - t[count - 1]))))
      total += step;
    else {
      if (!isFix(y, x)) continue;
      if (!(y > southLat && y < northLat))
        [eastScale, southLat, northLat] = [cosDegrees(y), y - 0.01, y + 0.01];
      east = x - lastLon;
      if (east > 180 || east < -180) x = lastLon + (east = wrapDegrees(east));
      east *= eastScale;
      step = sqrt(north * north + east * east) * METRES_PER_DEGREE;
      // A repeated fix is one fix, so speed counts from when the position last changed.
      const movedAt = heldAt < 0 ? count - 1 : heldAt;
      if (step === 0) heldAt = movedAt;
      else if (count > 0) {
        if (step <= anyStepM || step <= getMetres(t[movedAt], time)) total += step;
        else jumps.push(count);
        if (heldAt >= 0) holds.push([heldAt, count]);
        heldAt = -1;
      }
    }
    t[count] = time;
    lat[count] = lastLat = y;
    lon[count] = lastLon = x;
    distanceM[count++] = total;
  }
  const [y, x, along] = [lat, lon, distanceM].map((column) => column.subarray(0, count));
  // If no row was dropped, reuse the source's time column, so that results cached for it are shared.
  const progress = { t: count === rows ? times : t.subarray(0, count), lat: y, lon: x, distanceM: along };
  spreadHeldFixes(progress, holds);
  return { progress, jumps };
}

/** The segments between jumps that are real route, each as `[first, after last]`. */
function findValidSegments({ t, lat, lon }, jumps, reach) {
  const getPlace = (i) => ({ lat: lat[i], lon: lon[i] });
  const canReach = (a, b, slackM = 0) =>
    measureLine(getPlace(a), getPlace(b)).lengthM <= reach.getMetres(t[a], t[b]) + slackM;
  const groups = [];
  [0, ...jumps].forEach((from, k) => {
    const to = jumps[k] ?? t.length;
    // Rejoin an earlier group if that drops fewer fixes than the group holds.
    const earliest = Math.max(0, groups.length - LOOK_BACK);
    const leapM = from && measureLine(getPlace(from - 1), getPlace(from)).lengthM;
    const mostDropped = Math.max(FEWEST_FIXES, leapM / LEAP_PER_FIX_M);
    let best = -1;
    for (
      let g = groups.length - 1, between = 0;
      g >= earliest && between <= mostDropped;
      between += groups[g--].fixes
    ) {
      const isBetter = between <= groups[g].fixes && (best < 0 || groups[g].fixes > groups[best].fixes);
      if (isBetter && canReach(groups[g].last, from)) best = g;
    }
    if (best < 0) groups.push({ runs: [], fixes: 0, last: 0 });
    else groups.length = best + 1;
    const group = groups[groups.length - 1];
    group.runs.push([from, to]);
    group.fixes += to - from;
    group.last = to - 1;
  });
  const main = groups.reduce((a, b) => (b.fixes > a.fixes ? b : a));
  const belongs = (group) => {
    const [a, b] = group.last < main.last ? [group.last, main.runs[0][0]] : [main.last, group.runs[0][0]];
    return group.fixes >= FEWEST_FIXES && (group.fixes * 10 > main.fixes || canReach(a, b, SHIFT_M));
  };
  return groups.filter((group) => group === main || belongs(group)).flatMap((group) => group.runs);
}

/**
 * The route without its GPS faults, or null if that leaves no line.
 * @returns {import('../../shapes').Path | null}
 */
export function buildPath(route, traits, spanS) {
  if (!route?.lat || !route.lon) return null;
  const measure = (reach) => measurePath(route, reach, spanS);
  const { progress, jumps, reach } = measureWithinReach(measure, traits);
  let path = progress;
  if (jumps.length) {
    const lat = new Float64Array(path.t.length).fill(NaN);
    for (const [from, to] of findValidSegments(path, jumps, reach))
      lat.set(path.lat.subarray(from, to), from);
    path = measurePath({ t: path.t, lat, lon: path.lon.map(wrapDegrees) }, reach, spanS).progress;
  }
  return path.distanceM[path.t.length - 1] > 0 ? path : null;
}
