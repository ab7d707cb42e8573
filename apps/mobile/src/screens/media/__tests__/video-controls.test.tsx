import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  launchSignedInApp,
  showDetail,
  showEditor,
  showSection,
} from '../../../__tests__/support/render-app';
import { createTestServer, getRequestBodies } from '../../../__tests__/support/test-server';
import { emitServerEvent } from '../../../__tests__/support/test-socket';
import { pressButton } from '../../../__tests__/support/user-actions';
import { buildTemplate, TEMPLATE_OPTIONS } from '../../templates/__tests__/template-fixtures';
import { MAX_VIDEO_BYTES } from '../video-upload';
import { buildMediaAsset } from './media-fixtures';

const asset = buildMediaAsset();
const resignedAsset = buildMediaAsset({
  url: 'https://api.test/video?signature=2',
  posterUrl: 'https://api.test/poster?signature=2',
});
const processingAsset = buildMediaAsset({ status: 'uploading', url: null, posterUrl: null });
const file = { uri: 'file:///a', name: 'tour.mp4', mime: 'video/mp4', sizeBytes: asset.sizeBytes };
let server;
let services;

beforeEach(async () => {
  server = createTestServer();
  server.onGet('/templates/variables').reply(200, TEMPLATE_OPTIONS);
  services = await launchSignedInApp();
});

