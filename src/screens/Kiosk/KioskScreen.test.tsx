import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { buildCase, buildChart, buildPatient } from '../../../test/fixtures';
import { buildDraft, buildSignedDraft } from '../../../test/fixtures/intake';
import {
  createPracticeApi,
  pressButton,
  renderApp,
  renderSignedInApp,
} from '../../../test/renderApp';
import { suspendApp } from '../../../test/suspendApp';
import * as runtimeModule from '../../services/runtime';

const OTHER_PATIENT = buildPatient({ id: 'patient-2', name: 'Noah Bennett' });
const LOCK_TITLE = 'Tidemark is locked';

let api;
let platform;
let runtime;

async function openKiosk(draft = buildDraft()) {
  await act(async () => runtime.kiosk.open(draft));
}

/** Returns a function that presses the back button, and resolves to whether the kiosk consumed it. */
async function openKioskOnAndroid(draft) {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const operatingSystem = jest.replaceProperty(Platform, 'OS', 'android');
  await openKiosk(draft);
  operatingSystem.restore();
  const [, handleBackPress] = addListener.mock.lastCall;
  return () => act(async () => handleBackPress());
}

function enterSigner() {
  fireEvent.press(screen.getByRole('radio', { name: 'Mother' }));
  fireEvent.changeText(screen.getByLabelText('Your full name'), 'Elena Torres');
}

beforeEach(async () => {
  const chart = buildChart({ patientId: OTHER_PATIENT.id });
  const otherCase = buildCase({
    patientId: OTHER_PATIENT.id,
    patient: OTHER_PATIENT,
    status: 'inProgress',
    chart,
  });
  api = createPracticeApi({ cases: [otherCase] })
    .setResponse('GET /charts/case-1', chart)
    .setResponse('POST /intakes', {});
  const createRuntime = jest.spyOn(runtimeModule, 'createRuntime');
  platform = await renderSignedInApp();
  runtime = createRuntime.mock.results.at(-1).value;
  await screen.findAllByText(/Noah Bennett/);
});

afterEach(() => jest.restoreAllMocks());

test('the kiosk hides the staff screens from sight and from screen readers', async () => {
  await openKiosk();

  expect(screen.queryAllByText(/Noah Bennett/)).toEqual([]);
});

test('leaving goes to the lock', async () => {
  await openKiosk();

  await pressButton('Leave the forms');
  await act(async () => fireEvent.press(screen.getByText('Stop and lock')));

  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
});

test('submitting goes to the lock', async () => {
  await openKiosk(buildSignedDraft());

  await pressButton('Submit');

  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
});

test('the review shows a member ID that was entered without a carrier', async () => {
  await openKiosk(buildSignedDraft({ insuranceMemberId: 'M94970664' }));

  expect(screen.getByText('M94970664')).toBeVisible();
});

test('the review shows the sex that was selected', async () => {
  await openKiosk(buildSignedDraft({ sex: 'male' }));

  expect(screen.getByText('June 2, 2020 · Male')).toBeVisible();
});

test('a submit that the device cannot store stays in the kiosk and says so', async () => {
  await openKiosk(buildSignedDraft());
  jest.spyOn(platform.intakeStorage, 'setItem').mockRejectedValue(new Error('Disk is full'));

  await pressButton('Submit');

  expect(await screen.findByText(/couldn't save your answers/)).toBeVisible();
});

test("Android's back button goes to the previous step and no further", async () => {
  const pressBack = await openKioskOnAndroid(buildSignedDraft());

  expect(await pressBack()).toBe(true);
  expect(screen.getByText('Step 7 of 8')).toBeVisible();
});

test("Android's back button on the first step only offers the lock", async () => {
  const pressBack = await openKioskOnAndroid(buildDraft());

  expect(await pressBack()).toBe(true);
  expect(screen.getByRole('button', { name: 'Stop and lock' })).toBeOnTheScreen();
});

test('pressing the case card goes to the lock', async () => {
  await openKiosk();

  act(() => platform.notifier.emitMessage({ type: 'caseCardPressed', chartId: 'case-1' }));

  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
});

test('a render error goes to the lock', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openKiosk(buildSignedDraft({ relationship: null }));

  await pressButton('Reopen Tidemark');

  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
});

test('a restart goes to the lock', async () => {
  await openKiosk();
  const readSecret = jest
    .spyOn(platform.biometrics, 'readSecret')
    .mockRejectedValue(new Error('No match'));

  screen.unmount();
  renderApp(platform);
  await waitFor(() => expect(readSecret).toHaveBeenCalled());

  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
});

test('unlocking after a timeout returns to the kiosk with its answers', async () => {
  await openKiosk();
  enterSigner();

  suspendApp(platform);
  await waitForElementToBeRemoved(() => screen.getByText(LOCK_TITLE));

  expect(await screen.findByLabelText('Your full name')).toHaveDisplayValue('Elena Torres');
});

describe("a toast about another patient's intake", () => {
  let announce;

  beforeEach(async () => {
    await openKiosk();
    announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    api.setProblem('POST /intakes', 404, 'notFound');
    await act(async () => {
      await runtime.intakeQueue.submitDraft({
        ...buildSignedDraft(),
        id: 'intake-2',
        patient: OTHER_PATIENT,
      });
      await runtime.intakeQueue.flushIntakes();
    });
  });

  test('is neither shown nor announced in the kiosk', () => {
    expect(screen.queryByText(/wasn't accepted/, { includeHiddenElements: true })).toBeNull();
    expect(announce).not.toHaveBeenCalled();
  });

  test('is shown after staff unlock', async () => {
    act(() => runtime.kiosk.close());

    await pressButton('Unlock');

    expect(await screen.findByText(/Noah Bennett's intake wasn't accepted/)).toBeVisible();
  });
});
