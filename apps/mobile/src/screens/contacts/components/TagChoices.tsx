import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTagSuggestions } from '../../../api/contacts-api';
import {
  AppText,
  CardSkeleton,
  Chip,
  ChipGroup,
  QueryView,
  SearchField,
} from '../../../components';

interface TagChoicesProps {
  onSelect(tag: string): void;
}

/** Searches on the server, which returns at most 100 tags. */
export function TagChoices({ onSelect }: TagChoicesProps) {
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
