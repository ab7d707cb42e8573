import { stopUpload, uploadFiles } from '@dr.pogodin/react-native-fs';

import { STALL_TIMEOUT_MS, uploadFile } from '../file-upload';

jest.mock('@dr.pogodin/react-native-fs', () => ({ stopUpload: jest.fn(), uploadFiles: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));

const JOB_ID = 7;
const file = {
  uri: 'file:///tmp/venue%20tour.mp4',
  name: 'venue tour.mp4',
  mime: 'video/mp4',
  sizeBytes: 100,
};

function startUpload(promise = new Promise(() => {})) {
  uploadFiles.mockReturnValue({ jobId: JOB_ID, promise });
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = uploadFile({
    file,
    url: 'https://api.test/put',
    method: 'PUT',
    signal: controller.signal,
    onProgress,
  });
  return { controller, onProgress, result, options: uploadFiles.mock.lastCall[0] };
}

afterEach(() => jest.clearAllTimers());

test('streams a plain path as the raw body', () => {
  expect(startUpload().options).toMatchObject({
    binaryStreamOnly: true,
    headers: { 'Content-Type': 'video/mp4' },
    files: [{ filepath: '/tmp/venue tour.mp4', filetype: 'video/mp4' }],
  });
});

test('ignores the progress of other uploads', () => {
  const { options, onProgress } = startUpload();
  options.progress({ jobId: JOB_ID + 1, totalBytesSent: 10 });
  options.progress({ jobId: JOB_ID, totalBytesSent: 20 });
  expect(onProgress.mock.calls).toEqual([[20]]);
});

test('resolves with a refusal', async () => {
  const { result } = startUpload(Promise.reject({ result: { statusCode: 413, body: '{}' } }));
  expect(await result).toEqual({ status: 413, body: '{}' });
});

test('rejects when the library resolves without a status', async () => {
  await expect(startUpload(Promise.resolve({})).result).rejects.toThrow('no response');
});

test('an abort stops the job', async () => {
  const { controller, result } = startUpload();
  controller.abort();
  await expect(result).rejects.toThrow('aborted');
  expect(stopUpload).toHaveBeenCalledWith(JOB_ID);
});

test('rejects when the upload stalls', async () => {
  const { result } = startUpload();
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  await expect(result).rejects.toThrow('stalled');
});
