import type { Conversation } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConversations, useUnreadTotals } from '../../api/conversations-api';
import {
  Chip,
  ChipRow,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  ToggleRow,
} from '../../components';
import { useIsWide } from '../../hooks/useLayout';
import { useAccess } from '../../hooks/useMembership';
import { useAppNavigation, useOpenDetail } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { usePreference } from '../../stores/preference-store';
import { ContactPickerSheet } from '../contacts/components/ContactPickerSheet';
import { ConversationRow } from './components/ConversationRow';
import { EmptyConversations, type ListFilter } from './components/EmptyConversations';
import { useOpenThread } from './useOpenThread';

const FILTERS: ListFilter[] = ['all', 'unread', 'awaitingReply'];

export function ConversationsScreen({ route: { params } }: ScreenProps<'Conversations'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openThread = useOpenThread();
  const isWide = useIsWide();
  const canPickContact = useAccess('contacts');
  const openConversationId = useOpenDetail()?.params?.conversationId;
  const totals = useUnreadTotals().data;
  const [search, setSearch] = useState('');
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const [filter, setFilter] = useState<ListFilter>(params?.awaitingReply ? 'awaitingReply' : 'all');
  const [hideActivityOnly, setHideActivityOnly] = usePreference('hideActivityOnly', true);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  const query = useConversations({
    search,
    hideActivityOnly,
    ...(filter !== 'all' && { [filter]: true }),
  });

  useEffect(() => {
    if (!params?.awaitingReply) return;
    setFilter('awaitingReply');
    setSearch('');
    setSearchFieldKey((key) => key + 1);
  }, [params]);

  const renderRow = useCallback(
    (conversation: Conversation) => (
      <View style={isWide && styles.paneRow}>
        <ConversationRow
          conversation={conversation}
          isSelected={conversation.id === openConversationId}
          onPress={() => navigation.navigate('Thread', { conversationId: conversation.id })}
        />
      </View>
    ),
    [isWide, navigation, openConversationId],
  );

  return (
    <Screen
      title={t('common.sections.Conversations')}
      subtitle={totals && t('conversations.list.unread', { count: totals.unreadCount })}
      actions={
        canPickContact && (
          <IconButton
            icon={SquarePen}
            label={t('conversations.list.new')}
            requiresNetwork
            onPress={openPicker}
          />
        )
      }
    >
      <SearchField
        key={searchFieldKey}
        placeholder={t('conversations.list.search')}
        onSearch={setSearch}
        style={styles.search}
      />
      <ChipRow>
        {FILTERS.map((value) => (
          <Chip
            key={value}
            label={t(`conversations.list.filters.${value}`)}
            isSelected={filter === value}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipRow>
      <ToggleRow
        label={t('conversations.list.hideActivityOnly')}
        isCompact
        value={hideActivityOnly}
        onChange={setHideActivityOnly}
        style={styles.toggle}
      />
      <PagedList
        testID="conversation-list"
        query={query}
        renderRow={renderRow}
        appearance={isWide ? 'plain' : 'grouped'}
        empty={
          <EmptyConversations
            filter={filter}
            isSearching={search !== ''}
            hidesActivityOnly={hideActivityOnly}
            onClearFilter={() => setFilter('all')}
            onCreate={canPickContact ? openPicker : undefined}
          />
        }
      />
      <ContactPickerSheet
        title={t('conversations.list.new')}
        isVisible={isPickerOpen}
        onSelect={(contact) => openThread(contact.id)}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.sm },
  toggle: { marginHorizontal: spacing.gutter },
  paneRow: { marginHorizontal: -spacing.md },
});
