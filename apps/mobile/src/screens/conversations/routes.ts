import { useUnreadMessageCount } from '../../api/conversations-api';
import type { FeatureRoutes } from '../../navigation/route-types';
import { ConversationsScreen } from './ConversationsScreen';
import { ThreadScreen } from './ThreadScreen';

export type ConversationParams = {
  Conversations: { awaitingReply?: boolean } | undefined;
  Thread: { conversationId: string; projectId?: string };
};

export const conversationRoutes: FeatureRoutes = {
  sections: { Conversations: ConversationsScreen },
  details: { Thread: ThreadScreen },
  withoutTabBar: ['Thread'],
  links: {
    conversations: { section: 'Conversations', screen: 'Thread', idParam: 'conversationId' },
  },
  badges: { Conversations: useUnreadMessageCount },
};
