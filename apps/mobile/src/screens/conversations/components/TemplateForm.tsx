import type { ConversationDetail, TemplatePreview } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/error-messages';
import { useTemplatePreview } from '../../../api/messages-api';
import { AppText, Button, FormScrollView, Notice } from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { useIsRequestPending } from '../../../stores/outbox-store';
import { createIdempotencyKey } from '../../../utils/idempotency';
import { joinVariableLabels } from '../../templates/variable-labels';
import { isDeviceSms } from '../channels';
import { getShortName } from '../contact-name';
import { useDispatchMessage } from '../message-sending';
import {
  buildTemplateMessage,
  listUnfilledVariables,
  type TemplateInputs,
} from '../template-values';
import { TemplateCard } from './TemplateCard';
import { TemplateInputFields } from './TemplateInputFields';

/** A longer name would wrap the Send button's label on a small phone. */
const MAX_LABEL_NAME_LENGTH = 14;

interface TemplateFormProps {
  conversation: ConversationDetail;
  /** The selected template as the list previewed it, before any choice of record. */
  listedPreview: TemplatePreview;
  onSent(): void;
  /** Shown under the selected template. */
  children: ReactNode;
}

export function TemplateForm({ conversation, listedPreview, onSent, children }: TemplateFormProps) {
  const { t } = useTranslation();
  const dispatchMessage = useDispatchMessage(conversation);
  const isOwner = useAccess('owner');
  const { template } = listedPreview;
  const [inputs, setInputs] = useState<TemplateInputs>({ values: {} });
  const [inputsKey, setInputsKey] = useState(createIdempotencyKey);
  // Stable across a double tap, new for other inputs or another template, within 64 characters.
  const idempotencyKey = `${inputsKey}-${template.id.slice(-12)}`;
  const isPending = useIsRequestPending(idempotencyKey);

  const { projectId = listedPreview.projectId, appointmentId = listedPreview.appointmentId } =
    inputs;
  const hasChosenRecord = Boolean(inputs.projectId ?? inputs.appointmentId);
  const { contactId } = conversation;
  const query = useTemplatePreview(
    template.id,
    { contactId, projectId, appointmentId },
    hasChosenRecord,
  );
  const currentPreview = hasChosenRecord ? query.data : listedPreview;
  const preview = currentPreview ?? { ...listedPreview, projectId, appointmentId };
  const unfilledNames = listUnfilledVariables(preview, inputs.values);

  function getBlockingReason(): string | undefined {
    if (template.approval === 'rejected') return t('conversations.picker.approval.rejected');
    if (template.approval === 'pending') {
      return t(`conversations.picker.approval.${isOwner ? 'pendingForOwner' : 'pendingForMember'}`);
    }
    if (unfilledNames.length === 0) return undefined;
    return t('conversations.picker.missing', { names: joinVariableLabels(unfilledNames) });
  }

  function getSendLabel(): string {
    if (isDeviceSms(conversation, template.channel))
      return t('conversations.composer.openComposer');
    const name = getShortName(conversation);
    return name.length > MAX_LABEL_NAME_LENGTH
      ? t('conversations.picker.sendTemplate')
      : t('conversations.picker.send', { name });
  }

  function changeInputs(nextInputs: TemplateInputs): void {
    setInputs(nextInputs);
    setInputsKey(createIdempotencyKey());
  }

  const blockingReason = getBlockingReason();

  return (
    <>
      {/* The key scrolls back to the card when another template is selected. */}
      <FormScrollView key={template.id} contentContainerStyle={styles.content}>
        <TemplateCard preview={preview} values={inputs.values}>
          {template.approval === 'approved' && (
            <TemplateInputFields preview={preview} inputs={inputs} onChange={changeInputs} />
          )}
        </TemplateCard>
        {children}
      </FormScrollView>
      <View style={styles.footer}>
        {hasChosenRecord && query.error && (
          <Notice
            tone="red"
            message={getErrorMessage(query.error)}
            action={
              <Button
                label={t('common.actions.retry')}
                variant="secondary"
                size="small"
                onPress={() => void query.refetch()}
              />
            }
          />
        )}
        {blockingReason ? (
          <AppText aria-live="polite" variant="secondary" isCentered>
            {blockingReason}
          </AppText>
        ) : null}
        <Button
          label={getSendLabel()}
          icon={Send}
          disabled={Boolean(blockingReason) || !currentPreview}
          isLoading={isPending || query.isLoading}
          requiresNetwork
          onPress={() =>
            dispatchMessage(buildTemplateMessage(preview, inputs.values, idempotencyKey), onSent)
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
