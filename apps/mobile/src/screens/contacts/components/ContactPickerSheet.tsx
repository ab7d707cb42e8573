import type { Contact } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useContacts } from '../../../api/contacts-api';
import {
  Button,
  EmptyState,
  FormScrollView,
  NoResultsState,
  Notice,
  PagedList,
  SearchField,
  Sheet,
} from '../../../components';
import { confirmDiscard } from '../../../hooks/useDiscardGuard';
import { useAccess } from '../../../hooks/useMembership';
import { useContactForm } from '../useContactForm';
import { ContactBasicFields } from './ContactBasicFields';
import { ContactRow } from './ContactRow';
import { CustomValueFields } from './CustomValueFields';
import { DuplicateWarning } from './DuplicateWarning';

interface PickerStepProps {
  onSelect(contact: Contact): void;
  onSwitchStep(): void;
}

interface SearchStepProps extends PickerStepProps {
  selectedId?: string;
}

function SearchStep({ selectedId, onSelect, onSwitchStep }: SearchStepProps) {
  const { t } = useTranslation();
  const canCreate = useAccess('contacts');
  const [search, setSearch] = useState('');
  const query = useContacts({ search });
  const renderRow = useCallback(
    (contact: Contact) => (
      <ContactRow
        contact={contact}
        isSelected={contact.id === selectedId}
        onPress={() => onSelect(contact)}
      />
    ),
    [selectedId, onSelect],
  );
  const emptyState = (
    <EmptyState
      icon={UsersRound}
      title={t('contacts.list.emptyTitle')}
      message={t('contacts.list.emptyMessage')}
    />
  );
  return (
    <View style={styles.searchStep}>
      <SearchField
        placeholder={t('contacts.list.search')}
        onSearch={setSearch}
        style={styles.pinned}
      />
      <PagedList
        query={query}
        renderRow={renderRow}
        empty={search ? <NoResultsState /> : emptyState}
      />
      {canCreate && (
        <Button
          label={t('contacts.picker.create')}
          icon={Plus}
          variant="secondary"
          requiresNetwork
          onPress={onSwitchStep}
          style={[styles.pinned, styles.createButton]}
        />
      )}
    </View>
  );
}

interface CreateStepProps extends PickerStepProps {
  newContactType?: Contact['type'];
  onUnsavedInputChange(hasUnsavedInput: boolean): void;
}

function CreateStep({
  newContactType,
  onUnsavedInputChange,
  onSelect,
  onSwitchStep,
}: CreateStepProps) {
  const { t } = useTranslation();
  const { form, fieldsQuery, setFieldUploading, hasUnsavedInput, errorMessage, buildSubmitProps } =
    useContactForm({ type: newContactType }, onSelect);

  useEffect(() => {
    onUnsavedInputChange(hasUnsavedInput);
    return () => onUnsavedInputChange(false);
  }, [hasUnsavedInput, onUnsavedInputChange]);

  return (
    <FormScrollView>
      <ContactBasicFields form={form} />
      <DuplicateWarning control={form.control} />
      <CustomValueFields
        control={form.control}
        fields={fieldsQuery.data?.filter((field) => field.required) ?? []}
        onUploadingChange={setFieldUploading}
      />
      {errorMessage ? <Notice tone="red" message={errorMessage} /> : null}
      <Button requiresNetwork {...buildSubmitProps(t('contacts.picker.createAndChoose'))} />
      <Button label={t('contacts.picker.backToSearch')} variant="plain" onPress={onSwitchStep} />
    </FormScrollView>
  );
}

export interface ContactPickerSheetProps {
  title: string;
  selectedId?: string;
  /** The type of a contact that is created here. Defaults to lead. */
  newContactType?: Contact['type'];
  isVisible: boolean;
  onSelect(contact: Contact): void;
  onClose(): void;
}

/** Searches the member's contacts, or creates one. */
export function ContactPickerSheet({
  title,
  selectedId,
  newContactType,
  onSelect,
  onClose,
  ...sheetProps
}: ContactPickerSheetProps) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);

  async function runAfterDiscard(action: () => void): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard())) action();
  }

  const stepProps: PickerStepProps = {
    onSelect: (contact) => {
      onClose();
      onSelect(contact);
    },
    onSwitchStep: () => void runAfterDiscard(() => setIsCreating(!isCreating)),
  };
  return (
    <Sheet
      title={isCreating ? t('contacts.picker.create') : title}
      hasOwnScroll
      onClose={() => void runAfterDiscard(onClose)}
      onHidden={() => setIsCreating(false)}
      {...sheetProps}
    >
      {isCreating ? (
        <CreateStep
          newContactType={newContactType}
          onUnsavedInputChange={setHasUnsavedInput}
          {...stepProps}
        />
      ) : (
        <SearchStep selectedId={selectedId} {...stepProps} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  searchStep: { flexShrink: 1, height: 560 },
  pinned: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  createButton: { marginTop: spacing.md },
});
