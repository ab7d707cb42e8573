import type { Activity } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeleteNote } from '../../../api/activities-api';
import { ActionMenu, IconButton } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { requestConfirmation } from '../../../stores/confirmation-store';
import { NoteSheet } from './NoteSheet';

interface ActivityActionProps {
  activity: Activity;
}

function NoteMenu({ activity }: ActivityActionProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const deleteNote = useDeleteNote(activity.id);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('contacts.notes.deleteTitle'),
      message: t('contacts.notes.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteNote.mutate();
  }

  return (
    <View style={styles.control}>
      <ActionMenu
        title={t('contacts.notes.label')}
        label={t('contacts.notes.actions')}
        variant="plain"
        actions={[
          { label: t('contacts.notes.edit'), icon: Pencil, onPress: () => setIsEditing(true) },
          {
            label: t('contacts.notes.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmAndDelete,
          },
        ]}
      />
      <NoteSheet
        contactId={activity.contactId}
        note={activity}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </View>
  );
}

/** The menu of a note that the member may change, or a link to the activity's subject. */
export function ActivityAction({ activity }: ActivityActionProps) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const member = useMembership();
  const { kind, actorId, subject, subjectId, subjectName } = activity;
  if (kind === 'note') {
    return member.role === 'owner' || actorId === member.id ? (
      <NoteMenu activity={activity} />
    ) : null;
  }
  if (!subjectId || subject === 'contact') return null;
  const openSubject = {
    project: () => navigate('ProjectDetails', { projectId: subjectId }),
    opportunity: () => navigate('OpportunityDetails', { opportunityId: subjectId }),
    appointment: () => navigate('AppointmentDetails', { appointmentId: subjectId }),
  }[subject];
  return (
    <IconButton
      icon={ChevronRight}
      label={t('contacts.activity.open', { name: subjectName })}
      variant="plain"
      onPress={openSubject}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the entry's first lines and the card's padding.
  control: { marginVertical: -spacing.xs, marginLeft: -spacing.sm, marginRight: -spacing.md },
});
