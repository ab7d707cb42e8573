import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { ApiError } from '../../api/api-error';
import type { PickedFile } from '../../services/files';
import { usePlatformServices } from '../../services/platform-services';
import { uploadVideo } from './video-upload';

type UploadState =
  | { status: 'idle' | 'picking' | 'denied' }
  | { status: 'uploading'; file: PickedFile; sentBytes: number }
  | { status: 'processing'; file: PickedFile }
  | { status: 'failed'; file?: PickedFile; errorCode: string };

function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

/** Picks and uploads a video, and calls `onReady` once the server has processed it. */
export function useVideoUpload(onReady: (assetId: string) => void) {
  const { files } = usePlatformServices();
  const queryClient = useQueryClient();
  const [state, setState] = useState<UploadState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function createAbortSignal(): AbortSignal {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  async function startUpload(file: PickedFile): Promise<void> {
    const signal = createAbortSignal();
    const setStateUnlessAborted = (nextState: UploadState) => {
      if (!signal.aborted) setState(nextState);
    };
    setState({ status: 'uploading', file, sentBytes: 0 });
    try {
      const assetId = await uploadVideo(files, queryClient, {
        file,
        signal,
        // A native progress event can arrive after the response.
        onProgress: (sentBytes) =>
          setState((current) =>
            current.status === 'uploading' && !signal.aborted ? { ...current, sentBytes } : current,
          ),
        onTransferred: () => setStateUnlessAborted({ status: 'processing', file }),
      });
      setState({ status: 'idle' });
      onReady(assetId);
    } catch (error) {
      setStateUnlessAborted({ status: 'failed', file, errorCode: getErrorCode(error) });
    }
  }

  async function pickVideo(): Promise<void> {
    const signal = createAbortSignal();
    setState({ status: 'picking' });
    const result = await files.pickVideo().catch(() => undefined);
    if (signal.aborted) return;
    if (!result) setState({ status: 'failed', errorCode: 'picker_failed' });
    else if (result.status === 'picked') await startUpload(result.file);
    else setState({ status: result.status === 'denied' ? 'denied' : 'idle' });
  }

  function cancelUpload(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, pickVideo, startUpload, cancelUpload };
}
