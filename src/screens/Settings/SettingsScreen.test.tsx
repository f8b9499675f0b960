import { fireEvent, screen } from '@testing-library/react-native';

import { buildOrganization, buildUser } from '../../../test/fixtures';
import { createPracticeApi, pressButton, renderSignedInApp } from '../../../test/renderApp';

async function openSettings() {
  await renderSignedInApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
}

test.each([
  ['officeStaff', ['Offices', 'Your devices']],
  ['anesAssistant', ['Your devices']],
] as const)('role=%s sees only the rows that it may open', async (role, expected) => {
  createPracticeApi({ user: buildUser({ role }) });

  await openSettings();

  const rows = await screen.findAllByText(/^(Offices|Staff and roles|Your devices|Audit log)$/);
  expect(rows.map(row => row.props.children)).toEqual(expected);
});

test('the checklist switch saves at once', async () => {
  const api = createPracticeApi()
    .setResponse('GET /organization', buildOrganization())
    .setResponse('PATCH /organization', buildOrganization({ preopChecklistEnabled: true }));
  await openSettings();

  fireEvent.press(await screen.findByRole('switch', { name: 'Pre-op checklist' }));

  await screen.findByText('Pre-op checklist turned on');
  expect(api.listBodies('PATCH /organization')).toEqual([{ preopChecklistEnabled: true }]);
});

test('editing the account sends only the changed field', async () => {
  const api = createPracticeApi().setResponse(
    'PATCH /me',
    buildUser({ displayName: 'Dr. Ana Ruiz' }),
  );
  await openSettings();
  await pressButton(/Dr. Ana Reyes/);

  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Dr. Ana Ruiz');
  await pressButton('Save');

  await screen.findByText('Dr. Ana Ruiz');
  expect(api.listBodies('PATCH /me')).toEqual([{ displayName: 'Dr. Ana Ruiz' }]);
});

test('the staff list points out an invitation that was not sent', async () => {
  const member = { ...buildUser({ id: 'user-2' }), hasSignedIn: false, invitedAt: null };
  createPracticeApi().setResponse('GET /staff', [member]);
  await openSettings();

  await pressButton('Staff and roles');

  expect(await screen.findByText("We couldn't send an invitation")).toBeOnTheScreen();
});
