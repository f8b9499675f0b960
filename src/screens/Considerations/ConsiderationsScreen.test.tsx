import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCase, buildUser } from '../../../test/fixtures';
import { buildConsiderations } from '../../../test/fixtures/considerations';
import { buildSignedDraft } from '../../../test/fixtures/intake';
import { createPracticeApi, pressButton, renderSignedInApp } from '../../../test/renderApp';
import type { Considerations } from '../../domain/considerations';
import type { Role } from '../../domain/types';
import * as runtimeModule from '../../services/runtime';

const APPROVAL_ROUTE = 'POST /appointments/case-1/considerations/approve';

async function openDrawer(role: Role, fields: Partial<Considerations> = {}) {
  const api = createPracticeApi({ user: buildUser({ role }), cases: [buildCase()] });
  api.setResponse('GET /appointments/case-1/considerations', buildConsiderations(fields));
  await renderSignedInApp();
  await pressButton(/Maya Torres/);
  return api;
}

test('an assistant confirms the date of birth that is shown', async () => {
  const api = await openDrawer('anesAssistant', { status: 'waitingStaff' });
  api.setResponse('POST /patients/patient-1/confirm-dob', null);

  await pressButton('Confirm');

  await screen.findByText('Date of birth confirmed');
  expect(api.listBodies('POST /patients/patient-1/confirm-dob')).toEqual([{ dob: '2020-06-02' }]);
});

test('an assistant can neither edit nor approve', async () => {
  await openDrawer('anesAssistant');

  await pressButton('Open considerations');

  await screen.findByText('Not yet approved by a provider.');
  expect(screen.queryAllByRole('button', { name: /Approve|Add note|Lisinopril/ })).toEqual([]);
});

test('an approval of outdated considerations asks for another review', async () => {
  const api = await openDrawer('provider');
  api.setProblem(APPROVAL_ROUTE, 409, 'considerationsChanged');

  await pressButton('Review and approve');
  await pressButton('Approve');

  expect(await screen.findByText(/^These changed while you were reading/)).toBeVisible();
});

test("choosing another action clears the draft's instruction", async () => {
  await openDrawer('provider');
  await pressButton('Review and approve');
  await pressButton(/Lisinopril/);

  fireEvent.press(await screen.findByRole('radio', { name: 'Continue' }));

  expect(await screen.findByLabelText('Instruction')).toHaveDisplayValue('');
});

test("another patient's considerations are never shown", async () => {
  await openDrawer('provider', { patientId: 'patient-2' });

  expect(await screen.findByText(/^This appointment now has another patient/)).toBeVisible();
  expect(screen.queryByText('Lisinopril')).toBeNull();
});

describe('a signed intake that has not uploaded', () => {
  beforeEach(async () => {
    const createRuntime = jest.spyOn(runtimeModule, 'createRuntime');
    const api = await openDrawer('anesAssistant');
    api.stallRequests('POST /intakes');
    const { intakeQueue } = createRuntime.mock.results.at(-1).value;
    await act(() => intakeQueue.submitDraft(buildSignedDraft()));
  });

  test('the drawer says that the considerations omit it', async () => {
    expect(await screen.findByText("The new intake isn't included yet")).toBeVisible();
  });

  test('the considerations screen shows it', async () => {
    await pressButton('Open considerations');

    await screen.findByText('Not yet approved by a provider.');
    expect(screen.getByText('Elena Torres (mother)')).toBeVisible();
  });
});
