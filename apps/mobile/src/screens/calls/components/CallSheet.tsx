import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkflowRuns, useWorkflows } from '../../../api/workflows-api';
import { Button, Notice, SelectField, Sheet, TextField, type Option } from '../../../components';
import { confirmDiscard } from '../../../hooks/useDiscardGuard';
import { MAX_QUEUED_CALL_COUNT, saveCall } from '../../../stores/call-queue-store';
import { useIsOnline } from '../../../stores/connection-store';
import { showToast } from '../../../stores/toast-store';
import { formatPhone } from '../../../utils/phone';
import { MAX_NOTE_LENGTH } from '../../contacts/contact-limits';
import type { ActiveCall } from '../active-call';
import type { CallOutcome } from '../call-outcomes';
import { useCallQueue } from '../useCallQueue';
import { OutcomeField } from './OutcomeField';

/** The workflows that a call can be linked to, and the one that is running for the contact. */
function useWorkflowOptions(contactId: string): { options: Option[]; runningId?: string } {
  const { t } = useTranslation();
  const { data: workflows = [] } = useWorkflows();
  const { data: runs = [] } = useWorkflowRuns(contactId);
  const runningIds = runs.filter((run) => run.status === 'running').map((run) => run.workflowId);
  const options = workflows
    .filter(({ trigger }) => trigger === 'manual' || trigger === 'call_logged')
    .map(({ id, name }) => ({
      value: id,
      label: name,
      description: runningIds.includes(id) ? t('calls.sheet.running') : undefined,
    }));
  return { options, runningId: options.find(({ value }) => runningIds.includes(value))?.value };
}

interface CallSheetProps {
  call: ActiveCall;
  isVisible: boolean;
  onClose(): void;
  onHidden(): void;
}

/** Every call goes through the queue, online too, so that a failed request loses nothing. */
export function CallSheet({ call, onClose, ...sheetProps }: CallSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { queue, calls } = useCallQueue();
  const { contact, idempotencyKey, occurredAt } = call;
  const { options, runningId } = useWorkflowOptions(contact.id);
  const [outcome, setOutcome] = useState<CallOutcome>();
  const [body, setBody] = useState('');
  // Undefined until the member chooses; null once they have cleared the preselected workflow.
  const [chosenId, setChosenId] = useState<string | null>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const workflowId = chosenId === undefined ? runningId : chosenId;
  const workflow = options.find(({ value }) => value === workflowId);
  const nonBreakingPhone = formatPhone(contact.phone).replace(/ /g, '\u00a0');

  async function submitCall(): Promise<void> {
    setIsSubmitted(true);
    if (!outcome) return;
    if (calls.length >= MAX_QUEUED_CALL_COUNT) return setErrorMessage(t('calls.sheet.queueFull'));
    try {
      await saveCall(queue, {
        contactId: contact.id,
        contactName: contact.fullName,
        workflowName: workflow?.label ?? '',
        request: {
          idempotencyKey,
          occurredAt,
          outcome,
          body: body.trim(),
          workflowId: workflow?.value ?? null,
        },
      });
    } catch {
      return setErrorMessage(t('calls.sheet.storageFailed'));
    }
    onClose();
    if (!isOnline) showToast({ message: t('calls.queued') });
  }

  async function closeUnlessEdited(): Promise<void> {
    const hasInput = outcome !== undefined || body.trim() !== '';
    if (!hasInput || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('calls.sheet.title', { name: contact.fullName })}
      onClose={closeUnlessEdited}
      footer={
        <>
          {errorMessage ? <Notice tone="red" message={errorMessage} /> : null}
          <Button label={t('calls.sheet.submit')} onPress={submitCall} />
        </>
      }
      {...sheetProps}
    >
      {call.hasDialerFailed && (
        <Notice message={t('calls.sheet.dialerFailed', { phone: nonBreakingPhone })} />
      )}
      {!isOnline && <Notice tone="amber" icon={WifiOff} message={t('calls.sheet.offline')} />}
      <OutcomeField
        value={outcome}
        error={isSubmitted && !outcome ? t('calls.sheet.outcomeRequired') : undefined}
        onChange={setOutcome}
      />
      <TextField
        label={t('calls.sheet.notes')}
        placeholder={t('calls.sheet.notesPlaceholder')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={body}
        onChangeText={setBody}
      />
      {options.length > 0 && (
        <SelectField
          label={t('calls.sheet.workflow')}
          placeholder={t('calls.sheet.noWorkflow')}
          hint={workflow?.description}
          options={options}
          value={workflow?.value}
          onChange={setChosenId}
          onClear={() => setChosenId(null)}
        />
      )}
    </Sheet>
  );
}
