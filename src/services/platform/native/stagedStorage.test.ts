import { createStagedStorage } from './stagedStorage';

/** Holds `range=old`. After `allowedWriteCount` writes, a write deletes its item and rejects. */
function createStorage(allowedWriteCount: number) {
  const items = new Map([['range', 'old']]);
  let writeCount = 0;
  return createStagedStorage({
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.delete(key);
      writeCount += 1;
      if (writeCount > allowedWriteCount) {
        throw new Error('errSecInteractionNotAllowed');
      }
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  });
}

test('a write replaces the value', async () => {
  const storage = createStorage(Infinity);
  await storage.setItem('range', 'new');
  expect(await storage.getItem('range')).toBe('new');
});

test('a write that fails before staging keeps the old value', async () => {
  const storage = createStorage(0);
  await expect(storage.setItem('range', 'new')).rejects.toThrow('errSecInteractionNotAllowed');
  expect(await storage.getItem('range')).toBe('old');
});

test('a write that fails after staging keeps the new value', async () => {
  const storage = createStorage(1);
  await expect(storage.setItem('range', 'new')).rejects.toThrow('errSecInteractionNotAllowed');
  expect(await storage.getItem('range')).toBe('new');
});

test('a removal also removes the staged value', async () => {
  const storage = createStorage(1);
  await expect(storage.setItem('range', 'new')).rejects.toThrow('errSecInteractionNotAllowed');
  await storage.removeItem('range');
  expect(await storage.getItem('range')).toBeNull();
});
