import { createRecord } from './createRecord';

const REQUEST = { id: 'office-1', name: 'Maple' };

async function listUpdates({ hasFailedBefore }: { hasFailedBefore: boolean }) {
  const updateMutation = { isError: false, mutateAsync: jest.fn() };
  await createRecord(REQUEST, { isError: hasFailedBefore, mutateAsync: jest.fn() }, updateMutation);
  return updateMutation.mutateAsync.mock.calls.flat();
}

test('a first attempt sends no update', async () => {
  expect(await listUpdates({ hasFailedBefore: false })).toEqual([]);
});

test('a retry also sends the values as an update', async () => {
  expect(await listUpdates({ hasFailedBefore: true })).toEqual([REQUEST]);
});
