import { useEffect, useMemo, useRef } from 'react';
import { FlatList } from 'react-native';
import { usePendingMessages } from '../../../hooks/conversation/usePendingMessages';
import { useReadReceipt } from '../../../hooks/conversation/useReadReceipt';
import {
  isFirstOfDay,
  isLastOfGroup,
  prependPendingMessages,
} from '../../../utils/conversation/messageRows';
import { useStyles } from '../ConversationScreen.styles';
import { HistoryStatus } from './HistoryStatus';
import { MessageRow } from './MessageRow';

const INITIAL_ROW_COUNT = 16;
// A new message scrolls into view, unless the user is reading older ones.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

// The client id keeps a row mounted when the server's copy replaces the pending one.
const getMessageKey = (message) => message.clientId ?? message.id;

export function MessageList({ conversation, history }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const pendingItems = usePendingMessages(conversation.id);
  const messages = useMemo(
    () => prependPendingMessages(history.messages, pendingItems, conversation.role),
    [history.messages, pendingItems, conversation.role],
  );
  useReadReceipt(conversation, history.messages);

  const lastPendingId = pendingItems.at(-1)?.id;
  useEffect(() => {
    if (lastPendingId) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [lastPendingId]);

  const renderMessage = ({ item: message, index }) => (
    <MessageRow
      message={message}
      conversation={conversation}
      hasDaySeparator={isFirstOfDay(message, messages[index + 1])}
      hasDeliveryLine={isLastOfGroup(message, messages[index - 1], conversation)}
    />
  );

  // FlashList has no inverted mode, which keeps the newest message in view as the keyboard opens.
  return (
    <FlatList
      ref={listRef}
      aria-label="Messages"
      inverted
      data={messages}
      renderItem={renderMessage}
      keyExtractor={getMessageKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={history.olderPageRequest.isError ? undefined : history.loadOlderPage}
      ListFooterComponent={<HistoryStatus history={history} isEmpty={messages.length === 0} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.listContent}
    />
  );
}
