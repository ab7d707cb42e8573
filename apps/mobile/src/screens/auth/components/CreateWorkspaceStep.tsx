import type { RegionalOptions } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { useRegionalOptions } from '../../../api/account-api';
import { Button, CardSkeleton, Notice, QueryView } from '../../../components';
import { useWorkspaceForm } from '../workspace-form';
import { EntryScreen, type OnboardingStepProps } from './EntryScreen';
import { WorkspaceFields } from './WorkspaceFields';

interface WorkspaceFormProps {
  options: RegionalOptions;
}

function WorkspaceForm({ options }: WorkspaceFormProps) {
  const { form, submitProps, errorMessage } = useWorkspaceForm(options);
  return (
    <>
      <WorkspaceFields control={form.control} options={options} />
      {errorMessage ? <Notice tone="red" message={errorMessage} /> : null}
      <Button {...submitProps} />
    </>
  );
}

export function CreateWorkspaceStep({ footer }: OnboardingStepProps) {
  const { t } = useTranslation();
  return (
    <EntryScreen title={t('auth.workspace.title')} subtitle={t('auth.workspace.subtitle')}>
      <QueryView query={useRegionalOptions()} skeleton={<CardSkeleton lineCount={6} />}>
        {(options) => <WorkspaceForm options={options} />}
      </QueryView>
      {footer}
    </EntryScreen>
  );
}
