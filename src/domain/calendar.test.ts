import { buildCase, buildSchedule } from '../../test/fixtures';

import { filterByProvider } from './calendar';

const { offices } = buildSchedule(
  buildCase({ id: 'own' }),
  buildCase({ id: 'cancelled', status: 'cancelled' }),
  buildCase({ id: 'partner', providerIds: ['user-2'] }),
);

test("a provider's day lists their cancelled case without counting it", () => {
  expect(filterByProvider(offices, 'user-1')).toMatchObject([
    { patientCount: 1, appointments: [{ id: 'own' }, { id: 'cancelled' }] },
  ]);
});

test("an office without the provider's cases is omitted", () => {
  expect(filterByProvider(offices, 'user-3')).toEqual([]);
});
