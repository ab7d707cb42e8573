import { zodResolver } from '@hookform/resolvers/zod';
import type { Workflow } from '@slatebook/contracts';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveWorkflow, useWorkflow } from '../../api/workflows-api';
import {
  CardSkeleton,
  EditorScreen,
  FormTextField,
  IconTile,
  Notice,
  QueryFallback,
  RowGroup,
  SelectField,
  ToggleRow,
} from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAccess } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/route-types';
import { showToast } from '../../stores/toast-store';
import { applyServerErrors, pickChangedFields } from '../../utils/forms';
import { DeleteWorkflowButton } from './components/DeleteWorkflowButton';
import { StepListField } from './components/StepListField';
import { TRIGGER_APPEARANCES } from './workflow-appearance';
import {
  buildWorkflowRequest,
  createFollowUpValues,
  getWorkflowFormValues,
  workflowSchema,
} from './workflow-form';

const TRIGGERS = Object.keys(TRIGGER_APPEARANCES) as Workflow['trigger'][];

interface WorkflowEditorProps {
  workflow?: Workflow;
  isFollowUp: boolean;
}

function WorkflowEditor({ workflow, isFollowUp }: WorkflowEditorProps) {
  const { t } = useTranslation();
  const [initialValues] = useState(() =>
    isFollowUp ? createFollowUpValues() : getWorkflowFormValues(workflow),
  );
  const form = useForm({ resolver: zodResolver(workflowSchema), defaultValues: initialValues });
  const { control, formState } = form;
  const closeEditor = useDiscardGuard(formState.isDirty);
  const saveWorkflow = useSaveWorkflow(workflow?.id);
  const steps = useWatch({ control, name: 'steps' });
  const isSaveForbidden =
    !useAccess('contacts.all') && steps.some(({ type }) => type === 'assign_owner');

  const submitForm = form.handleSubmit((values) => {
    const request = buildWorkflowRequest(values);
    const changes = pickChangedFields(buildWorkflowRequest(initialValues), request);
    saveWorkflow.mutate(workflow ? changes : request, {
      onSuccess: ({ name }) => {
        closeEditor();
        showToast({ message: t('workflows.editor.saved', { name }) });
      },
      onError: (error) => applyServerErrors(form, error),
    });
  });

  function getErrorMessage(): string | undefined {
    if (isSaveForbidden) return t('workflows.errors.assign_owner_forbidden');
    const hasStepError = formState.errors.steps?.some?.(Boolean);
    return hasStepError ? t('workflows.editor.invalidStep') : formState.errors.root?.message;
  }

  return (
    <EditorScreen
      title={t(workflow ? 'workflows.editor.editTitle' : 'workflows.editor.newTitle')}
      actions={workflow && <DeleteWorkflowButton workflow={workflow} onDeleted={closeEditor} />}
      errorMessage={getErrorMessage()}
      submit={{
        label: t('workflows.editor.save'),
        disabled: isSaveForbidden,
        isLoading: saveWorkflow.isPending,
        onPress: () => submitForm(),
      }}
    >
      {workflow && workflow.runningCount > 0 && (
        <Notice message={t('workflows.editor.running', { count: workflow.runningCount })} />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('workflows.editor.name')}
        placeholder={t('workflows.editor.namePlaceholder')}
        maxLength={100}
      />
      <Controller
        control={control}
        name="trigger"
        render={({ field }) => (
          <SelectField
            label={t('workflows.editor.trigger')}
            hint={t(`workflows.triggers.${field.value}.description`)}
            options={TRIGGERS.map((value) => ({
              value,
              label: t(`workflows.triggers.${value}.label`),
              description: t(`workflows.triggers.${value}.description`),
              leading: <IconTile {...TRIGGER_APPEARANCES[value]} />,
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <StepListField form={form} />
      <Controller
        control={control}
        name="stopOnReply"
        render={({ field }) => (
          <RowGroup>
            <ToggleRow
              label={t('workflows.editor.stopOnReply')}
              description={t('workflows.editor.stopOnReplyDescription')}
              value={field.value}
              onChange={field.onChange}
            />
          </RowGroup>
        )}
      />
    </EditorScreen>
  );
}

export function WorkflowEditorScreen({ route }: ScreenProps<'WorkflowEditor'>) {
  const { t } = useTranslation();
  const { workflowId, preset } = route.params ?? {};
  const query = useWorkflow(workflowId);
  if (!workflowId || query.data) {
    return <WorkflowEditor workflow={query.data} isFollowUp={preset === 'followUp'} />;
  }
  return (
    <EditorScreen title={t('workflows.editor.editTitle')}>
      <QueryFallback query={query} skeleton={<CardSkeleton lineCount={8} />} />
    </EditorScreen>
  );
}
