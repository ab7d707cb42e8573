import { colors } from '@slatebook/design-tokens';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { getMessageForCode } from '../../../api/error-messages';
import { AppText, Button, ProgressBar } from '../../../components';
import { usePlatformServices } from '../../../services/platform-services';
import { useFormatMegabytes } from '../useFormatMegabytes';
import type { useVideoUpload } from '../useVideoUpload';
import { isRetryableError } from '../video-upload';
import { UploadCard } from './UploadCard';

interface UploadStatusProps {
  upload: ReturnType<typeof useVideoUpload>;
}

export function UploadStatus({ upload }: UploadStatusProps) {
  const { t } = useTranslation();
  const { links } = usePlatformServices();
  const { state, pickVideo, startUpload, cancelUpload } = upload;
  const cancelProps = { closeLabel: t('media.upload.cancel'), onClose: cancelUpload };
  const dismissProps = { closeLabel: t('common.actions.dismiss'), onClose: cancelUpload };
  const formatMegabytes = useFormatMegabytes();

  switch (state.status) {
    case 'uploading': {
      const fraction = Math.min(1, state.sentBytes / Math.max(1, state.file.sizeBytes));
      return (
        <UploadCard
          title={state.file.name}
          message={t('media.upload.uploading', {
            sent: formatMegabytes(state.sentBytes),
            total: formatMegabytes(state.file.sizeBytes),
          })}
          trailing={<AppText variant="bodyStrong">{Math.round(fraction * 100)}%</AppText>}
          {...cancelProps}
        >
          <ProgressBar label={t('media.upload.progress')} fraction={fraction} />
        </UploadCard>
      );
    }
    case 'processing':
      return (
        <UploadCard
          title={state.file.name}
          message={t('media.upload.processing')}
          trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
          {...cancelProps}
        >
          <ProgressBar label={t('media.upload.progress')} fraction={1} />
        </UploadCard>
      );
    case 'failed': {
      const retryFile = isRetryableError(state.errorCode) ? state.file : undefined;
      // Imports use the code `processing_failed` too, and own its global wording.
      const message =
        state.errorCode === 'processing_failed'
          ? t('media.upload.processingFailed')
          : getMessageForCode(state.errorCode, 'unknown');
      return (
        <UploadCard
          tone="red"
          title={t('media.upload.failed')}
          message={message}
          action={
            <Button
              label={t(retryFile ? 'common.actions.retry' : 'media.upload.chooseAnother')}
              variant="secondary"
              size="small"
              requiresNetwork
              onPress={() => (retryFile ? startUpload(retryFile) : pickVideo())}
            />
          }
          {...dismissProps}
        />
      );
    }
    case 'denied':
      return (
        <UploadCard
          icon={Lock}
          tone="amber"
          title={t('media.upload.deniedTitle')}
          message={t('media.upload.deniedMessage')}
          action={
            <Button
              label={t('media.upload.openSettings')}
              variant="secondary"
              size="small"
              onPress={() => links.openAppSettings().then(cancelUpload)}
            />
          }
          {...dismissProps}
        />
      );
    default:
      return null;
  }
}
