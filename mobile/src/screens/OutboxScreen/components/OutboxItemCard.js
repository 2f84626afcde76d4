import { setStringAsync as copyToClipboard } from 'expo-clipboard';
import {
  Badge,
  Button,
  Caption,
  Card,
  Column,
  IconButton,
  Notice,
  Row,
  Text,
} from '../../../components/ui';
import { REFUSED_BADGE } from '../../../constants/labels';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOutbox } from '../../../hooks/useOutbox';
import { useOutboxDiscard } from '../../../hooks/useOutboxDiscard';
import { OUTBOX_OPERATIONS } from '../../../services/outbox/operations';
import { showSuccessToast } from '../../../services/toasts';
import { formatTimeOrDate } from '../../../utils/formatDate';

function StatusBadge({ item, isBlocked }) {
  if (item.error) {
    return <Badge {...REFUSED_BADGE} />;
  }
  return <Badge label={isBlocked ? 'On hold' : 'Queued'} icon="time" tone="warning" />;
}

export function OutboxItemCard({ item, isBlocked }) {
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const confirmDiscard = useOutboxDiscard();
  const { getLabel, getText, getEditRoute } = OUTBOX_OPERATIONS[item.type];
  const text = getText?.(item.variables);

  async function copyText() {
    await copyToClipboard(text);
    showSuccessToast('Copied');
  }

  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" isFlexible>
          <Text variant="heading">{getLabel(item.variables)}</Text>
          <Caption>{formatTimeOrDate(item.createdAt)}</Caption>
        </Column>
        <StatusBadge item={item} isBlocked={isBlocked} />
      </Row>
      {Boolean(text) && (
        <Row justify="space-between">
          <Text numberOfLines={6}>{text}</Text>
          <IconButton icon="copy-outline" label="Copy text" color="textSubtle" onPress={copyText} />
        </Row>
      )}
      {isBlocked && !item.error && (
        <Caption>This waits for an earlier item that didn’t send.</Caption>
      )}
      {item.error && (
        <>
          <Notice tone="danger" icon="alert-circle" message={item.error.reason} />
          <Row gap="sm">
            <Button
              label="Discard"
              variant="secondaryDanger"
              isCompact
              isFlexible
              onPress={() => confirmDiscard(item.id)}
            />
            {getEditRoute && (
              <Button
                label="Edit"
                variant="secondary"
                isCompact
                isFlexible
                onPress={() => navigation.navigate(...getEditRoute(item.variables))}
              />
            )}
            <Button label="Retry" isCompact isFlexible onPress={() => outbox.retry(item.id)} />
          </Row>
        </>
      )}
    </Card>
  );
}
