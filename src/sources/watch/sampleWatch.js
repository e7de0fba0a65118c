const ANSWER_MS = 300;

/**
 * A stand-in for the watch, which keeps what it is sent in `plans`.
 * @param {{behaviour?: 'acknowledge' | 'queue' | 'unreachable'}} [options] 'queue' is a watch that is asleep
 * @returns {import('../contracts').WatchLink & {plans: Map<string, object>, behave: (behaviour: string) => void}}
 */
export function createSampleWatch({ behaviour = 'acknowledge' } = {}) {
  const plans = new Map();
  const listeners = new Set();
  const queue = [];

  function answer() {
    if (behaviour !== 'queue') queue.splice(0).forEach((settle) => settle());
  }

  const transfer = (acknowledgement, arrive) =>
    new Promise((resolve, reject) => {
      queue.push(() => {
        if (behaviour === 'unreachable') return reject(new Error('The watch is unreachable'));
        arrive();
        resolve(Promise.allSettled([...listeners].map((listener) => listener(acknowledgement))));
      });
      setTimeout(answer, ANSWER_MS);
    }).then(() => {});

  return {
    kind: 'sample',
    plans,
    /** Changes how it answers, also to what is queued. */
    behave(next) {
      behaviour = next;
      answer();
    },
    send: (plan) => transfer({ id: plan.id, revision: plan.revision }, () => plans.set(plan.id, plan)),
    remove: (id) => transfer({ id, revision: null }, () => plans.delete(id)),
    onAcknowledged(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    shareContext: async () => {},
    onRecording: () => () => {},
  };
}
