import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { listMessages } from '../../api/conversations';
import { buildMessagesKey, mergeNewestPage } from '../../services/conversationCache';
import { MEMORY_ONLY } from '../../services/queryClient';
import { mergeMessages, MESSAGE_PAGE_SIZE } from '../../utils/conversation/messageHistory';
import { useScreenQuery } from '../useScreenQuery';

async function fetchMessages(conversationId, params) {
  const page = await listMessages(conversationId, { limit: MESSAGE_PAGE_SIZE, ...params });
  return page.items;
}

/** Calls `onData` during the render in which `data` changes, so no frame shows the older state. */
function useDataChange(data, onData) {
  const [handledData, setHandledData] = useState();
  if (data && data !== handledData) {
    setHandledData(data);
    onData(data);
  }
}

/**
 * A conversation's history, newest first. Only the newest page is cached and refetched, so catching
 * up costs the same for any history length. Older pages live as long as the screen.
 */
export function useMessages(conversationId) {
  const [messages, setMessages] = useState([]);
  const addMessages = (page) => setMessages((history) => mergeMessages(history, page));

  const query = useScreenQuery({
    queryKey: buildMessagesKey(conversationId),
    // The merge keeps a message that the socket delivered while the request was in flight.
    queryFn: async () => mergeNewestPage(conversationId, await fetchMessages(conversationId)),
  });
  useDataChange(query.data, addMessages);

  // An open pitch can still change after it has left the newest page.
  const olderPitchSequence = messages
    .slice(MESSAGE_PAGE_SIZE)
    .find((message) => message.pitch?.isOpen)?.sequence;
  const olderPitchQuery = useScreenQuery({
    queryKey: [...buildMessagesKey(conversationId), olderPitchSequence],
    queryFn: () => fetchMessages(conversationId, { maxSequence: olderPitchSequence, limit: 1 }),
    enabled: olderPitchSequence !== undefined,
    ...MEMORY_ONLY,
  });
  useDataChange(olderPitchQuery.data, addMessages);

  const olderPageRequest = useMutation({
    mutationFn: (maxSequence) => fetchMessages(conversationId, { maxSequence }),
    onSuccess: addMessages,
  });

  function loadOlderPage() {
    const oldestSequence = messages.at(-1)?.sequence;
    if (oldestSequence > 1 && !olderPageRequest.isPending) {
      olderPageRequest.mutate(oldestSequence - 1);
    }
  }

  return { query, messages, olderPageRequest, loadOlderPage };
}
