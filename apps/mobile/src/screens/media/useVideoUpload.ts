import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { ApiError, hasStatus } from '../../api/api-error';
import { reportUploadFailure, useMediaAsset } from '../../api/media-api';
import type { PickedFile } from '../../services/files';
import { usePlatformServices } from '../../services/platform-services';
import { uploadVideo } from './video-upload';

export type UploadState =
  | { status: 'idle' | 'picking' | 'denied' }
  | { status: 'uploading'; file: PickedFile; sentBytes: number }
  | { status: 'processing'; file: PickedFile; assetId: string }
  | { status: 'failed'; file?: PickedFile; errorCode: string };

function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

/** Picks and uploads a video, and calls `onReady` once the server has processed it. */
export function useVideoUpload(onReady: (assetId: string) => void) {
  const { files } = usePlatformServices();
  const [state, setState] = useState<UploadState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  const { data: asset, error: assetError } = useMediaAsset(
    state.status === 'processing' ? state.assetId : null,
  );

  const finishProcessing = useEffectEvent(() => {
    if (state.status !== 'processing') return;
    if (asset?.status === 'ready') {
      controllerRef.current = null;
      setState({ status: 'idle' });
      onReady(asset.id);
    } else if (asset?.status === 'failed' || hasStatus(assetError, 403, 404)) {
      const errorCode = asset?.errorCode ?? getErrorCode(assetError);
      setState({ status: 'failed', file: state.file, errorCode });
    }
  });
  // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  useEffect(() => finishProcessing(), [asset, assetError]);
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
    const onProgress = (sentBytes: number) =>
      setState((current) =>
        current.status === 'uploading' && !signal.aborted ? { ...current, sentBytes } : current,
      );
    setState({ status: 'uploading', file, sentBytes: 0 });
    try {
      const assetId = await uploadVideo(files, { file, signal, onProgress });
      signal.addEventListener('abort', () => void reportUploadFailure(assetId, 'cancelled'));
      setStateUnlessAborted({ status: 'processing', file, assetId });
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
