import { useCurrentUserRefresh } from '../hooks/useCurrentUser';
import { useNotificationDelivery } from '../hooks/useNotificationDelivery';
import { usePermissionPrompt } from '../hooks/usePermissionPrompt';
import { useReminderScheduling } from '../hooks/useReminderScheduling';
import { useSocketConnection } from '../hooks/useSocketConnection';
import { useFocusedPath } from './useFocusedPath';

/** Work that continues on every screen while an account is signed in. */
export function SignedInEffects() {
  const focusedPath = useFocusedPath();
  useSocketConnection();
  useCurrentUserRefresh();
  useNotificationDelivery(focusedPath);
  usePermissionPrompt(focusedPath);
  useReminderScheduling();
  return null;
}
