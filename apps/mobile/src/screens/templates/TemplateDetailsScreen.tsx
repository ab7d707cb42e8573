import type { Template } from '@slatebook/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import WorkflowIcon from 'lucide-react-native/icons/workflow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRejectTemplate, useTemplate } from '../../api/templates-api';
import {
  AppText,
  CardSkeleton,
  IconButton,
  Notice,
  QueryView,
  Screen,
  ScreenScrollView,
  TextPromptSheet,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useAccess } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { TemplateApprovalCard } from './components/TemplateApprovalCard';
import { TemplateMenu } from './components/TemplateMenu';
import { TemplatePreview } from './components/TemplatePreview';
import { useTemplateWorkflowNames } from './useTemplateWorkflowNames';

const MAX_REASON_LENGTH = 500;

export function TemplateDetailsScreen({ route }: ScreenProps<'TemplateDetails'>) {
  const { t } = useTranslation();
  const { templateId } = route.params;
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const canEdit = useAccess('settings');
  const query = useTemplate(templateId);
  const rejectTemplate = useRejectTemplate(templateId);
  const workflowNames = useTemplateWorkflowNames(templateId);
  const [isRejecting, setIsRejecting] = useState(false);
  const openRejectSheet = () => setIsRejecting(true);

  const renderActions = (template: Template) => (
    <>
      <IconButton
        icon={Pencil}
        label={t('templates.editor.editTitle')}
        requiresNetwork
        onPress={() => navigation.navigate('TemplateEditor', { templateId })}
      />
      <TemplateMenu template={template} onReject={openRejectSheet} />
    </>
  );

  return (
    <Screen
      title={t('templates.details.title')}
      actions={canEdit && query.data && renderActions(query.data)}
    >
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<CardSkeleton lineCount={6} />}>
          {(template) => (
            <>
              <TemplateApprovalCard template={template} onReject={openRejectSheet} />
              <TemplatePreview {...template} />
              {workflowNames.length > 0 && (
                <Notice
                  icon={WorkflowIcon}
                  message={t('templates.details.usedBy', {
                    count: workflowNames.length,
                    names: workflowNames.join(', '),
                  })}
                />
              )}
              <AppText variant="caption" isCentered>
                {t('templates.details.updated', { time: formatDateTime(template.updatedAt) })}
              </AppText>
            </>
          )}
        </QueryView>
      </ScreenScrollView>
      <TextPromptSheet
        title={t('templates.details.rejectTitle')}
        label={t('templates.details.rejectLabel')}
        submitLabel={t('templates.details.rejectSubmit')}
        maxLength={MAX_REASON_LENGTH}
        multiline
        isVisible={isRejecting}
        onSubmit={rejectTemplate.mutateAsync}
        onClose={() => setIsRejecting(false)}
      />
    </Screen>
  );
}
