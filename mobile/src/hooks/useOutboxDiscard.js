import { requestConfirmation } from '../stores/dialogStore';
import { useOutbox } from './useOutbox';

/** Returns a function that asks for confirmation, then discards a refused item. */
export function useOutboxDiscard() {
  const outbox = useOutbox();

  return async function confirmDiscard(itemId) {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this?',
      message: 'It hasn’t been sent, and it will be deleted from this device.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.discard(itemId);
    }
  };
}
