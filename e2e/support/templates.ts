import { randomUUID } from 'node:crypto';

import type { Practice } from './Practice';

/** Creates a template named "Pediatric" that gives ondansetron 2 mg five minutes after the start. */
export async function createTemplate(practice: Practice): Promise<void> {
  await practice.callApi('PUT', `/templates/${randomUUID()}`, {
    ownerId: practice.members.provider.user.id,
    name: 'Pediatric',
    targets: { hr: { low: 70, high: 140 } },
    defaultValues: { rr: 18, etco2: 40 },
    doses: [{ drug: 'Ondansetron', amount: 2, unit: 'mg', offsetMin: 5 }],
  });
}
