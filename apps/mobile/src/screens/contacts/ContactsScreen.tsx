import type { Contact, PaginatedContactList } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useContactsWithTotal } from '../../api/contacts-api';
import {
  Button,
  EmptyState,
  Fab,
  NoResultsState,
  PagedList,
  Screen,
  ScreenScrollView,
  SearchField,
  UnavailableState,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useAccess } from '../../hooks/useMembership';
import { i18n } from '../../i18n';
import { useAppNavigation, useOpenDetail } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { CallQueueNotice } from '../calls/components/CallQueueNotice';
import { ContactFilesMenu } from './components/ContactFilesMenu';
import { ContactFilterBar } from './components/ContactFilterBar';
import { ContactRow } from './components/ContactRow';
import { useContactFilters } from './useContactFilters';

/** Never empty, so that the header keeps its height while the filters change. */
function formatTotal(page: PaginatedContactList | undefined, locale: string): string {
  if (!page) return ' ';
  if (page.total === null) return i18n.t('contacts.list.searchResults');
  const total = page.total.toLocaleString(locale);
  return page.isTotalCapped
    ? i18n.t('contacts.list.cappedTotal', { total })
    : i18n.t('contacts.list.total', { total, count: page.total });
}

function ContactList({ route }: ScreenProps<'Contacts'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { locale } = useFormatters().moneyFormat;
  const { filters, resetCount, changeFilters } = useContactFilters(route.params);
  const { query, firstPage } = useContactsWithTotal(filters);
  const selectedId = useOpenDetail()?.params?.contactId;
  const isFiltered = Object.values(filters).some(Boolean);
  const hasNoContacts = !isFiltered && firstPage?.total === 0;
  const openEditor = () => navigation.navigate('ContactEditor', { opensDetails: true });
  const renderRow = useCallback(
    (contact: Contact) => (
      <ContactRow
        contact={contact}
        isSelected={contact.id === selectedId}
        onPress={() => navigation.navigate('ContactDetails', { contactId: contact.id })}
      />
    ),
    [navigation, selectedId],
  );
  const emptyState = (
    <EmptyState
      icon={UsersRound}
      title={t('contacts.list.emptyTitle')}
      message={t('contacts.list.emptyMessage')}
    >
      <Button label={t('contacts.list.add')} icon={Plus} requiresNetwork onPress={openEditor} />
      <Button
        label={t('contacts.list.importFile')}
        variant="plain"
        size="header"
        requiresNetwork
        onPress={() => navigation.navigate('ContactImport')}
      />
    </EmptyState>
  );

  return (
    <Screen
      title={t('common.sections.Contacts')}
      subtitle={formatTotal(firstPage, locale)}
      actions={<ContactFilesMenu />}
    >
      <CallQueueNotice style={styles.pinned} />
      {!hasNoContacts && (
        <>
          <SearchField
            key={resetCount}
            placeholder={t('contacts.list.search')}
            onSearch={(search) => changeFilters({ search: search || undefined })}
            style={styles.pinned}
          />
          <ContactFilterBar filters={filters} onChange={changeFilters} />
        </>
      )}
      {/* The key returns the list to its first row when the filters change. */}
      <PagedList
        key={JSON.stringify(filters)}
        query={query}
        renderRow={renderRow}
        empty={isFiltered ? <NoResultsState /> : emptyState}
        hasFab
      />
      {(isFiltered || Boolean(query.data?.length)) && (
        <Fab label={t('contacts.list.add')} onPress={openEditor} />
      )}
    </Screen>
  );
}

export function ContactsScreen(props: ScreenProps<'Contacts'>) {
  const { t } = useTranslation();
  if (useAccess('contacts')) return <ContactList {...props} />;
  return (
    <Screen title={t('common.sections.Contacts')}>
      <ScreenScrollView>
        <UnavailableState reason="denied" />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.sm },
});
