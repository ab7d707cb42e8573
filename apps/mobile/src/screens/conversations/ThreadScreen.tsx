import type { ConversationDetail } from '@slatebook/contracts';
import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useConversation } from '../../api/conversations-api';
import { QueryFallback, Screen, ScreenScrollView } from '../../components';
import { useBottomInset } from '../../hooks/usePane';
import type { ScreenProps } from '../../navigation/route-types';
import { ChatLinkSheet } from './components/ChatLinkSheet';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { ThreadActions, ThreadTitle } from './components/ThreadHeader';
import { ThreadSkeleton } from './components/ThreadSkeleton';

interface ThreadProps {
  conversation: ConversationDetail;
  projectId?: string;
}

function Thread({ conversation, projectId }: ThreadProps) {
  const bottomInset = useBottomInset();
  const [isChatLinkOpen, setIsChatLinkOpen] = useState(false);
  const openChatLink = () => setIsChatLinkOpen(true);

  return (
    // The keyboard covers the home indicator, which the composer already clears.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <Screen
        leading={
          <ThreadTitle
            conversation={conversation}
            projectId={projectId}
            onOpenChatLink={openChatLink}
          />
        }
        actions={<ThreadActions conversation={conversation} projectId={projectId} />}
      >
        <MessageList conversation={conversation} />
        <Composer conversation={conversation} projectId={projectId} onOpenChatLink={openChatLink} />
        <ChatLinkSheet
          conversation={conversation}
          isVisible={isChatLinkOpen}
          onClose={() => setIsChatLinkOpen(false)}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function ThreadScreen({ route: { params } }: ScreenProps<'Thread'>) {
  const query = useConversation(params.conversationId);
  if (query.data) {
    return <Thread key={query.data.id} conversation={query.data} projectId={params.projectId} />;
  }
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.fallback}>
        <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  fallback: { flexGrow: 1 },
});
