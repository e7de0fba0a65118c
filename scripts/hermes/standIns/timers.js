// The VM's own setTimeout ignores the delay, which would fire every deadline at once. These timers fire in the
// order of their delays, each once no promise has work left, and never really wait.
const nextTurn = globalThis.setTimeout;
const timers = new Map();
let lastId = 0;
let now = 0;

function addTimer(run, at) {
  timers.set(++lastId, { id: lastId, run, at });
  return lastId;
}

globalThis.setTimeout = (run, ms = 0, ...values) => addTimer(() => run(...values), now + ms);
globalThis.clearTimeout = (id) => timers.delete(id);
// The older VM's promises run on this.
globalThis.setImmediate = (run) => addTimer(run, -Infinity);

export function runTimersUntil(done) {
  let isDone = false;
  done.then(() => (isDone = true));
  nextTurn(function turn() {
    if (isDone || timers.size === 0) return;
    const first = [...timers.values()].reduce((a, b) => (b.at < a.at ? b : a));
    timers.delete(first.id);
    now = Math.max(now, first.at);
    first.run();
    nextTurn(turn);
  });
}
