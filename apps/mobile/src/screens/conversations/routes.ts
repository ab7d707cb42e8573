import type { FeatureRoutes } from '../../navigation/route-types';

export type ConversationParams = {
  Conversations: { awaitingReply?: boolean } | undefined;
  Thread: { conversationId: string; projectId?: string };
};

export const conversationRoutes: FeatureRoutes = {};
