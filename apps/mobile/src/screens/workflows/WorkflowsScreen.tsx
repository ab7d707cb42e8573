import type { Workflow } from '@slatebook/contracts';
import WorkflowIcon from 'lucide-react-native/icons/workflow';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkflows } from '../../api/workflows-api';
import { Button, EmptyState, Fab, PagedList, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/navigation-actions';
import { WorkflowRow } from './components/WorkflowRow';

export function WorkflowsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useWorkflows();
  const openBlankEditor = () => navigation.navigate('WorkflowEditor');
  const renderRow = useCallback(
    (workflow: Workflow) => (
      <WorkflowRow
        workflow={workflow}
        onPress={() => navigation.navigate('WorkflowEditor', { workflowId: workflow.id })}
      />
    ),
    [navigation],
  );
  const emptyState = (
    <EmptyState
      icon={WorkflowIcon}
      title={t('workflows.list.emptyTitle')}
      message={t('workflows.list.emptyMessage')}
    >
      <Button
        label={t('workflows.list.useFollowUp')}
        requiresNetwork
        onPress={() => navigation.navigate('WorkflowEditor', { preset: 'followUp' })}
      />
      <Button
        label={t('workflows.list.useBlank')}
        variant="secondary"
        requiresNetwork
        onPress={openBlankEditor}
      />
    </EmptyState>
  );

  return (
    <Screen title={t('workflows.title')} subtitle={t('workflows.list.subtitle')}>
      <PagedList query={query} renderRow={renderRow} empty={emptyState} hasFab />
      {Boolean(query.data?.length) && (
        <Fab label={t('workflows.list.add')} onPress={openBlankEditor} />
      )}
    </Screen>
  );
}
