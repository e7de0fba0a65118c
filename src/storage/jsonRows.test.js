import { memoryBackend } from '@test/memoryBackend';
import { openJsonRows } from './jsonRows';
import { STORAGE_KEYS } from './keys';

const isList = Array.isArray;
const fail = () => Promise.reject(new Error('The disk says no'));

function open() {
  const backend = memoryBackend();
  const storage = openJsonRows(backend, 'user');
  return { backend, storage, row: storage.row(STORAGE_KEYS.choices, isList) };
}

test('a row is absent, then stamped with the schema version, then removed', async () => {
  const { backend, row } = open();
  expect(await row.read()).toBeNull();
  await row.update(() => ['é']);
  expect([...backend.rows]).toEqual([['user/choices', '{"schema":2,"value":["é"]}']]);
  await row.update(() => null);
  expect(backend.rows.size).toBe(0);
});

test('updates made at once each build on the one before, also after one fails', async () => {
  const { row } = open();
  const append = (item) => row.update((stored) => [...(stored ?? []), item]);
  await Promise.allSettled([append(1), row.update(() => JSON.parse('')), append(2), append(3)]);
  expect(await row.read()).toEqual([1, 2, 3]);
});

test('giving back the stored value writes nothing', async () => {
  const { backend, row } = open();
  await row.update(() => [1]);
  backend.setItem = fail;
  await expect(row.update((stored) => stored)).resolves.toEqual([1]);
});

test('a value that would read as damaged is refused, and the sound one stays', async () => {
  const { row } = open();
  await row.update(() => [1]);
  await expect(row.update(() => 'no list')).rejects.toThrow(TypeError);
  expect(await row.read()).toEqual([1]);
});

test.each([
  '',
  'null',
  '[1]',
  '{"value":[1]}',
  '{"schema":1}',
  '{"schema":0,"value":[1]}',
  '{"schema":1,"value":[1',
])('the text %j is damage, and is set aside as it is', async (text) => {
  const { backend, row } = open();
  backend.rows.set('user/choices', text);
  expect(await row.read()).toBeNull();
  expect([...backend.rows]).toEqual([[expect.stringMatching(/^user\/set-aside\/choices\//), text]]);
});

test('spaces cannot see or drop each other’s rows', async () => {
  const { backend, storage } = open();
  const scenario = openJsonRows(backend, 'scenario-empty');
  await storage.row(STORAGE_KEYS.detail('a'), isList).update(() => [1]);
  expect(await scenario.family(STORAGE_KEYS.detail).ids()).toEqual([]);
  await scenario.dropDetails();
  expect(await storage.family(STORAGE_KEYS.detail).ids()).toEqual(['a']);
});

test('rows that cannot be listed are a fault, not none', async () => {
  const { backend, storage } = open();
  backend.getAllKeys = fail;
  await expect(storage.family(STORAGE_KEYS.month).ids()).rejects.toMatchObject({ code: 'unreadable' });
});

test('a row that Android could not read back is refused, and the one before it stays', async () => {
  const { row } = open();
  await row.update(() => ['a'.repeat(1_900_000)]);
  await expect(row.update(() => ['é'.repeat(1_000_000)])).rejects.toMatchObject({ code: 'tooLarge' });
  expect((await row.read())[0]).toHaveLength(1_900_000);
});
