import { buildAuditQuery, describeAuditEvent } from './auditLog';

test('a date filter covers the 23-hour day on which daylight saving starts', () => {
  expect(buildAuditQuery({ date: '2025-03-09' }, 'America/New_York')).toEqual({
    since: '2025-03-09T05:00:00.000Z',
    until: '2025-03-10T04:00:00.000Z',
  });
});

test('a sign-in is described by its method', () => {
  expect(describeAuditEvent({ action: 'signIn', resource: 'apple' })).toBe('Signed in with Apple');
});

test('a resource with no translation is described in lower-case words', () => {
  expect(describeAuditEvent({ action: 'update', resource: 'referralLetter' })).toBe(
    'Changed referral letter',
  );
});

test.each([
  ['payment', 'invoiceVoid', 'Voided invoice'],
  ['create', 'considerationsApproval', 'Approved considerations'],
  ['export', 'substanceLog', 'Exported controlled-substance log'],
] as const)('action=%s on resource=%s reads "%s"', (action, resource, expected) => {
  expect(describeAuditEvent({ action, resource })).toBe(expected);
});
