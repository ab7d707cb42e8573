import { expect, test, type Locator, type Page } from '@playwright/test';
import type { MediaAsset, MediaUpload } from '@slatebook/contracts';
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { PYTHON_PATH } from '../../dev/scripts/environment';
import type { Account } from './accounts';

export const MEGABYTE = 1024 * 1024;

const DEFAULT_SIZE_BYTES = 200_000;
const PROCESSING_TIMEOUT_MS = 60_000;
const GENERATOR_PATH = path.join(import.meta.dirname, 'generate_video.py');

/** Writes a playable H.264 mp4 of exactly `sizeBytes`, at least 4 s long, and returns its path. */
export async function generateVideo(
  sizeBytes = DEFAULT_SIZE_BYTES,
  fileName = 'venue-tour.mp4',
): Promise<string> {
  const outputPath = test.info().outputPath(fileName);
  await promisify(execFile)(PYTHON_PATH, [GENERATOR_PATH, outputPath, String(sizeBytes)]);
  return outputPath;
}

/** Uploads a generated video through the API, and returns the asset once it is ready. */
export async function uploadVideo(account: Account, sizeBytes?: number): Promise<MediaAsset> {
  const body = await readFile(await generateVideo(sizeBytes));
  const { id, uploadUrl } = await account.post<MediaUpload>('/media', {
    mime: 'video/mp4',
    sizeBytes: body.length,
  });
  expect((await fetch(uploadUrl, { method: 'PUT', body })).status).toBe(204);
  const fetchAsset = () => account.get<MediaAsset>(`/media/${id}`);
  await expect
    .poll(fetchAsset, { timeout: PROCESSING_TIMEOUT_MS })
    .toMatchObject({ status: 'ready' });
  return fetchAsset();
}

/** Picks `filePath` in the empty `VideoUploadField` that has `label`. */
export async function pickVideo(page: Page, label: string, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: `${label}: Add a video` }).click();
  await (await fileChooser).setFiles(filePath);
}

/** Waits until the `video` element in `scope` has decoded frames and advanced. */
export async function expectVideoToPlay(scope: Page | Locator): Promise<void> {
  const getPlayedSeconds = (video: HTMLVideoElement) => video.videoWidth && video.currentTime;
  await expect.poll(() => scope.locator('video').evaluate(getPlayedSeconds)).toBeGreaterThan(0.2);
}
