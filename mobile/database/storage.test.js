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
