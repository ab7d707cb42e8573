import type { WorkflowStep } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFieldArray, useFormState, type FieldError, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionMenu,
  ActionSheet,
  buildMoveActions,
  Button,
  Card,
  Field,
  type SheetAction,
} from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import type { StepType } from '../step-form';
import { STEP_APPEARANCES } from '../workflow-appearance';
import { MAX_STEP_COUNT, type WorkflowFormValues } from '../workflow-form';
import { describeStep, describeStepProblem } from '../workflow-text';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

const STEP_TYPES = Object.keys(STEP_APPEARANCES) as StepType[];

interface StepListFieldProps {
  form: UseFormReturn<WorkflowFormValues>;
}

export function StepListField({ form }: StepListFieldProps) {
  const { t } = useTranslation();
  const { control, clearErrors } = form;
  const canAssignOwner = useAccess('contacts.all');
  const { fields: steps, update, move, remove } = useFieldArray({ control, name: 'steps' });
  const { errors } = useFormState({ control, name: 'steps' });
  const [isChoosingType, setIsChoosingType] = useState(false);
  // An index equal to `steps.length` is a new step.
  const [openStep, setOpenStep] = useState<{
    type: StepType;
    index: number;
    step?: WorkflowStep;
  }>();
  const lastIndex = steps.length - 1;
  const isFull = steps.length >= MAX_STEP_COUNT;

  function getServerError(index: number): string | undefined {
    const [error] = Object.values(errors.steps?.[index] ?? {}) as FieldError[];
    return error?.message;
  }

  function describeDetail(step: WorkflowStep, index: number): string | undefined {
    if (step.type === 'delay' && index === lastIndex) return t('workflows.editor.trailingDelay');
    return step.type === 'notify_member' ? step.note : undefined;
  }

  function buildStepActions(step: WorkflowStep, index: number): SheetAction[] {
    const actions: SheetAction[] = [
      {
        label: t('common.actions.edit'),
        icon: Pencil,
        onPress: () => setOpenStep({ type: step.type, index, step }),
      },
      ...buildMoveActions(index, steps.length, (toIndex) => move(index, toIndex)),
      {
        label: t('common.actions.remove'),
        icon: Trash,
        isDestructive: true,
        onPress: () => remove(index),
      },
    ];
    return actions.map((action) => ({ ...action, worksOffline: true }));
  }

  const typeActions = STEP_TYPES.filter((type) => type !== 'assign_owner' || canAssignOwner).map(
    (type): SheetAction => ({
      label: t(`workflows.stepTypes.${type}.label`),
      description: t(`workflows.stepTypes.${type}.description`),
      ...STEP_APPEARANCES[type],
      worksOffline: true,
      onPress: () => setOpenStep({ type, index: steps.length }),
    }),
  );
  const limitHint = isFull ? t('workflows.editor.stepLimit', { count: MAX_STEP_COUNT }) : undefined;

  return (
    <Field
      label={t('workflows.editor.steps')}
      hint={steps.length === 0 ? t('workflows.editor.noSteps') : limitHint}
    >
      {steps.length > 0 && (
        <Card style={styles.card}>
          {steps.map((step, index) => (
            <StepRow
              key={step.id}
              step={step}
              isLast={index === lastIndex}
              detail={describeDetail(step, index)}
              problem={getServerError(index) ?? describeStepProblem(step)}
              label={t('workflows.editor.stepLabel', {
                number: index + 1,
                title: describeStep(step),
              })}
              onPress={() => setOpenStep({ type: step.type, index, step })}
              action={
                <ActionMenu
                  label={t('workflows.editor.stepActions', { number: index + 1 })}
                  title={describeStep(step)}
                  variant="plain"
                  actions={buildStepActions(step, index)}
                />
              }
            />
          ))}
        </Card>
      )}
      <Button
        label={t('workflows.editor.addStep')}
        icon={Plus}
        variant="secondary"
        disabled={isFull}
        onPress={() => setIsChoosingType(true)}
      />
      <ActionSheet
        title={t('workflows.editor.addStep')}
        actions={typeActions}
        isVisible={isChoosingType}
        onClose={() => setIsChoosingType(false)}
      />
      {openStep && (
        <StepSheet
          type={openStep.type}
          step={openStep.step}
          onSubmit={(step) => {
            // Unlike `append`, `update` is idempotent, so a double press adds one step.
            update(openStep.index, step);
            clearErrors(`steps.${openStep.index}`);
          }}
          onHidden={() => setOpenStep(undefined)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.xs, paddingVertical: spacing.md, paddingRight: spacing.xs },
});