describe('upload', () => {
  let transfer;

  beforeEach(async () => {
    server.onPost('/media').reply(201, { ...processingAsset, uploadUrl: 'https://api.test/put' });
    server.onPost('/media/asset-1/fail').reply(200);
    server.onGet('/media/asset-1').reply(200, processingAsset);
    services.files.pickVideo.mockResolvedValue({ status: 'picked', file });
    services.files.upload.mockImplementation(
      (request) =>
        new Promise((resolve, reject) => {
          transfer = { ...request, resolve, reject };
          request.signal.addEventListener('abort', () => reject(new Error('Aborted.')));
        }),
    );
    await showEditor('TemplateEditor');
  });

  async function startUpload() {
    await pressButton('Video: Add a video');
    await waitFor(() => expect(services.files.upload).toHaveBeenCalled());
  }

  async function finishTransfer() {
    await act(async () => transfer.resolve({ status: 204, body: '' }));
    await screen.findByText('Uploaded · getting it ready to play');
  }

  function expectReportedFailure(errorCode) {
    return waitFor(() =>
      expect(getRequestBodies(server, 'post', '/media/asset-1/fail')).toEqual([{ errorCode }]),
    );
  }

  test('shows the bytes sent', async () => {
    await startUpload();
    act(() => transfer.onProgress(13_002_342));
    expect(screen.getByText('Uploading · 12.4 of 20 MB')).toBeOnTheScreen();
    expect(screen.getByText('62%')).toBeOnTheScreen();
  });

  test('blocks saving until polling finds the asset ready', async () => {
    await startUpload();
    await finishTransfer();
    expect(screen.getByRole('button', { name: 'Waiting for the video' })).toBeDisabled();
    server.onGet('/media/asset-1').reply(200, asset);
    expect(await screen.findByText('0:48 · 20 MB')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save and approve' })).toBeEnabled();
  });

  test('keeps polling after a status request times out', async () => {
    server.onGet('/media/asset-1').timeout();
    await startUpload();
    await finishTransfer();
    await act(() => jest.advanceTimersByTimeAsync(100));
    server.onGet('/media/asset-1').reply(200, asset);
    expect(await screen.findByText('Video added')).toBeOnTheScreen();
  });

  test('shows why processing failed', async () => {
    await startUpload();
    await finishTransfer();
    const failedAsset = { ...processingAsset, status: 'failed', errorCode: 'unreadable_video' };
    server.onGet('/media/asset-1').reply(200, failedAsset);
    emitServerEvent('media:changed');
    expect(await screen.findByText(/That video can’t be read/)).toBeOnTheScreen();
  });

  test('explains a size limit that a proxy answers with an HTML page', async () => {
    await startUpload();
    await act(async () => transfer.resolve({ status: 413, body: '<html>Too large</html>' }));
    expect(await screen.findByText(/Export a smaller version/)).toBeOnTheScreen();
  });

  test('stops waiting for an asset that no longer exists', async () => {
    await startUpload();
    await finishTransfer();
    server.onGet('/media/asset-1').reply(404, { code: 'not_found' });
    emitServerEvent('media:changed');
    expect(await screen.findByText('Upload failed')).toBeOnTheScreen();
  });

  test('reports a dropped connection and retries the same file as a new asset', async () => {
    await startUpload();
    await act(async () => transfer.reject(new Error('Network error.')));
    await expectReportedFailure('upload_failed');
    await pressButton('Retry');
    await waitFor(() => expect(getRequestBodies(server, 'post', '/media')).toHaveLength(2));
    expect(services.files.pickVideo).toHaveBeenCalledTimes(1);
  });

  test('reports a cancelled transfer', async () => {
    await startUpload();
    await pressButton('Cancel upload');
    await expectReportedFailure('cancelled');
    expect(screen.getByRole('button', { name: 'Video: Add a video' })).toBeOnTheScreen();
  });

  test('reports a cancellation during processing', async () => {
    await startUpload();
    await finishTransfer();
    await pressButton('Cancel upload');
    await expectReportedFailure('cancelled');
  });

  test('cancels the transfer when the editor is discarded', async () => {
    await startUpload();
    await pressButton('Back');
    await pressButton('Discard');
    await expectReportedFailure('cancelled');
  });

  test.each([
    [{ sizeBytes: MAX_VIDEO_BYTES + 1 }, /over 500 MB/],
    [{ mime: 'video/webm' }, /isn’t an MP4 or MOV/],
  ])('refuses a file with %j without a request', async (overrides, message) => {
    services.files.pickVideo.mockResolvedValue({
      status: 'picked',
      file: { ...file, ...overrides },
    });
    await pressButton('Video: Add a video');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(server.history.post).toEqual([]);
  });

  test('links to settings when library access is denied', async () => {
    services.files.pickVideo.mockResolvedValue({ status: 'denied' });
    await pressButton('Video: Add a video');
    await pressButton('Open settings');
    expect(services.links.openAppSettings).toHaveBeenCalled();
  });
});

describe('player', () => {
  const queryVideo = () => screen.queryByTestId('video-view', { includeHiddenElements: true });
  const getPoster = () => screen.getByTestId('video-poster', { includeHiddenElements: true });

  beforeEach(async () => {
    server.onGet('/templates/template-1').reply(200, buildTemplate({ media: asset }));
    await showDetail('Settings', 'TemplateDetails', { templateId: 'template-1' });
    await pressButton('Play preview video');
  });

  test('keeps its video and poster URLs when a refetch signs them again', async () => {
    const template = buildTemplate({ name: 'Renamed', media: resignedAsset });
    server.onGet('/templates/template-1').reply(200, template);
    emitServerEvent('template:changed');
    await screen.findByText('Renamed');
    expect(queryVideo()).toHaveProp('url', asset.url);
    expect(getPoster()).toHaveProp('source', { uri: asset.posterUrl });
  });

  test('resumes at the same position after its URL expires', async () => {
    server.onGet('/media/asset-1').reply(200, resignedAsset);
    fireEvent(queryVideo(), 'progress', 31);
    fireEvent(queryVideo(), 'error');
    await waitFor(() => expect(queryVideo()).toHaveProp('url', resignedAsset.url));
    expect(queryVideo()).toHaveProp('startSeconds', 31);
  });

  test('replaces an expired poster URL', async () => {
    server.onGet('/media/asset-1').reply(200, resignedAsset);
    fireEvent(getPoster(), 'error');
    await waitFor(() => expect(getPoster()).toHaveProp('source', { uri: resignedAsset.posterUrl }));
  });

  test('offers Retry when a valid URL fails', async () => {
    server.onGet('/media/asset-1').reply(200, asset);
    fireEvent(queryVideo(), 'error');
    await screen.findByText('This video won’t play right now.');
    await pressButton('Retry');
    await waitFor(() => expect(queryVideo()).toHaveProp('url', asset.url));
  });

  test('stops when another tab opens', async () => {
    await showSection('Dashboard');
    expect(queryVideo()).toBeNull();
  });
});
