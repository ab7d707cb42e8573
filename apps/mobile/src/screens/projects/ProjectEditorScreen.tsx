import { zodResolver } from '@hookform/resolvers/zod';
import type { Project } from '@slatebook/contracts';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProject, useSaveProject } from '../../api/projects-api';
import { CardSkeleton, EditorScreen, QueryFallback, RowGroup, ToggleRow } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { openDetail, openSection } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { showToast } from '../../stores/toast-store';
import { applyServerErrors, pickChangedFields } from '../../utils/forms';
import { ProjectFormFields } from './components/ProjectFormFields';
import { createProjectSchema, getFormInput, getProjectFields } from './project-form';
import { getStarterChecklist } from './project-types';

interface ProjectEditorProps {
  project: Project | undefined;
  /** The initial fields of a new project. */
  defaults: Partial<Project>;
  revealsOnBoard: boolean | undefined;
}

function ProjectEditor({ project, defaults, revealsOnBoard }: ProjectEditorProps) {
  const { t } = useTranslation();
  const { moneyFormat } = useFormatters();
  const [initialFields] = useState(() => getProjectFields(project ?? defaults));
  const form = useForm({
    resolver: zodResolver(createProjectSchema(moneyFormat)),
    defaultValues: getFormInput(initialFields, moneyFormat),
  });
  const [hasStarterChecklist, setHasStarterChecklist] = useState(false);
  const starterTexts = getStarterChecklist(useWatch({ control: form.control, name: 'type' }));
  const closeEditor = useDiscardGuard(form.formState.isDirty);
  const saveProject = useSaveProject(project?.id);

  function finishEditing({ id, title, status }: Project): void {
    closeEditor();
    if (revealsOnBoard) openSection('Projects', { status });
    const openAction = {
      label: t('projects.editor.open'),
      onPress: () => openDetail('Projects', 'ProjectDetails', { projectId: id }),
    };
    showToast({
      message: t('projects.editor.saved', { title }),
      action: project ? undefined : openAction,
    });
  }

  const submitForm = form.handleSubmit((fields) => {
    const deliverables = hasStarterChecklist ? starterTexts.map((text) => ({ text })) : [];
    saveProject.mutate(
      project ? pickChangedFields(initialFields, fields) : { ...fields, deliverables },
      {
        onSuccess: finishEditing,
        onError: (error) => applyServerErrors(form, error),
      },
    );
  });

  const { errors, submitCount } = form.formState;
  const hasFieldErrors = submitCount > 0 && Object.keys(errors).some((name) => name !== 'root');
  return (
    <EditorScreen
      title={t(project ? 'projects.editor.editTitle' : 'projects.new')}
      // The invalid field may be scrolled out of view.
      errorMessage={hasFieldErrors ? t('projects.editor.checkFields') : errors.root?.message}
      submit={{
        label: t('projects.editor.submit'),
        isLoading: saveProject.isPending,
        onPress: () => submitForm(),
      }}
    >
      <ProjectFormFields form={form} project={project} />
      {!project && (
        <RowGroup>
          <ToggleRow
            label={t('projects.editor.starter')}
            description={starterTexts.join(' · ')}
            value={hasStarterChecklist}
            onChange={setHasStarterChecklist}
          />
        </RowGroup>
      )}
    </EditorScreen>
  );
}

export function ProjectEditorScreen({ route }: ScreenProps<'ProjectEditor'>) {
  const { t } = useTranslation();
  const { projectId, revealsOnBoard, ...defaults } = route.params ?? {};
  const query = useProject(projectId);
  if (!projectId || query.data)
    return (
      <ProjectEditor project={query.data} defaults={defaults} revealsOnBoard={revealsOnBoard} />
    );
  return (
    <EditorScreen title={t('projects.editor.editTitle')}>
      <QueryFallback query={query} skeleton={<CardSkeleton lineCount={8} />} />
    </EditorScreen>
  );
}
