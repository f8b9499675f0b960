import { createFakePlatform } from '../../../dev/fakes/platform';
import { buildSubstanceLine } from '../../../test/fixtures/substances';
import { createDraft } from '../../domain/substances/drafts';

import { SubstanceDraftStore } from './SubstanceDraftStore';

let platform;

async function openStore(userId = 'user-1') {
  const store = new SubstanceDraftStore(platform);
  await store.open(userId);
  return store;
}

async function saveDraft(chartId: string) {
  const store = await openStore();
  await store.saveDraft(createDraft(chartId, buildSubstanceLine()));
}

async function listStoredChartIds(userId = 'user-1') {
  const store = await openStore(userId);
  return store.getDrafts().map(draft => draft.chartId);
}

beforeEach(async () => {
  platform = createFakePlatform();
  await saveDraft('case-1');
});

test('a draft survives a restart', async () => {
  expect(await listStoredChartIds()).toEqual(['case-1']);
});

test('another user does not get the draft', async () => {
  expect(await listStoredChartIds('user-2')).toEqual([]);
});

test('a write after a failed load keeps the stored drafts', async () => {
  jest.spyOn(platform.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Read failed'));

  await saveDraft('case-2');

  expect(await listStoredChartIds()).toEqual(['case-1', 'case-2']);
});
