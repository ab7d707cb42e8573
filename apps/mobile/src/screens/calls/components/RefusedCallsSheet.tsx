import { spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, ChipGroup, Notice, Sheet } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePlatformServices } from '../../../services/platform-services';
import { removeCall, saveCall, type QueuedCall } from '../../../stores/call-queue-store';
import { requestConfirmation } from '../../../stores/confirmation-store';
import { showErrorToast, showToast } from '../../../stores/toast-store';
import { joinDetails } from '../../../utils/text';
import { markRefusalsSeen, useSeenRefusalStore } from '../seen-refusal-store';
import { useCallQueue } from '../useCallQueue';

interface RefusedCallCardProps {
  call: QueuedCall;
}

function RefusedCallCard({ call }: RefusedCallCardProps) {
  const { t } = useTranslation();
  const { sharing } = usePlatformServices();
  const { formatDateTime } = useFormatters();
  const { queue } = useCallQueue();
  const { contactName, request, refusalReason = 'invalid' } = call;
  const isWorkflowRefused = refusalReason === 'workflow';
  const showStorageError = () => showErrorToast(t('calls.sheet.storageFailed'));

  function retryCall(): void {
    const changes = isWorkflowRefused && {
      workflowName: '',
      request: { ...request, workflowId: null },
    };
    saveCall(queue, { ...call, ...changes, refusalReason: undefined }).catch(showStorageError);
  }

  async function discardCall(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('calls.refused.discardTitle'),
      message: t('calls.refused.discardMessage', { name: contactName }),
      confirmLabel: t('calls.refused.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await removeCall(queue, call).catch(showStorageError);
  }

  function copyNotes(): void {
    sharing.copyText(request.body);
    showToast({ message: t('calls.refused.notesCopied') });
  }

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="bodyStrong">{contactName}</AppText>
        <AppText variant="secondary">
          {joinDetails(
            t(`calls.outcome.${request.outcome}`),
            call.workflowName,
            formatDateTime(request.occurredAt),
          )}
        </AppText>
      </View>
      {request.body ? <AppText numberOfLines={6}>{request.body}</AppText> : null}
      <Notice tone="red" message={t(`calls.refused.reason.${refusalReason}`)} />
      <ChipGroup>
        <Button
          size="small"
          variant={isWorkflowRefused ? 'primary' : 'secondary'}
          label={t(isWorkflowRefused ? 'calls.refused.withoutWorkflow' : 'common.actions.retry')}
          onPress={retryCall}
        />
        {request.body ? (
          <Button
            size="small"
            variant="secondary"
            label={t('calls.refused.copyNotes')}
            onPress={copyNotes}
          />
        ) : null}
        <Button
          size="small"
          variant="plainDanger"
          label={t('calls.refused.discard')}
          onPress={discardCall}
        />
      </ChipGroup>
    </Card>
  );
}

interface RefusedCallsSheetProps {
  isSuspended: boolean;
}

/** Opens by itself for each new refusal, and again after a restart until the call is resolved. */
export function RefusedCallsSheet({ isSuspended }: RefusedCallsSheetProps) {
  const { t } = useTranslation();
  const refusedCalls = useCallQueue().calls.filter((call) => call.refusalReason);
  const refusedKeys = refusedCalls.map((call) => call.request.idempotencyKey);
  const seenKeys = useSeenRefusalStore((state) => state.seenKeys);
  const isVisible = !isSuspended && refusedKeys.some((key) => !seenKeys.includes(key));
  return (
    <Sheet
      title={t('calls.refused.title', { count: refusedCalls.length })}
      isVisible={isVisible}
      onClose={() => markRefusalsSeen(refusedKeys)}
    >
      {refusedCalls.map((call) => (
        <RefusedCallCard key={call.request.idempotencyKey} call={call} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
