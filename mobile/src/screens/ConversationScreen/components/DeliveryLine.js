import { Caption, Column, Icon, Row, TextButton } from '../../../components/ui';
import { useOutbox } from '../../../hooks/useOutbox';
import { useOutboxDiscard } from '../../../hooks/useOutboxDiscard';
import { DeliveryStatus } from '../../../utils/conversation/messageRows';
import { formatTime } from '../../../utils/formatDate';
import { useStyles } from '../ConversationScreen.styles';

const INDICATOR_BY_STATUS = {
  [DeliveryStatus.QUEUED]: { label: 'Queued', icon: 'time-outline', color: 'textSubtle' },
  [DeliveryStatus.BLOCKED]: { label: 'On hold', icon: 'pause-circle-outline', color: 'warning' },
  [DeliveryStatus.SENT]: { label: 'Sent', icon: 'checkmark', color: 'textSubtle' },
  [DeliveryStatus.READ]: { label: 'Read', icon: 'checkmark-done', color: 'brand' },
};

export function DeliveryLine({ message, status }) {
  const styles = useStyles();
  const indicator = INDICATOR_BY_STATUS[status];
  return (
    <Row gap="xs" style={styles.deliveryLine}>
      {!message.pendingStatus && <Caption>{formatTime(message.sentAt)}</Caption>}
      {indicator && (
        <>
          <Icon name={indicator.icon} size={14} color={indicator.color} />
          <Caption color={indicator.color}>{indicator.label}</Caption>
        </>
      )}
    </Row>
  );
}

export function DeliveryFailure({ message }) {
  const styles = useStyles();
  const outbox = useOutbox();
  const confirmDiscard = useOutboxDiscard();
  return (
    <Column gap="none" align="flex-end" style={styles.deliveryLine}>
      <Caption role="alert" color="danger" weight="semibold" align="right">
        Not sent. {message.error.reason}
      </Caption>
      <Row gap="xl">
        <TextButton
          label="Discard"
          color="textSubtle"
          onPress={() => confirmDiscard(message.clientId)}
        />
        <TextButton label="Retry" onPress={() => outbox.retry(message.clientId)} />
      </Row>
    </Column>
  );
}
