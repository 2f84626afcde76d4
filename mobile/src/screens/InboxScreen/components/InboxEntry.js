import { OtherPartyAvatar } from '../../../components/conversation/OtherPartyAvatar';
import { Badge, Caption, Card, Column, CountBadge, Row, Text } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatMessagePreview } from '../../../utils/conversation/formatConversation';
import { formatTimeOrDate } from '../../../utils/formatDate';

function getStatusBadge({ pendingItems, isReadOnly }) {
  if (pendingItems.some((item) => item.error)) {
    return { label: 'Not sent', tone: 'danger' };
  }
  if (pendingItems.length > 0) {
    return { label: 'Queued', tone: 'warning' };
  }
  return isReadOnly ? { label: 'Ended' } : null;
}

export function InboxEntry({ conversation, onPress }) {
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 2 : 1;
  const { otherParty, propertyLabel, lastMessageAt, unreadCount } = conversation;
  const isUnread = unreadCount > 0;
  const preview = formatMessagePreview(conversation);
  const timeText = formatTimeOrDate(lastMessageAt);
  const statusBadge = getStatusBadge(conversation);
  const label = [
    otherParty.name,
    propertyLabel,
    isUnread && `${unreadCount} unread`,
    statusBadge?.label,
    preview,
    timeText,
  ];

  return (
    <Card label={label.filter(Boolean).join(', ')} onPress={onPress}>
      <Row>
        {!isLargeText && <OtherPartyAvatar conversation={conversation} />}
        <Column gap="xxs" isFlexible>
          <Row gap="sm">
            <Column isFlexible>
              <Text variant="heading" numberOfLines={lineCount}>
                {otherParty.name}
              </Text>
            </Column>
            <Caption color={isUnread ? 'brand' : 'textSubtle'} maxFontSizeMultiplier={1.3}>
              {timeText}
            </Caption>
          </Row>
          <Caption numberOfLines={lineCount}>{propertyLabel}</Caption>
          <Row gap="sm">
            <Column isFlexible>
              <Text
                color={isUnread ? 'text' : 'textSubtle'}
                weight={isUnread ? 'semibold' : 'medium'}
                numberOfLines={lineCount}
              >
                {preview}
              </Text>
            </Column>
            {statusBadge && <Badge {...statusBadge} />}
            {isUnread && <CountBadge count={unreadCount} color="brand" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
