import { stopUpload, uploadFiles, type UploadResultT } from '@dr.pogodin/react-native-fs';

import type { FileService } from '../files';
import { convertUriToPath } from './file-pickers';

/** The library sets no timeout. Android reports progress once per 1% of the file. */
export const STALL_TIMEOUT_MS = 120_000;

/** The library rejects on a 4xx or 5xx status, with the response attached. */
function recoverResponse(error: { result?: UploadResultT }): UploadResultT {
  if (!error.result) throw error;
  return error.result;
}

export const uploadFile: FileService['upload'] = ({
  file,
  url,
  method,
  headers,
  signal,
  onProgress,
}) =>
  new Promise((resolve, reject) => {
    if (signal.aborted) throw new Error('The upload was aborted.');
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    const contentType = headers?.['Content-Type'] ?? file.mime;

    const job = uploadFiles({
      toUrl: url,
      method,
      binaryStreamOnly: true,
      headers: { ...headers, 'Content-Type': contentType },
      files: [{ filename: file.name, filepath: convertUriToPath(file.uri), filetype: contentType }],
      progress({ jobId, totalBytesSent }) {
        // Every listener receives the events of every upload.
        if (jobId !== job.jobId) return;
        restartStallTimer();
        onProgress(totalBytesSent);
      },
    });

    function stopJob(message: string): void {
      stopUpload(job.jobId);
      reject(new Error(message));
    }

    function restartStallTimer(): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => stopJob('The upload stalled.'), STALL_TIMEOUT_MS);
    }

    restartStallTimer();
    signal.addEventListener('abort', () => stopJob('The upload was aborted.'));
    job.promise
      .catch(recoverResponse)
      .then(({ statusCode, body }) => {
        // On iOS a network failure resolves without a status.
        if (!statusCode) throw new Error('The upload got no response.');
        resolve({ status: statusCode, body });
      })
      .catch(reject)
      .finally(() => clearTimeout(stallTimer));
  });
