import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage } from './storage.js';
import { openTable } from './table.js';

test('a table lists, reads and removes only its own keys', async () => {
  await AsyncStorage.setItem('mine:earlier', '"from an earlier run"');
  const mine = openTable(storage, 'mine:');
  const other = openTable(storage, 'other:');
  await mine.write('new', { value: 0 });
  await other.write('new', 1);

  expect(await mine.readAll()).toEqual(['from an earlier run', { value: 0 }]);
  await mine.clear();
  expect(await mine.keys()).toEqual([]);
  expect(await mine.read('new')).toBeNull();
  expect(await other.read('new')).toBe(1);
});

test('a write that fails half way names the cause, and what it did write is still found', async () => {
  const table = openTable(storage, 'half:');
  const multiSet = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementationOnce(async (entries) => {
    await multiSet(entries.slice(0, 1));
    throw new Error('database or disk is full');
  });

  await expect(table.writeMany(Object.entries({ a: 1, b: 2 }))).rejects.toThrow(/Could not save.*disk is full/);
  expect(await table.keys()).toEqual(['a']);
});

test('thousands of queued changes are read and removed within the 999 keys that older Android takes at once', async () => {
  const table = openTable(storage, 'queue:');
  const changes = Array.from({ length: 2500 }, (_, seq) => [String(seq), { seq }]);
  await table.writeMany(changes);
  expect(await table.readAll()).toEqual(changes.map(([, change]) => change));
  await table.clear();
  expect(await table.keys()).toEqual([]);

  const calls = [AsyncStorage.multiGet, AsyncStorage.multiRemove].flatMap(({ mock }) => mock.calls);
  expect(Math.max(...calls.map(([keys]) => keys.length))).toBeLessThanOrEqual(999);
});

test('a value that Android could never read back is refused, and the earlier one stays', async () => {
  const table = openTable(storage, 'large:');
  await table.write('page', 'x'.repeat(1_900_000));
  await expect(table.write('page', '裂'.repeat(700_000))).rejects.toThrow(/Could not save.*2 MB/);
  expect(await table.read('page')).toHaveLength(1_900_000);
});
