import type { Workflow } from '@slatebook/contracts';
import { colors, spacing } from '@slatebook/design-tokens';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import WorkflowIcon from 'lucide-react-native/icons/workflow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStartWorkflowRun, useWorkflows } from '../../../api/workflows-api';
import { Button, EmptyState, Icon, ListRow, QueryView, RowGroup, Sheet } from '../../../components';
import { useDeferredAction } from '../../../hooks/useDeferredAction';
import { useAccess } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { showToast } from '../../../stores/toast-store';
import { describeStepProblem } from '../workflow-text';
import { StepRow } from './StepRow';

interface WorkflowOptionProps {
  workflow: Workflow;
  isSelected: boolean;
  isRunning: boolean;
  onSelect(): void;
}

/** The selected option lists its steps, because starting it can message the contact at once. */
function WorkflowOption({ workflow, isSelected, isRunning, onSelect }: WorkflowOptionProps) {
  const { t } = useTranslation();
  const { name, steps } = workflow;
  return (
    <View>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={name}
        subtitle={
          isRunning
            ? t('workflows.runs.alreadyRunning')
            : t('workflows.steps.count', { count: steps.length })
        }
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? colors.primary : colors.controlOutline}
          />
        }
        disabled={isRunning}
        onPress={onSelect}
      />
      {isSelected && steps.length > 0 && (
        <View style={styles.steps}>
          {steps.map((step, index) => (
            <StepRow
              key={index}
              step={step}
              isLast={index === steps.length - 1}
              problem={describeStepProblem(step)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

interface StartWorkflowSheetProps {
  contactId: string;
  runningWorkflowIds: (string | null)[];
  isVisible: boolean;
  onClose(): void;
}

export function StartWorkflowSheet({
  contactId,
  runningWorkflowIds,
  ...sheetProps
}: StartWorkflowSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreate = useAccess('settings');
  const query = useWorkflows();
  const startRun = useStartWorkflowRun(contactId);
  const [selectedId, setSelectedId] = useState<string>();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const workflows = query.data?.filter(({ trigger }) => trigger === 'manual') ?? [];

  function startSelectedWorkflow(): void {
    if (!selectedId) return;
    startRun.mutate(selectedId, {
      onSuccess: ({ workflowName }) => {
        sheetProps.onClose();
        showToast({ message: t('workflows.runs.started', { name: workflowName }) });
      },
    });
  }

  function handleHidden(): void {
    setSelectedId(undefined);
    runDeferredAction();
  }

  const emptyState = (
    <EmptyState
      icon={WorkflowIcon}
      title={t('workflows.runs.noneTitle')}
      message={t('workflows.runs.noneMessage')}
    >
      {canCreate && (
        <Button
          label={t('workflows.list.add')}
          icon={Plus}
          requiresNetwork
          onPress={() => {
            deferAction(() => navigation.navigate('WorkflowEditor'));
            sheetProps.onClose();
          }}
        />
      )}
    </EmptyState>
  );
  const submitButton = (
    <Button
      label={t('workflows.runs.submit')}
      disabled={!selectedId}
      isLoading={startRun.isPending}
      requiresNetwork
      onPress={startSelectedWorkflow}
    />
  );

  return (
    <Sheet
      title={t('workflows.runs.startLabel')}
      footer={workflows.length > 0 && submitButton}
      onHidden={handleHidden}
      {...sheetProps}
    >
      <QueryView query={query}>
        {() =>
          workflows.length === 0 ? (
            emptyState
          ) : (
            <RowGroup>
              {workflows.map((workflow) => (
                <WorkflowOption
                  key={workflow.id}
                  workflow={workflow}
                  isSelected={workflow.id === selectedId}
                  isRunning={runningWorkflowIds.includes(workflow.id)}
                  onSelect={() => setSelectedId(workflow.id)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
