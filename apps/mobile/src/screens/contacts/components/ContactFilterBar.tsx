import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTagSuggestions, type ContactFilters } from '../../../api/contacts-api';
import {
  AppText,
  CardSkeleton,
  Chip,
  ChipGroup,
  ChipRow,
  OptionSheet,
  QueryView,
  SearchField,
  Sheet,
} from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { useOwnerOptions } from '../useOwnerOptions';
import { RemovableChip } from './RemovableChip';

const TYPE_FILTERS = [undefined, 'lead', 'client'] as const;

interface TagChoicesProps {
  onSelect(tag: string): void;
}

/** Searches on the server, which returns at most 100 tags. */
function TagChoices({ onSelect }: TagChoicesProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchField placeholder={t('contacts.list.searchTags')} onSearch={setSearch} />
      <QueryView query={useTagSuggestions(search)} skeleton={<CardSkeleton lineCount={2} />}>
        {({ tags }) => (
          <ChipGroup>
            {tags.map((tag) => (
              <Chip key={tag} label={tag} onPress={() => onSelect(tag)} />
            ))}
            {tags.length === 0 && (
              <AppText variant="secondary">
                {t(search ? 'common.noResults.title' : 'contacts.list.noTags')}
              </AppText>
            )}
          </ChipGroup>
        )}
      </QueryView>
    </>
  );
}

interface ContactFilterBarProps {
  filters: ContactFilters;
  onChange(changes: ContactFilters): void;
}

export function ContactFilterBar({ filters, onChange }: ContactFilterBarProps) {
  const { t } = useTranslation();
  const canFilterByOwner = useAccess('contacts.all');
  const ownerOptions = useOwnerOptions();
  const [openSheet, setOpenSheet] = useState<'tag' | 'owner'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { type, tag, ownerId, newLeadDays } = filters;
  const ownerName = ownerOptions.find(({ value }) => value === ownerId)?.label;

  function renderActiveFilter(key: keyof ContactFilters, name: string) {
    return (
      <RemovableChip
        label={name}
        removeLabel={t('contacts.list.removeFilter', { name })}
        onRemove={() => onChange({ [key]: undefined })}
      />
    );
  }

  // The key resets the scroll offset, so that a new filter's chip is in view.
  return (
    <>
      <ChipRow key={[newLeadDays, tag, ownerId].join()}>
        {newLeadDays &&
          renderActiveFilter('newLeadDays', t('contacts.list.newLeads', { days: newLeadDays }))}
        {tag ? renderActiveFilter('tag', tag) : null}
        {ownerId ? renderActiveFilter('ownerId', ownerName ?? t('contacts.list.owner')) : null}
        {TYPE_FILTERS.map((value) => (
          <Chip
            key={value ?? 'all'}
            label={t(`contacts.list.${value ?? 'all'}`)}
            isSelected={type === value}
            onPress={() => onChange({ type: value })}
          />
        ))}
        {!tag && (
          <Chip
            label={t('contacts.list.tag')}
            trailingIcon={ChevronDown}
            onPress={() => setOpenSheet('tag')}
          />
        )}
        {!ownerId && canFilterByOwner && (
          <Chip
            label={t('contacts.list.owner')}
            trailingIcon={ChevronDown}
            onPress={() => setOpenSheet('owner')}
          />
        )}
      </ChipRow>
      <Sheet
        title={t('contacts.list.filterByTag')}
        isVisible={openSheet === 'tag'}
        onClose={closeSheet}
      >
        <TagChoices
          onSelect={(value) => {
            closeSheet();
            onChange({ tag: value });
          }}
        />
      </Sheet>
      <OptionSheet
        title={t('contacts.list.filterByOwner')}
        options={ownerOptions}
        value={ownerId}
        isVisible={openSheet === 'owner'}
        onSelect={(value) => onChange({ ownerId: value })}
        onClose={closeSheet}
      />
    </>
  );
}
