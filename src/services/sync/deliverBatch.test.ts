import { MockApi } from '../../../test/MockApi';

import { deliverBatch, takeBatch } from './deliverBatch';

test('a queued connect carries the time of its queued release', async () => {
  const api = new MockApi()
    .setResponse('POST /kits/kit-1/connect', {})
    .setResponse('POST /kits/kit-1/release', null);
  const entries = [
    { kind: 'connectKit', kitId: 'kit-1', startedAt: '2025-01-10T09:00:00Z' },
    { kind: 'operation', operation: { type: 'updateFields', fields: { notes: 'Calm' } } },
    { kind: 'releaseKit', kitId: 'kit-1', endedAt: '2025-01-10T09:45:00Z' },
  ].map(request => ({ chartId: 'case-1', request }));

  await deliverBatch(takeBatch(entries));

  expect(api.listBodies('POST /kits/kit-1/connect')).toEqual([
    { chartId: 'case-1', startedAt: '2025-01-10T09:00:00Z', endedAt: '2025-01-10T09:45:00Z' },
  ]);
});

test('a queued connect names the patient who was charted', async () => {
  const api = new MockApi().setResponse('POST /kits/kit-1/connect', {});
  const request = { kind: 'connectKit', kitId: 'kit-1', startedAt: '2025-01-10T09:00:00Z' };

  await deliverBatch([{ chartId: 'case-1', patientId: 'patient-1', request }]);

  expect(api.listBodies('POST /kits/kit-1/connect')).toMatchObject([{ patientId: 'patient-1' }]);
});
