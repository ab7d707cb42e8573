import { zodResolver } from '@hookform/resolvers/zod';
import type { WorkflowStep } from '@slatebook/contracts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActiveMembers } from '../../../api/members-api';
import { useAllTemplates } from '../../../api/templates-api';
import { Button, Sheet } from '../../../components';
import { confirmDiscard } from '../../../hooks/useDiscardGuard';
import { buildStep, createStepSchema, getStepFormValues, type StepType } from '../step-form';
import { DelayFields, MemberField, NoteField, TagField, TemplateField } from './StepFields';

interface StepSheetProps {
  type: StepType;
  /** Undefined for a new step. */
  step?: WorkflowStep;
  onSubmit(step: WorkflowStep): void;
  onHidden(): void;
}

/** Opens when it mounts. Unmount it in `onHidden`. */
export function StepSheet({ type, step, onSubmit, onHidden }: StepSheetProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const members = useActiveMembers();
  const templatesQuery = useAllTemplates(type === 'send_template');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createStepSchema(type)),
    defaultValues: getStepFormValues(type, step),
  });
  const { isDirty } = formState;

  const submitStep = handleSubmit((values) => {
    onSubmit(buildStep(type, values, { members, templates: templatesQuery.data ?? [] }));
    setIsVisible(false);
  });

  async function closeUnlessEdited(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) setIsVisible(false);
  }

  return (
    <Sheet
      title={t(`workflows.stepTypes.${type}.label`)}
      isVisible={isVisible}
      onClose={closeUnlessEdited}
      onHidden={onHidden}
      footer={
        <Button
          label={t(step ? 'workflows.stepEditor.update' : 'workflows.stepEditor.add')}
          onPress={() => submitStep()}
        />
      }
    >
      {type === 'delay' && <DelayFields control={control} />}
      {type === 'send_template' && <TemplateField control={control} query={templatesQuery} />}
      {type === 'add_tag' && <TagField control={control} />}
      {type === 'assign_owner' && (
        <MemberField
          control={control}
          label={t('workflows.stepEditor.newOwner')}
          members={members}
        />
      )}
      {type === 'notify_member' && (
        <>
          <MemberField
            control={control}
            label={t('workflows.stepEditor.recipient')}
            members={members}
            offersContactOwner
          />
          <NoteField control={control} />
        </>
      )}
    </Sheet>
  );
}
