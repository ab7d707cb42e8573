import { colors, spacing } from '@slatebook/design-tokens';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { SearchField } from '../fields/SearchField';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { GroupedRow } from '../states/GroupedRow';
import { NoResultsState } from '../states/EmptyState';
import { Sheet } from './Sheet';

const SEARCHABLE_OPTION_COUNT = 12;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value extends string> {
  title: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  isVisible: boolean;
  onSelect(value: Value): void;
  onClose(): void;
  footer?: ReactNode;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isSearchable = options.length > SEARCHABLE_OPTION_COUNT;
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(search.toLowerCase()),
  );

  return (
    <Sheet
      hasOwnScroll
      header={
        isSearchable && (
          <SearchField placeholder={t('common.actions.search')} onSearch={setSearch} />
        )
      }
      onHidden={() => setSearch('')}
      {...sheetProps}
    >
      <FlatList
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        style={isSearchable && styles.searchableList}
        contentContainerStyle={styles.content}
        ListEmptyComponent={<NoResultsState />}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListRow
              role="radio"
              aria-checked={item.value === value}
              title={item.label}
              subtitle={item.description}
              subtitleLineCount={3}
              leading={item.leading}
              trailing={item.value === value && <Icon icon={Check} color={colors.primary} />}
              onPress={() => {
                sheetProps.onClose();
                onSelect(item.value);
              }}
            />
          </GroupedRow>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the matches change.
  searchableList: { height: 460 },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
