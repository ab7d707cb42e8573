import type { Project } from '@slatebook/contracts';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/error-messages';
import { useActiveMembers } from '../../../api/members-api';
import { useSaveProject } from '../../../api/projects-api';
import {
  Avatar,
  Button,
  IconButton,
  IconTile,
  ListRow,
  MultiChoiceField,
  RowGroup,
  Sheet,
} from '../../../components';
import { joinDetails } from '../../../utils/text';
import { ClientRow } from '../components/ClientRow';

interface ProjectPeopleProps {
  project: Project;
}

function ProjectClient({ project }: ProjectPeopleProps) {
  const { t } = useTranslation();
  const { contactId: id, contactName: fullName, visibleContact } = project;
  const subtitle = joinDetails(t('projects.details.client'), visibleContact?.company);
  if (!visibleContact)
    return <ListRow title={fullName} subtitle={subtitle} leading={<Avatar name={fullName} />} />;
  const contact = { id, fullName, phone: visibleContact.phone };
  return <ClientRow contact={contact} subtitle={subtitle} projectId={project.id} />;
}

function AssigneesButton({ project }: ProjectPeopleProps) {
  const { t } = useTranslation();
  const members = useActiveMembers();
  const saveProject = useSaveProject(project.id);
  const [assigneeIds, setAssigneeIds] = useState<string[]>();
  const label = t('projects.details.editAssignees');
  const closeSheet = () => setAssigneeIds(undefined);
  return (
    <>
      <IconButton
        icon={UserRoundPlus}
        label={label}
        variant="tinted"
        requiresNetwork
        onPress={() => setAssigneeIds(project.assigneeIds)}
      />
      <Sheet
        title={label}
        isVisible={assigneeIds !== undefined}
        onClose={closeSheet}
        onHidden={saveProject.reset}
        footer={
          <Button
            label={t('common.actions.save')}
            isLoading={saveProject.isPending}
            requiresNetwork
            onPress={() => saveProject.mutate({ assigneeIds }, { onSuccess: closeSheet })}
          />
        }
      >
        <MultiChoiceField
          label={t('projects.editor.assignees')}
          options={members.map(({ id, name }) => ({ value: id, label: name }))}
          values={assigneeIds ?? []}
          error={saveProject.error ? getErrorMessage(saveProject.error) : undefined}
          onChange={setAssigneeIds}
        />
      </Sheet>
    </>
  );
}

export function ProjectPeople({ project }: ProjectPeopleProps) {
  const { t } = useTranslation();
  const [firstAssignee, ...otherAssignees] = project.assignees;
  const subtitle = t('projects.details.assignee');
  return (
    <RowGroup>
      <ProjectClient project={project} />
      <ListRow
        title={firstAssignee?.name ?? t('projects.details.unassigned')}
        subtitle={firstAssignee && subtitle}
        leading={
          firstAssignee ? (
            <Avatar name={firstAssignee.name} />
          ) : (
            <IconTile icon={UserRound} tone="slate" size={40} />
          )
        }
        actions={<AssigneesButton project={project} />}
      />
      {otherAssignees.map(({ id, name }) => (
        <ListRow key={id} title={name} subtitle={subtitle} leading={<Avatar name={name} />} />
      ))}
    </RowGroup>
  );
}
