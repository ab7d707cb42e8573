import Plus from 'lucide-react-native/icons/plus';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { useCanCreateProject } from '../useCanCreateProject';

interface NoProjectsStateProps {
  /** The client of the project that the button creates. */
  contactId?: string;
}

export function NoProjectsState({ contactId }: NoProjectsStateProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreateProject = useCanCreateProject();
  return (
    <EmptyState
      icon={SquareKanban}
      title={t('projects.empty.title')}
      message={t(canCreateProject ? 'projects.empty.message' : 'projects.empty.assignedMessage')}
    >
      {canCreateProject && (
        <Button
          label={t('projects.add')}
          icon={Plus}
          requiresNetwork
          onPress={() => navigation.navigate('ProjectEditor', { contactId })}
        />
      )}
    </EmptyState>
  );
}
