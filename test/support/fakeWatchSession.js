/**
 * Stands in for modules/watch-link. It has never been held against a phone. Its inbox and queue outlast a restart:
 * hand the same fake to a new link. A test sets `hasWatch`, and plays the watch with the four calls at its head.
 */
export function fakeWatchSession() {
  const listeners = {};
  let arrivals = 1000;

  function arrive(name, text) {
    fake.inbox.set(name, text);
    listeners.onInbox?.({});
  }
  function reachWatch() {
    if (!fake.hasWatch)
      throw Object.assign(new Error('No paired watch has the app'), { code: 'ERR_NO_WATCH' });
  }

  const fake = {
    hasWatch: true,
    inbox: new Map(),
    unreadable: new Map(),
    queue: new Map(),
    context: null,

    acknowledge: (ack) => arrive(`${arrivals++}.json`, JSON.stringify(ack)),
    sayEmpty: () => arrive(`${arrivals++}.json`, '{"empty":true}'),
    sendRun: arrive,
    failTransfer: (key) => listeners.onTransferFailed({ json: fake.queue.get(key) }),

    addListener: (event, listener) => (listeners[event] = listener),
    async transfer(key, json) {
      reachWatch();
      fake.queue.set(key, json);
    },
    async shareContext(json) {
      reachWatch();
      fake.context = JSON.parse(json);
    },
    listInbox: async () => [...fake.inbox.keys()].reverse(),
    readInbox: async (name) => fake.inbox.get(name),
    async setAside(name) {
      if (fake.unreadable.has(name)) return false;
      fake.unreadable.set(name, fake.inbox.get(name));
      return true;
    },
    clearInbox: async (name) => void fake.inbox.delete(name),
  };
  return fake;
}
