import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createPlatformWithIntake,
  createPlatformWithRejection,
  createPlatformWithSubstanceDraft,
} from '../../../test/deviceStorage';
import { buildCase, buildChart, buildPatient, SERVER_TIME } from '../../../test/fixtures';
import { buildPendingIntake } from '../../../test/fixtures/intake';
import { createPracticeApi, pressButton, renderSignedInApp } from '../../../test/renderApp';

const intake = buildPendingIntake({
  hasAllergies: true,
  allergies: [{ substance: 'Propofol', reactions: ['Hives'] }],
  hasMedications: true,
  medications: [{ name: 'Albuterol', dose: '2 puffs', lastTaken: 'today' }],
});

/** Returns an API with a running case, whose uploads all fail. */
function createFailingApi(patient = buildPatient({ allergies: [] })) {
  const chart = buildChart();
  return createPracticeApi({ cases: [buildCase({ chart, patient })] })
    .setResponse('GET /charts/case-1', chart)
    .setProblem('POST /charts/case-1/operations', 500, 'serverError')
    .setProblem('PUT /charts/case-1/substances', 500, 'serverError')
    .setProblem('POST /intakes', 500, 'serverError');
}

async function openChart(platform?: Parameters<typeof renderSignedInApp>[0]) {
  await renderSignedInApp(platform);
  await pressButton(/^Return to the chart/);
}

async function pressTab(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

describe('an intake that is waiting to upload', () => {
  beforeEach(async () => {
    createFailingApi();
    await openChart(await createPlatformWithIntake(intake));
  });

  test('shows its allergy in the chart header', async () => {
    expect(await screen.findByText('Allergy: Propofol')).toBeOnTheScreen();
  });

  test('has its allergy checked before a dose is charted', async () => {
    await pressButton('Drug');
    await pressButton(/^Propofol/);
    fireEvent.press(await screen.findByRole('radio', { name: '20' }));

    await pressButton('Give 20 mg');

    expect(await screen.findByText('Chart Propofol anyway')).toBeOnTheScreen();
  });

  test("fills Pre-op's medications in one tap", async () => {
    await pressTab(/^Pre-op/);

    await pressButton(/^Copy from intake/);

    expect(await screen.findByDisplayValue('Albuterol 2 puffs')).toBeOnTheScreen();
  });
});

test("Pre-op shows an uploaded intake's reaction", async () => {
  createFailingApi(buildPatient({ allergies: ['propofol'] })).setResponse(
    'GET /patients/patient-1/intake',
    { latest: intake.submission },
  );
  await openChart();

  await pressTab(/^Pre-op/);

  expect(await screen.findByText('Hives')).toBeOnTheScreen();
});

test('a substance entry saved offline uploads while the calendar is open', async () => {
  const api = createPracticeApi().setResponse('PUT /charts/case-1/substances', []);

  await renderSignedInApp(await createPlatformWithSubstanceDraft());

  await waitFor(() =>
    expect(api.listBodies('PUT /charts/case-1/substances')).toMatchObject([
      { drugName: 'Fentanyl', drawn: 100 },
    ]),
  );
});

describe('the sync indicator', () => {
  beforeEach(() => {
    createFailingApi();
  });

  test('does not report a chart with a queued substance entry as saved', async () => {
    await openChart(await createPlatformWithSubstanceDraft());

    expect(await screen.findByText('Saving')).toBeOnTheScreen();
  });

  test('keeps a rate-limited substance entry queued', async () => {
    createFailingApi().setProblem('PUT /charts/case-1/substances', 429, 'tooManyRequests');

    await openChart(await createPlatformWithSubstanceDraft());

    expect(await screen.findByText('Saving')).toBeOnTheScreen();
  });

  test('counts a rejected kit request', async () => {
    const request = { kind: 'connectKit', kitId: 'kit-1', startedAt: SERVER_TIME } as const;

    await openChart(await createPlatformWithRejection(request, 'inUse'));

    expect(await screen.findByText('1 not saved')).toBeOnTheScreen();
  });
});

test.each([
  ['substance entry', createPlatformWithSubstanceDraft, /^1 chart change hasn't synced/],
  ['intake', () => createPlatformWithIntake(intake), /^1 signed intake hasn't uploaded/],
])('signing out warns of an unsynced %s', async (_, createPlatform, expected) => {
  createFailingApi();
  await renderSignedInApp(await createPlatform());
  await pressTab('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
