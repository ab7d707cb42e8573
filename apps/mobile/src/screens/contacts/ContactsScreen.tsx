import type { Contact } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useContacts } from '../../api/contacts-api';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  Fab,
  NoResultsState,
  PagedList,
  Screen,
  SearchField,
} from '../../components';
import { useAppNavigation } from '../../navigation/navigation-actions';
import { ContactRow } from './components/ContactRow';

const TYPE_FILTERS = [undefined, 'lead', 'client'] as const;

export function ContactsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [type, setType] = useState<Contact['type']>();
  const query = useContacts({ search, type });
  const openEditor = () => navigation.navigate('ContactEditor');
  const renderRow = useCallback(
    (contact: Contact) => (
      <ContactRow
        contact={contact}
        onPress={() => navigation.navigate('ContactEditor', { contactId: contact.id })}
      />
    ),
    [navigation],
  );
  const emptyState = (
    <EmptyState
      icon={UsersRound}
      title={t('contacts.list.emptyTitle')}
      message={t('contacts.list.emptyMessage')}
    >
      <Button label={t('contacts.list.add')} icon={Plus} requiresNetwork onPress={openEditor} />
    </EmptyState>
  );

  return (
    <Screen title={t('common.sections.Contacts')}>
      <SearchField
        placeholder={t('contacts.list.search')}
        onSearch={setSearch}
        style={styles.search}
      />
      <ChipRow>
        {TYPE_FILTERS.map((value) => (
          <Chip
            key={value ?? 'all'}
            label={t(`contacts.list.${value ?? 'all'}`)}
            isSelected={type === value}
            onPress={() => setType(value)}
          />
        ))}
      </ChipRow>
      <PagedList
        query={query}
        renderRow={renderRow}
        empty={search || type ? <NoResultsState /> : emptyState}
        hasFab
      />
      {Boolean(query.data?.length) && <Fab label={t('contacts.list.add')} onPress={openEditor} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.sm },
});
