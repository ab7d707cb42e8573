import { spacing } from '@slatebook/design-tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ContactFilters } from '../../../api/contacts-api';
import { Chip, ChipGroup, ChipRow, OptionSheet, Sheet } from '../../../components';
import { useIsWide } from '../../../hooks/useLayout';
import { useAccess } from '../../../hooks/useMembership';
import { useOwnerOptions } from '../useOwnerOptions';
import { RemovableChip } from './RemovableChip';
import { TagChoices } from './TagChoices';

const TYPE_FILTERS = [undefined, 'lead', 'client'] as const;

interface FilterChipsProps {
  children: ReactNode;
}

/** Wraps on a tablet, where scrolling would put the last chip entirely outside the list pane. */
function FilterChips({ children }: FilterChipsProps) {
  if (!useIsWide()) return <ChipRow>{children}</ChipRow>;
  return (
    <View style={styles.wrappingChips}>
      <ChipGroup>{children}</ChipGroup>
    </View>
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
      <FilterChips key={[newLeadDays, tag, ownerId].join()}>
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
      </FilterChips>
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

const styles = StyleSheet.create({
  wrappingChips: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
