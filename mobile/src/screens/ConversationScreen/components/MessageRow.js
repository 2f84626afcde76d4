import { memo } from 'react';
import { Caption, Column } from '../../../components/ui';
import { getDeliveryStatus } from '../../../utils/conversation/messageRows';
import { formatRelativeDay } from '../../../utils/formatDate';
import { useStyles } from '../ConversationScreen.styles';
import { DeliveryFailure, DeliveryLine } from './DeliveryLine';
import { MessageBubble } from './MessageBubble';
import { PitchMessage } from './PitchMessage';
import { QuoteRequestMessage } from './QuoteRequestMessage';

function MessageContent({ message, conversation, status }) {
  if (message.pitch) {
    return <PitchMessage pitch={message.pitch} conversation={conversation} />;
  }
  if (message.quoteRequest) {
    return <QuoteRequestMessage quoteRequest={message.quoteRequest} conversation={conversation} />;
  }
  return (
    <MessageBubble
      message={message}
      status={status}
      otherPartyName={conversation.otherParty.name}
    />
  );
}

export const MessageRow = memo(function MessageRow({
  message,
  conversation,
  hasDaySeparator,
  hasDeliveryLine,
}) {
  const styles = useStyles();
  const status = getDeliveryStatus(message, conversation);
  return (
    <Column gap="xs" style={styles.row}>
      {hasDaySeparator && (
        <Caption role="heading" aria-level={2} align="center" style={styles.daySeparator}>
          {formatRelativeDay(message.sentAt)}
        </Caption>
      )}
      <Column gap="xs" align={status ? 'flex-end' : 'flex-start'}>
        <MessageContent message={message} conversation={conversation} status={status} />
        {message.error ? (
          <DeliveryFailure message={message} />
        ) : (
          hasDeliveryLine && <DeliveryLine message={message} status={status} />
        )}
      </Column>
    </Column>
  );
});
