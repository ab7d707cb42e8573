import type { Project } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { ScrollViewContainer } from 'react-native-reorderable-list';

import { usePendingMoves } from '../../api/board-api';
import { useProject } from '../../api/projects-api';
import { CardSkeleton, NotesSection, QueryView, Screen, Section } from '../../components';
import { useAccess } from '../../hooks/useMembership';
import { useBottomInset } from '../../hooks/usePane';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ScreenProps } from '../../navigation/route-types';
import { RelatedAppointments } from '../calendar/components/RelatedAppointments';
import { StatusSheet } from './components/StatusSheet';
import { Deliverables } from './details/Deliverables';
import { ProjectActions } from './details/ProjectActions';
import { ProjectPeople } from './details/ProjectPeople';
import { ProjectSummary } from './details/ProjectSummary';
import { StatusHistory } from './details/StatusHistory';

interface ProjectSectionsProps {
  project: Project;
  onChangeStatus(): void;
}

function ProjectSections({ project, onChangeStatus }: ProjectSectionsProps) {
  const { t } = useTranslation();
  const showsAppointments = useAccess('calendar') && project.visibleContact !== null;
  return (
    <>
      <ProjectSummary project={project} onChangeStatus={onChangeStatus} />
      <ProjectPeople project={project} />
      <Deliverables project={project} />
      <NotesSection title={t('projects.details.notes')} notes={project.notes} />
      {showsAppointments && (
        <Section title={t('projects.details.appointments')}>
          <RelatedAppointments contactId={project.contactId} projectId={project.id} />
        </Section>
      )}
      <StatusHistory project={project} />
    </>
  );
}

export function ProjectDetailsScreen({ route }: ScreenProps<'ProjectDetails'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const query = useProject(projectId);
  const pendingMove = usePendingMoves()
    .filter(({ project }) => project.id === projectId)
    .at(-1);
  const project = query.data && { ...query.data, status: pendingMove?.status ?? query.data.status };
  const [isStatusOpen, setIsStatusOpen] = useState(false);
  const openStatusSheet = () => setIsStatusOpen(true);
  const paddingBottom = useBottomInset() + spacing.gutter;

  return (
    <Screen
      title={t('projects.details.title')}
      isTitleCompact
      actions={project && <ProjectActions project={project} onChangeStatus={openStatusSheet} />}
    >
      {/* iOS insets the scroll view for the keyboard instead. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={styles.fill}
      >
        <ScrollViewContainer
          key={projectId}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          refreshControl={useRefreshControl(query.refetch)}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <QueryView query={{ ...query, data: project }} skeleton={<CardSkeleton lineCount={8} />}>
            {(data) => <ProjectSections project={data} onChangeStatus={openStatusSheet} />}
          </QueryView>
        </ScrollViewContainer>
      </KeyboardAvoidingView>
      <StatusSheet
        project={isStatusOpen ? project : undefined}
        onClose={() => setIsStatusOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
