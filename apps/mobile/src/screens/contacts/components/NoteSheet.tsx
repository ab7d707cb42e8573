import type { Activity } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { useSaveNote } from '../../../api/activities-api';
import { TextPromptSheet } from '../../../components';
import { MAX_NOTE_LENGTH } from '../contact-limits';

interface NoteSheetProps {
  contactId: string;
  /** The note to edit. Without it, the sheet adds one. */
  note?: Activity;
  isVisible: boolean;
  onClose(): void;
}

export function NoteSheet({ contactId, note, ...sheetProps }: NoteSheetProps) {
  const { t } = useTranslation();
  const saveNote = useSaveNote(contactId, note?.id);
  return (
    <TextPromptSheet
      title={t(note ? 'contacts.notes.edit' : 'contacts.notes.add')}
      label={t('contacts.notes.label')}
      placeholder={t('contacts.notes.placeholder')}
      submitLabel={t('contacts.notes.submit')}
      initialValue={note?.body}
      maxLength={MAX_NOTE_LENGTH}
      multiline
      onSubmit={saveNote.mutateAsync}
      {...sheetProps}
    />
  );
}
