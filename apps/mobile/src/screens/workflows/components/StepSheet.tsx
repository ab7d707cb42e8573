import { zodResolver } from '@hookform/resolvers/zod';
import type { WorkflowStep } from '@slatebook/contracts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActiveMembers } from '../../../api/members-api';
import { useAllTemplates } from '../../../api/templates-api';
import { Button, Sheet } from '../../../components';
import { useDeferredAction } from '../../../hooks/useDeferredAction';
import { confirmDiscard } from '../../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { NoTemplatesState } from '../../templates/components/NoTemplatesState';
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
  const navigation = useAppNavigation();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [isVisible, setIsVisible] = useState(true);
  const members = useActiveMembers();
  const templatesQuery = useAllTemplates(type === 'send_template');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createStepSchema(type)),
    defaultValues: getStepFormValues(type, step),
  });
  const { isDirty } = formState;
  const lacksTemplates = type === 'send_template' && templatesQuery.data?.length === 0;

  const submitStep = handleSubmit((values) => {
    onSubmit(buildStep(type, values, { members, templates: templatesQuery.data ?? [] }));
    setIsVisible(false);
  });

  async function closeUnlessEdited(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) setIsVisible(false);
  }

  function openTemplateEditor(): void {
    deferAction(() => navigation.navigate('TemplateEditor'));
    setIsVisible(false);
  }

  function handleHidden(): void {
    onHidden();
    runDeferredAction();
  }

  return (
    <Sheet
      title={t(`workflows.stepTypes.${type}.label`)}
      isVisible={isVisible}
      onClose={closeUnlessEdited}
      onHidden={handleHidden}
      footer={
        !lacksTemplates && (
          <Button
            label={t(step ? 'workflows.stepEditor.update' : 'workflows.stepEditor.add')}
            onPress={() => submitStep()}
          />
        )
      }
    >
      {type === 'delay' && <DelayFields control={control} />}
      {lacksTemplates && <NoTemplatesState onCreate={openTemplateEditor} />}
      {type === 'send_template' && !lacksTemplates && (
        <TemplateField control={control} query={templatesQuery} />
      )}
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
