import { fakeWatchSession } from '@test/fakeWatchSession';
import { createAppleWatch } from './appleWatch';

const PLAN = { id: 'tuesday', revision: 2, name: 'Tuesday 800s' };

const quiet = () => new Promise(setImmediate);
const outcomeOf = (promise) =>
  Promise.race([
    promise.then(
      () => 'acknowledged',
      () => 'unreachable',
    ),
    quiet().then(() => 'queued'),
  ]);

function linked() {
  const session = fakeWatchSession();
  return { session, watch: createAppleWatch(session) };
}

test('a plan stays queued until the watch acknowledges its revision', async () => {
  const { session, watch } = linked();
  const sending = watch.send(PLAN);
  session.acknowledge({ id: 'tuesday', revision: 1 });
  expect(await outcomeOf(sending)).toBe('queued');
  expect(JSON.parse(session.queue.get('tuesday'))).toEqual({ plan: PLAN });
  session.acknowledge({ id: 'tuesday', revision: 2 });
  expect(await outcomeOf(sending)).toBe('acknowledged');
});

test('a removal replaces the queued plan, and its acknowledgement has no revision', async () => {
  const { session, watch } = linked();
  const sending = watch.send(PLAN);
  const removing = watch.remove('tuesday');
  expect([...session.queue.values()]).toEqual(['{"remove":"tuesday"}']);
  session.acknowledge({ id: 'tuesday' });
  expect([await outcomeOf(sending), await outcomeOf(removing)]).toEqual(['queued', 'acknowledged']);
});

test('without a watch, or after a transfer error, it is unreachable', async () => {
  const { session, watch } = linked();
  const [failing, other] = [watch.send(PLAN), watch.send({ ...PLAN, id: 'other' })];
  session.failTransfer('tuesday');
  expect([await outcomeOf(failing), await outcomeOf(other)]).toEqual(['unreachable', 'queued']);
  session.hasWatch = false;
  expect(await outcomeOf(watch.send(PLAN))).toBe('unreachable');
});

test('what arrived before JavaScript started waits for its listener, and comes in order', async () => {
  const session = fakeWatchSession();
  session.acknowledge({ id: 'a', revision: 1 });
  session.acknowledge({ id: 'a' });
  session.sendRun('1.run', 'é');
  const watch = createAppleWatch(session);
  const [onAck, onRun] = [jest.fn(), jest.fn()];

  watch.onAcknowledged(onAck);
  await quiet();
  expect(onAck.mock.calls).toEqual([[{ id: 'a', revision: 1 }], [{ id: 'a', revision: null }]]);
  expect([...session.inbox.keys()]).toEqual(['1.run']);

  watch.onRecording(onRun);
  await quiet();
  expect(onRun).toHaveBeenCalledTimes(1);
  expect([...onRun.mock.calls[0][0].bytes]).toEqual([0xc3, 0xa9]);
  expect(session.inbox.size).toBe(0);
});

test('the watch may delete a run only once the listener has stored it', async () => {
  const { session, watch } = linked();
  const stop = watch.onRecording(() => Promise.reject(new Error('The disk is full')));
  session.sendRun('1.run', 'text');
  await quiet();
  expect([session.inbox.size, session.queue.size]).toEqual([1, 0]);

  stop();
  watch.onRecording(async () => {});
  await quiet();
  expect(session.inbox.size).toBe(0);
  expect([...session.queue.values()]).toEqual(['{"stored":"1.run"}']);
});

test('an acknowledgement that could not be stored is offered again, and holds up nothing else', async () => {
  const { session, watch } = linked();
  const onAck = jest.fn(async ({ id }) => {
    if (id === 'a') throw new Error('The disk is full');
  });
  session.acknowledge({ id: 'a', revision: 1 });
  session.acknowledge({ id: 'b', revision: 1 });
  watch.onAcknowledged(onAck);
  await quiet();
  expect([...session.inbox.values()]).toEqual(['{"id":"a","revision":1}']);
});
