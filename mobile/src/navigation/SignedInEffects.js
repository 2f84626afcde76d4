import { useCurrentUserRefresh } from '../hooks/account/useCurrentUser';
import { useNotificationDelivery } from '../hooks/notification/useNotificationDelivery';
import { usePermissionPrompt } from '../hooks/notification/usePermissionPrompt';
import { useReminderScheduling } from '../hooks/notification/useReminderScheduling';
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
