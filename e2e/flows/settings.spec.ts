import { randomUUID } from 'node:crypto';

import type { Drug } from '../../src/domain/chart/types';
import { expect, test } from '../support/fixtures';

test('an invited provider signs in, and is locked out once deactivated', async ({
  app,
  secondApp,
  practice,
}) => {
  const email = `new.${practice.members.admin.user.email}`;
  await app.signIn(practice.members.admin.user.email);
  await app.openTab('Settings');
  await app.pressButtons('Staff and roles', 'Invite someone');
  await app.getField('Full name').fill("Dr. Zoë O'Brien");
  await app.getField('Email').fill(email.toUpperCase());
  await app.selectOption(/^Provider/);
  await app.getField('NPI').fill('1234-567-893');
  await app.pressButtons('Send invitation');
  await expect(app.getText('Invited')).toBeVisible();
  await secondApp.signIn(email);

  await app.pressButtons(/^Dr. Zoë O'Brien/, /^Deactivate account/, 'Deactivate');
  await expect(app.getText('Deactivated')).toBeVisible();

  await secondApp.restartApp();
  await expect(secondApp.getField('Work email')).toBeVisible();
});

test('a provider adds a drug and doses it by weight in a template', async ({ app, practice }) => {
  await app.signIn(practice.members.provider.user.email);
  await app.openTab('Settings');
  await app.pressButtons('Drug list', 'Add drug');
  await app.getField('Drug name').fill('Sufentanil');
  await app.selectOption('mcg', 'Bolus units');
  await app.selectOption('mg', 'Bolus units');
  await app.getField('Concentration').fill('50');
  await app.pressButtons('Save');
  await expect(app.getText('Drug saved')).toBeVisible();

  await app.pressButtons('Back', 'Templates', 'Add template');
  await app.getField('Template name').fill('Short case');
  await app.getField('SpO₂, low target').fill('94');
  await app.pressButtons('Add dose', 'Sufentanil');
  await app.selectOption('mcg/kg');
  await app.getField('Dose').fill('.1');
  await app.selectOption('After');
  await app.getField('min after start').fill('5');
  await app.pressButtons('Add to template', 'Save');
  await expect(app.getText('1 dose · 1 target')).toBeVisible();

  const drugs = await practice.callApi<Drug[]>('GET', '/drugs');
  expect(drugs.find(drug => drug.name === 'Sufentanil')?.concentrationMgPerMl).toBe(0.05);
  expect(await practice.callApi('GET', '/templates')).toMatchObject([
    { doses: [{ drug: 'Sufentanil', amount: 0.1, unit: 'mcg', isPerKg: true, offsetMin: 5 }] },
  ]);
});

test("saving a template asks before it replaces someone else's edit", async ({ app, practice }) => {
  const path = `/templates/${randomUUID()}`;
  const ownerId = practice.members.provider.user.id;
  await practice.callApi('PUT', path, { ownerId, name: 'Original' });
  await app.signIn(practice.members.officeStaff.user.email);
  await app.openTab('Settings');
  await app.pressButtons('Templates', /^Original/);
  await app.getField('Template name').fill('Mine');
  await practice.callApi('PUT', path, { ownerId, name: 'Theirs' });

  await app.pressButtons('Save', 'Replace their version');

  await expect(app.getButton(/^Mine/)).toBeVisible();
});
