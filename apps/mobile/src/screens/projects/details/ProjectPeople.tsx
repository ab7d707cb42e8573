import type { Project } from '@slatebook/contracts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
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
import { useAccess } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { joinDetails } from '../../../utils/text';
import { useStartCall } from '../../calls/useStartCall';
import { useOpenThread } from '../../conversations/useOpenThread';

interface ProjectPeopleProps {
  project: Project;
}

function ClientRow({ project }: ProjectPeopleProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startCall = useStartCall();
  const openThread = useOpenThread();
  const canMessage = useAccess('conversations');
  const { contactId, contactName: name, visibleContact } = project;
  const rowProps = {
    title: name,
    subtitle: joinDetails(t('projects.details.client'), visibleContact?.company),
    leading: <Avatar name={name} />,
  };
  if (!visibleContact) return <ListRow {...rowProps} />;
  return (
    <ListRow
      {...rowProps}
      onPress={() => navigation.navigate('ContactDetails', { contactId }, { pop: true })}
      actions={
        <>
          {visibleContact.phone ? (
            <IconButton
              icon={Phone}
              label={t('projects.details.call', { name })}
              variant="tinted"
              onPress={() =>
                startCall({ id: contactId, fullName: name, phone: visibleContact.phone })
              }
            />
          ) : null}
          {canMessage && (
            <IconButton
              icon={MessageCircle}
              label={t('projects.details.message', { name })}
              variant="tinted"
              requiresNetwork
              onPress={() => openThread(contactId, project.id)}
            />
          )}
        </>
      }
    />
  );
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
      <ClientRow project={project} />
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
