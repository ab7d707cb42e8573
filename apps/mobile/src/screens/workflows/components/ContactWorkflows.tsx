import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkflowRuns } from '../../../api/workflows-api';
import {
  AppText,
  Button,
  Card,
  fetchNextPageIfIdle,
  ListSkeleton,
  QueryView,
  Section,
} from '../../../components';
import { StartWorkflowSheet } from './StartWorkflowSheet';
import { WorkflowRunCard } from './WorkflowRunCard';

interface ContactWorkflowsProps {
  contactId: string;
}

/** The runs of one contact, as a titled section with no scroll view of its own. */
export function ContactWorkflows({ contactId }: ContactWorkflowsProps) {
  const { t } = useTranslation();
  const query = useWorkflowRuns(contactId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const runningRuns = query.data?.filter(({ status }) => status === 'running') ?? [];
  const startButton = (
    <Button
      label={t('workflows.runs.start')}
      aria-label={t('workflows.runs.startLabel')}
      icon={Play}
      variant="secondary"
      size="small"
      requiresNetwork
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <Section title={t('workflows.title')} trailing={startButton}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {(runs) =>
          runs.length === 0 ? (
            <Card>
              <AppText variant="secondary">{t('workflows.runs.empty')}</AppText>
            </Card>
          ) : (
            runs.map((run) => <WorkflowRunCard key={run.id} run={run} />)
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          label={t('workflows.runs.showOlder')}
          variant="plain"
          isLoading={query.isFetchingNextPage}
          requiresNetwork
          onPress={() => fetchNextPageIfIdle(query)}
        />
      )}
      <StartWorkflowSheet
        contactId={contactId}
        runningWorkflowIds={runningRuns.map(({ workflowId }) => workflowId)}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
