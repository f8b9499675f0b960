import { screen } from '@testing-library/react-native';

import { buildCase } from '../../../test/fixtures';
import { createPracticeApi, pressButton, renderSignedInApp } from '../../../test/renderApp';

async function openFilesCard(pickedFileSize: number) {
  const api = createPracticeApi({ cases: [buildCase()] });
  api.setResponse('GET /patients/patient-1/files', []);
  const { documentPicker } = await renderSignedInApp();
  jest.spyOn(documentPicker, 'pickFile').mockResolvedValue({
    name: 'Scan.pdf',
    size: pickedFileSize,
    mimeType: 'application/pdf',
    appendTo: jest.fn(),
    release: jest.fn(),
  });
  await pressButton(/Maya Torres/);
  return api;
}

test('a file over 25 MB is refused without being sent', async () => {
  const api = await openFilesCard(26_214_401);

  await pressButton('Add file');

  expect(
    await screen.findByText("Couldn't add Scan.pdf. A file can be up to 25 MB."),
  ).toBeVisible();
  expect(api.listRequests('POST /files')).toEqual([]);
});

test('a retried upload keeps its id', async () => {
  const api = await openFilesCard(1000);
  api.setProblem('POST /files', 500, 'serverError');
  await pressButton('Add file');
  await screen.findByText("Couldn't confirm that Scan.pdf was added");
  api.setResponse('POST /files', {});

  await pressButton('Try again');

  await screen.findByText('Added Scan.pdf');
  const ids = api.listBodies('POST /files').flatMap(form => (form as FormData).getAll('id'));
  expect([ids.length, new Set(ids).size]).toEqual([2, 1]);
});
