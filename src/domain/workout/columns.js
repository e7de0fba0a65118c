/** Interpolates `ys` at each target. `xs` and `targets` must rise; a target outside `xs` gets the end's value. */
export function interpolateAt(xs, ys, targets) {
  const count = targets.length;
  const values = new Float64Array(count);
  const last = xs.length - 1;
  // Where targets are few, this many rows a leap make the fewest leaps and steps together.
  const leap = Math.floor(Math.sqrt(last / count));
  for (let k = 0, i = 0, after = xs[0]; k < count; k++) {
    const x = targets[k];
    while (leap > 1 && xs[i + leap] < x) i += leap;
    while (after < x && i < last) after = xs[++i];
    const y = ys[i];
    values[k] = i === 0 || after <= x ? y : y - ((y - ys[i - 1]) * (after - x)) / (after - xs[i - 1]);
  }
  return values;
}

/** Caches a function's result for each object that it is given. */
export function memoiseByRef(work) {
  const known = new WeakMap();
  return (subject) => {
    if (!known.has(subject)) known.set(subject, work(subject));
    return known.get(subject);
  };
}

export const lastItem = (column) => column[column.length - 1];

/** Each value less `offset`, over `divisor`. Hermes takes three times as long for a typed array's own `map`. */
export function rescaleColumn(column, offset, divisor) {
  const count = column.length;
  const values = new Float64Array(count);
  for (let i = 0; i < count; i++) values[i] = (column[i] - offset) / divisor;
  return values;
}

/** The edges of `parts` equal parts of 0 to `total`. */
export function divideEvenly(total, parts) {
  const edges = new Float64Array(parts + 1);
  for (let k = 0; k < parts; k++) edges[k] = (total * k) / parts;
  edges[parts] = total;
  return edges;
}

/** A sorted copy. NaN is left out, as Hermes cannot sort it. */
function sortNumbers(values) {
  const numbers = new Float64Array(values.length);
  let kept = 0;
  for (let i = 0, count = values.length; i < count; i++) {
    const value = +values[i];
    if (value === value) numbers[kept++] = value;
  }
  return numbers.subarray(0, kept).sort();
}

function isSorted(column) {
  const count = column.length;
  let i = 0;
  for (let before = -Infinity, value; i < count && (value = column[i]) >= before; i++) before = value;
  return i === count;
}

export function findMedian(values) {
  const sorted = sortNumbers(values);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

const STEPS_SAMPLED = 63;

/** The median step of a column of times, judged from a spread of its steps. */
export const findTypicalStep = memoiseByRef((t) => {
  const stride = Math.ceil(t.length / STEPS_SAMPLED);
  const steps = [];
  for (let i = 1, count = t.length; i < count; i += stride) if (t[i] > t[i - 1]) steps.push(t[i] - t[i - 1]);
  return steps.length ? findMedian(steps) : Infinity;
});

/** Rounds to `1 / per` and keeps only each change, which is short in JSON. */
export function packColumn(column, per) {
  const { round } = Math;
  const count = column.length;
  const changes = [];
  for (let i = 0, before = 0; i < count; i++) {
    const value = round(column[i] * per);
    changes.push(value - before || 0);
    before = value;
  }
  return changes;
}

export function unpackColumn(changes, per) {
  let value = 0;
  return changes.map((change) => (value += change) / per);
}

/** The numbers of a column that no longer changes, sorted once for all who ask. */
export const sortColumn = memoiseByRef((column) => (isSorted(column) ? column : sortNumbers(column)));
