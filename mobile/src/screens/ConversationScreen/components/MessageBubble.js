import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { useTheme } from '../../../theme';
import { formatMessageBody } from '../../../utils/conversation/formatConversation';
import { DeliveryStatus } from '../../../utils/conversation/messageRows';
import { useStyles } from '../ConversationScreen.styles';

const RECEIVED_COLORS = { background: 'surfaceSunken', text: 'text' };
const COLORS_BY_STATUS = {
  [DeliveryStatus.QUEUED]: { background: 'brandSoft', text: 'text' },
  [DeliveryStatus.BLOCKED]: { background: 'brandSoft', text: 'text' },
  [DeliveryStatus.FAILED]: { background: 'dangerSoft', text: 'text' },
  [DeliveryStatus.SENT]: { background: 'brand', text: 'onBrand' },
  [DeliveryStatus.READ]: { background: 'brand', text: 'onBrand' },
};

/** `status` is null for a message from the other party. */
export function MessageBubble({ message, status, otherPartyName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, text } = COLORS_BY_STATUS[status] ?? RECEIVED_COLORS;
  const body = formatMessageBody(message);
  return (
    <View
      style={[
        styles.bubble,
        status ? styles.ownBubble : styles.receivedBubble,
        { backgroundColor: colors[background] },
      ]}
    >
      <Text
        selectable
        color={message.body ? text : 'textSubtle'}
        aria-label={`${status ? 'You' : otherPartyName}: ${body}`}
      >
        {body}
      </Text>
    </View>
  );
}
