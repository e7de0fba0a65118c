/** Only the recent pace counts, since files that are known already go by much faster than new ones. */
const [FIRST_AFTER_MS, RECENT_MS] = [3000, 60_000];

/** Gives a function that takes each step of a job, and returns its seconds left, or null while it is too soon. */
export function createTimeLeftEstimator(now = () => performance.now()) {
  let marks = [];
  return (done, total) => {
    const at = now();
    if (done === 0) marks = [];
    if (marks.length === 0 || at - marks.at(-1).at >= 1000) marks.push({ at, done });
    while (marks.length > 1 && at - marks[1].at >= RECENT_MS) marks.shift();
    const [first] = marks;
    if (at - first.at < FIRST_AFTER_MS || done === first.done) return null;
    return (((at - first.at) / (done - first.done)) * (total - done)) / 1000;
  };
}
