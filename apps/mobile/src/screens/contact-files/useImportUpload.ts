import { useEffect, useRef, useState } from 'react';

import { hasCode, hasStatus } from '../../api/api-error';
import { useUploadImportFile } from '../../api/contact-imports-api';
import { getErrorMessage } from '../../api/error-messages';
import { i18n } from '../../i18n';
import type { PickedFile } from '../../services/files';

function getUploadErrorMessage(error: unknown): string {
  if (hasCode(error, 'unreadable_file') && error.details?.lineNumber) {
    return i18n.t('contactFiles.unreadableLine', { lineNumber: error.details.lineNumber });
  }
  // The shared wording of `file_too_large` names the limit for videos.
  const isTooLarge = hasStatus(error, 413) && error.code !== 'too_many_rows';
  return isTooLarge ? i18n.t('contactFiles.fileTooLarge') : getErrorMessage(error);
}

/** Uploads one file at a time, and aborts the upload on unmount. */
export function useImportUpload(onUploaded: (importId: string) => void) {
  const { mutate, reset, error, isPending, variables } = useUploadImportFile();
  const [sentFraction, setSentFraction] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function uploadFile(file: PickedFile): void {
    controllerRef.current = new AbortController();
    setSentFraction(0);
    mutate(
      {
        file,
        signal: controllerRef.current.signal,
        onProgress: (sentBytes) => setSentFraction(sentBytes / Math.max(1, file.sizeBytes)),
      },
      { onSuccess: ({ id }) => onUploaded(id) },
    );
  }

  function cancelUpload(): void {
    reset();
    controllerRef.current?.abort();
  }

  return {
    file: variables?.file,
    isUploading: isPending,
    sentFraction,
    errorMessage: error ? getUploadErrorMessage(error) : undefined,
    /** False when the content was refused, so that the same file would fail again. */
    canRetry: error !== null && !hasStatus(error, 413, 422),
    uploadFile,
    cancelUpload,
  };
}
