import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-messages';
import { usePane } from '../../hooks/usePane';
import { useIsOnline } from '../../stores/connection-store';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

interface UnavailableStateProps {
  reason: 'denied' | 'missing';
}

export function UnavailableState({ reason }: UnavailableStateProps) {
  const { t } = useTranslation();
  const { backControl, goBack } = usePane();
  return (
    <EmptyState
      icon={reason === 'denied' ? Lock : FileQuestionMark}
      tone="slate"
      title={t(`common.${reason}.title`)}
      message={t(`common.${reason}.message`)}
    >
      {backControl !== 'none' && (
        <Button label={t('common.actions.goBack')} variant="secondary" onPress={goBack} />
      )}
    </EmptyState>
  );
}

interface FailureStateProps {
  error: unknown;
  onRetry(): void;
}

/** Explains why a query has no data: denied, deleted, offline or failed. */
export function FailureState({ error, onRetry }: FailureStateProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (hasStatus(error, 403, 404))
    return <UnavailableState reason={error.status === 403 ? 'denied' : 'missing'} />;
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="slate"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudAlert}
      tone="red"
      title={t('common.failed.title')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.actions.retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
