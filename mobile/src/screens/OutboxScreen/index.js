import { EmptyState, Screen, ScrollBody } from '../../components/layout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOutboxItems } from '../../hooks/useOutbox';
import { findBlockedItemIds } from '../../services/outbox/outboxOrder';
import { OutboxItemCard } from './components/OutboxItemCard';

export function OutboxScreen() {
  const navigation = useAppNavigation();
  const items = useOutboxItems();
  const blockedItemIds = findBlockedItemIds(items);
  return (
    <Screen title="Waiting to send">
      <ScrollBody gap="md">
        {items.map((item) => (
          <OutboxItemCard key={item.id} item={item} isBlocked={blockedItemIds.has(item.id)} />
        ))}
        {items.length === 0 && (
          <EmptyState
            subject="mailbox"
            title="Everything is sent"
            message="When you have no signal, your messages and changes wait here until you do."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
