import { fireEvent, screen } from '@testing-library/react-native';

import { createPracticeApi, pressButton, renderApp } from '../../../test/renderApp';

async function requestCode(email) {
  renderApp();
  fireEvent.changeText(await screen.findByLabelText('Work email'), email);
  await pressButton('Email me a code');
}

test('an email with no account is told so', async () => {
  createPracticeApi().setProblem('POST /auth/email/start', 404, 'unknownAccount');

  await requestCode('nobody@example.com');

  expect(await screen.findByText('No account for this email.')).toBeVisible();
});

test('a malformed email is refused beside its field', async () => {
  createPracticeApi();

  await requestCode('ana.example.com');

  expect(await screen.findByText('Enter an email address, like name@example.com.')).toBeVisible();
});

test('a pasted code with spaces signs in', async () => {
  const api = createPracticeApi();
  await requestCode(' Ana@Example.com ');

  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), ' 123 456 ');
  await screen.findByRole('tab', { name: 'Calendar' });

  expect(api.listBodies('POST /auth/email/verify')).toMatchObject([
    { email: 'ana@example.com', code: '123456' },
  ]);
});
