import { PagedList, Screen } from '../../components/layout';
import { RouteName } from '../../constants/routeNames';
import { useInbox } from '../../hooks/conversation/useInbox';
import { EmptyInbox } from './components/EmptyInbox';
import { InboxEntry } from './components/InboxEntry';

export function InboxScreen({ navigation }) {
  const inboxQuery = useInbox();
  return (
    <Screen title="Inbox" query={inboxQuery}>
      <PagedList
        query={inboxQuery}
        renderItem={(conversation) => (
          <InboxEntry
            conversation={conversation}
            onPress={() =>
              navigation.navigate(RouteName.CONVERSATION, { conversationId: conversation.id })
            }
          />
        )}
        emptyState={<EmptyInbox />}
      />
    </Screen>
  );
}
