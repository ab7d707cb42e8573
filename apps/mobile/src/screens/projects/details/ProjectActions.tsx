import type { Project } from '@slatebook/contracts';
import Archive from 'lucide-react-native/icons/archive';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useDeleteProject, useDuplicateProject } from '../../../api/projects-api';
import { ActionMenu, IconButton } from '../../../components';
import { usePane } from '../../../hooks/usePane';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { requestConfirmation } from '../../../stores/confirmation-store';
import { showToast } from '../../../stores/toast-store';
import { useMoveProject } from '../useMoveProject';

interface ProjectActionsProps {
  project: Project;
  onChangeStatus(): void;
}

export function ProjectActions({ project, onChangeStatus }: ProjectActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { goBack } = usePane();
  const { id: projectId, title } = project;
  const moveProject = useMoveProject();
  const duplicateProject = useDuplicateProject(projectId);
  const deleteProject = useDeleteProject(projectId);

  function openCopy(copy: Project): void {
    navigation.setParams({ projectId: copy.id });
    showToast({ message: t('projects.details.duplicated') });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('projects.details.deleteTitle', { title }),
      message: t('projects.details.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteProject.mutate(undefined, {
      onSuccess: () => {
        goBack();
        showToast({ message: t('projects.details.deleted', { title }) });
      },
    });
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('projects.details.edit')}
        requiresNetwork
        onPress={() => navigation.navigate('ProjectEditor', { projectId })}
      />
      <ActionMenu
        title={title}
        actions={[
          { label: t('projects.move.to'), icon: ArrowRightLeft, onPress: onChangeStatus },
          {
            label: t('common.actions.duplicate'),
            icon: Copy,
            onPress: () => duplicateProject.mutate(undefined, { onSuccess: openCopy }),
          },
          project.status !== 'archived' && {
            label: t('projects.details.archive'),
            icon: Archive,
            onPress: () => moveProject(project, { status: 'archived', afterId: null }),
          },
          {
            label: t('common.actions.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
}
