import { useCallback } from 'react';

import { useEnsureConversation } from '../../api/conversations-api';
import { useAppNavigation } from '../../navigation/navigation-actions';

/** Opens a contact's thread in the current tab. Templates take their values from `projectId`. */
export function useOpenThread(): (contactId: string, projectId?: string) => void {
  const navigation = useAppNavigation();
  const { mutate: ensureConversation } = useEnsureConversation();
  return useCallback(
    (contactId, projectId) =>
      ensureConversation(contactId, {
        onSuccess: ({ id }) =>
          navigation.navigate('Thread', { conversationId: id, projectId }, { pop: true }),
      }),
    [ensureConversation, navigation],
  );
}
