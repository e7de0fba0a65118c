/**
 * @typedef {object} WatchLinkModule modules/watch-link. The first two reject if no paired watch has the app.
 * @property {(key: string, json: string) => Promise<void>} transfer Queues, in place of what waits under `key`
 * @property {(json: string) => Promise<void>} shareContext
 * @property {() => Promise<string[]>} listInbox Messages, named by their arrival, and runs
 * @property {(name: string) => Promise<string>} readInbox
 * @property {(name: string) => Promise<boolean>} setAside Keeps a copy outside the inbox; false if it had one
 * @property {(name: string) => Promise<void>} clearInbox
 * @property {(event: 'onInbox' | 'onTransferFailed', listener: (body: {json?: string}) => void) => void} addListener
 */

const isMessage = (name) => name.endsWith('.json');

/**
 * The messages are described in docs/watch.md.
 * @param {WatchLinkModule} session
 * @returns {import('../contracts').WatchLink}
 */
export function createAppleWatch(session) {
  const awaited = new Set();
  const ackListeners = new Set();
  const emptyListeners = new Set();
  const runListeners = new Set();

  function settle(matches, how) {
    for (const delivery of [...awaited].filter(matches)) {
      awaited.delete(delivery);
      how(delivery);
    }
  }

  const fail = (json, error) =>
    settle(
      (delivery) => delivery.json === json,
      ({ reject }) => reject(error),
    );

  function deliver(id, revision, message) {
    const json = JSON.stringify(message);
    return new Promise((resolve, reject) => {
      awaited.add({ id, revision, json, resolve, reject });
      session.transfer(id, json).catch((error) => fail(json, error));
    });
  }

  const notify = (listeners, news) => Promise.all([...listeners].map((listener) => listener(news)));

  async function takeMessage(name) {
    const { id, revision = null, empty } = JSON.parse(await session.readInbox(name));
    settle(
      (delivery) => delivery.id === id && delivery.revision === revision,
      ({ resolve }) => resolve(),
    );
    const listeners = empty ? emptyListeners : ackListeners;
    if (listeners.size === 0) return;
    await notify(listeners, { id, revision });
    await session.clearInbox(name);
  }

  async function takeRun(name) {
    if (runListeners.size === 0) return;
    const bytes = new TextEncoder().encode(await session.readInbox(name));
    await notify(runListeners, { name, bytes, setAside: () => session.setAside(name) });
    await session.clearInbox(name);
    // If this receipt is lost, the watch sends the run again and gets another.
    await session.transfer(name, JSON.stringify({ stored: name }));
  }

  // A run that a listener rejects stays in the inbox until the next check.
  const leaveForLater = () => {};
  let lastLook = Promise.resolve();
  function checkInbox() {
    lastLook = lastLook
      .then(async () => {
        for (const name of (await session.listInbox()).sort()) {
          await (isMessage(name) ? takeMessage(name) : takeRun(name)).catch(leaveForLater);
        }
      })
      .catch(leaveForLater);
  }

  const listenWith = (listeners) => (listener) => {
    listeners.add(listener);
    checkInbox();
    return () => listeners.delete(listener);
  };

  session.addListener('onInbox', checkInbox);
  session.addListener('onTransferFailed', ({ json }) => fail(json, new Error('The transfer failed')));

  return {
    kind: 'appleWatch',
    send: (plan) => deliver(plan.id, plan.revision, { plan }),
    remove: (id) => deliver(id, null, { remove: id }),
    shareContext: (context) => session.shareContext(JSON.stringify(context)),
    onAcknowledged: listenWith(ackListeners),
    onEmpty: listenWith(emptyListeners),
    onRecording: listenWith(runListeners),
  };
}
