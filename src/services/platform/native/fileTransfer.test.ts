import { fileTransfer } from './fileTransfer';

const mockTask = { cancel: jest.fn(), progress: jest.fn() };

jest.mock('react-native-share', () => ({}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, mkdir: async () => {} },
  config: () => ({ fetch: () => mockTask }),
}));

beforeEach(() => {
  mockTask.cancel.mockReset();
  mockTask.progress.mockReset().mockReturnValue(new Promise(() => {}));
  void fileTransfer.downloadFile({ url: '/export', headers: {}, onProgress: () => {} });
});

test('a download that receives nothing for two minutes is cancelled', async () => {
  await jest.advanceTimersByTimeAsync(120_000);
  expect(mockTask.cancel).toHaveBeenCalledTimes(1);
});

test('progress of unknown total length restarts the timeout', async () => {
  await jest.advanceTimersByTimeAsync(100_000);
  const [reportProgress] = mockTask.progress.mock.lastCall;
  reportProgress(0, -1);
  await jest.advanceTimersByTimeAsync(100_000);
  expect(mockTask.cancel).toHaveBeenCalledTimes(0);
});
