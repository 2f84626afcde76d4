import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '../../../components/ui';
import { spacing } from '../../../theme';
import { useStyles } from '../ConversationScreen.styles';
import { Composer } from './Composer';

export function ConversationFooter({ conversation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
      {conversation.isReadOnly ? (
        <Notice
          title={conversation.readOnlyReason}
          message="You can read this conversation, but not reply."
        />
      ) : (
        <Composer conversationId={conversation.id} recipientName={conversation.otherParty.name} />
      )}
    </View>
  );
}
