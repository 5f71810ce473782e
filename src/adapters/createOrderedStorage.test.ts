import { setTimeout as sleep } from 'node:timers/promises';
import { createOrderedStorage } from './createOrderedStorage';

/** A write of the value `slow` finishes late, and a write of `failing` rejects. */
function setUpStorage() {
  const values = new Map<string, string>();
  return createOrderedStorage({
    getItem: key => Promise.resolve(values.get(key) ?? null),
    getAllKeys: () => Promise.resolve([...values.keys()]),
    async setItem(key, value) {
      await sleep(value === 'slow' ? 20 : 0);
      if (value === 'failing') throw new Error('Disk full');
      values.set(key, value);
    },
    removeMany(keys) {
      keys.forEach(key => values.delete(key));
      return Promise.resolve();
    },
  });
}

test('keeps the later of two concurrent writes', async () => {
  const storage = setUpStorage();

  await Promise.all([storage.setItem('rule', 'slow'), storage.setItem('rule', 'fast')]);

  expect(await storage.getItem('rule')).toBe('fast');
});

test('applies a removal after an unfinished write', async () => {
  const storage = setUpStorage();

  await Promise.all([storage.setItem('page', 'slow'), storage.removeMany(['page'])]);

  expect(await storage.getAllKeys()).toEqual([]);
});

test('reads the value of an unfinished write', async () => {
  const storage = setUpStorage();
  void storage.setItem('rule', 'slow');

  expect(await storage.getItem('rule')).toBe('slow');
});

test('rejects a failed write', async () => {
  await expect(setUpStorage().setItem('rule', 'failing')).rejects.toThrow('Disk full');
});

test('continues after a failed write', async () => {
  const storage = setUpStorage();

  await Promise.allSettled([storage.setItem('rule', 'failing'), storage.setItem('rule', 'fast')]);

  expect(await storage.getItem('rule')).toBe('fast');
});
