import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasUsableData, QueryContent, Screen } from '../../components/layout';
import { Divider } from '../../components/ui';
import { useConversation } from '../../hooks/conversation/useConversation';
import { useDisclosures } from '../../hooks/conversation/useDisclosures';
import { useMessages } from '../../hooks/conversation/useMessages';
import { ConversationFooter } from './components/ConversationFooter';
import { ConversationHeader } from './components/ConversationHeader';
import { HistorySkeleton } from './components/HistoryStatus';
import { MessageList } from './components/MessageList';
import { SharingPanel } from './components/SharingPanel';
import { useStyles } from './ConversationScreen.styles';

function ConversationView({ conversationId }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const conversationQuery = useConversation(conversationId);
  const history = useMessages(conversationId);
  const { data: disclosures } = useDisclosures(conversationId);
  const { data: conversation, summary } = conversationQuery;
  const summaryQuery = { ...conversationQuery, data: summary };

  const header = hasUsableData(summaryQuery) ? (
    <ConversationHeader
      conversation={summary}
      reveal={conversation?.isRevealed ? disclosures?.reveal : null}
    />
  ) : undefined;

  return (
    // The keyboard covers the home bar's inset, which the footer already has as padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.keyboardFrame}
    >
      <Screen title="Conversation" header={header} query={history.query}>
        <QueryContent query={summaryQuery} skeleton={<HistorySkeleton />}>
          {() => (
            <>
              {conversation && (
                <SharingPanel conversation={conversation} contact={disclosures?.contact} />
              )}
              <Divider />
              <MessageList conversation={summary} history={history} />
              <ConversationFooter conversation={summary} />
            </>
          )}
        </QueryContent>
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function ConversationScreen({ route }) {
  const { conversationId } = route.params;
  // A link to another conversation changes the parameters of the open screen.
  return <ConversationView key={conversationId} conversationId={conversationId} />;
}
