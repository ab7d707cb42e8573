import type { RegionalOptions } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { useRegionalOptions } from '../../api/account-api';
import { CardSkeleton, EditorScreen, QueryFallback } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { WorkspaceFields } from '../auth/components/WorkspaceFields';
import { useWorkspaceForm } from '../auth/workspace-form';

interface WorkspaceCreatorProps {
  options: RegionalOptions;
}

/** Saving opens the new workspace, which unmounts this screen with the rest of the navigator. */
function WorkspaceCreator({ options }: WorkspaceCreatorProps) {
  const { t } = useTranslation();
  const { form, submitProps, errorMessage } = useWorkspaceForm(options);
  useDiscardGuard(form.formState.isDirty);
  return (
    <EditorScreen
      title={t('auth.workspace.title')}
      errorMessage={errorMessage}
      submit={submitProps}
    >
      <WorkspaceFields control={form.control} options={options} />
    </EditorScreen>
  );
}

export function WorkspaceCreatorScreen() {
  const { t } = useTranslation();
  const query = useRegionalOptions();
  if (query.data) return <WorkspaceCreator options={query.data} />;
  return (
    <EditorScreen title={t('auth.workspace.title')}>
      <QueryFallback query={query} skeleton={<CardSkeleton lineCount={6} />} />
    </EditorScreen>
  );
}
