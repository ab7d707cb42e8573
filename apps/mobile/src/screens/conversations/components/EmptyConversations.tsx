import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, NoResultsState } from '../../../components';

export type ListFilter = 'all' | 'unread' | 'awaitingReply';

interface EmptyConversationsProps {
  filter: ListFilter;
  isSearching: boolean;
  hidesActivityOnly: boolean;
  onClearFilter(): void;
  onCreate?(): void;
}

export function EmptyConversations({
  filter,
  isSearching,
  hidesActivityOnly,
  onClearFilter,
  onCreate,
}: EmptyConversationsProps) {
  const { t } = useTranslation();
  if (isSearching) return <NoResultsState />;
  const title = t(`conversations.list.empty.${filter}.title`);
  const message = t(`conversations.list.empty.${filter}.message`);

  if (filter !== 'all') {
    return (
      <EmptyState icon={CheckCheck} tone="green" title={title} message={message}>
        <Button
          label={t('conversations.list.showAll')}
          variant="secondary"
          onPress={onClearFilter}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={MessageCircle}
      title={title}
      message={hidesActivityOnly ? t('conversations.list.empty.all.messageWhileHiding') : message}
    >
      {onCreate && (
        <Button
          label={t('conversations.list.start')}
          icon={SquarePen}
          requiresNetwork
          onPress={onCreate}
        />
      )}
    </EmptyState>
  );
}
