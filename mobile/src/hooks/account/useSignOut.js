import { signOut } from '../../services/session';
import { requestConfirmation } from '../../stores/dialogStore';
import { formatCount } from '../../utils/formatText';
import { useOutboxItems } from '../useOutbox';

/** Returns a function that warns about unsent items, then signs out. */
export function useSignOut() {
  const unsentCount = useOutboxItems().length;

  return async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `This deletes ${formatCount(unsentCount, 'unsent item')} and any drafts on this device.`
          : 'Any drafts on this device will be deleted.',
      confirmLabel: 'Sign out',
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) {
      await signOut();
    }
  };
}
