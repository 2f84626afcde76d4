import { useEffect } from 'react';
import { NotificationPermission } from '../../constants/notifications';
import { ProfileStatus } from '../../generated/api-enums';
import { requestPermissionOnce } from '../../services/deviceNotifications';
import { useCurrentUser } from '../account/useCurrentUser';
import { useReminders } from '../lead/useReminders';
import { useNotificationPermission } from './useNotificationPermission';

const PROPERTY_OR_CONVERSATION_PATH_PATTERN = /^\/(properties|conversations)\/./;

/**
 * Asks for notification permission when the user first has something to wait for: pitches for a
 * property, a reply, a profile decision or a reminder.
 */
export function usePermissionPrompt(focusedPath) {
  const { permission, requestPermission } = useNotificationPermission();
  const user = useCurrentUser();
  const reminders = useReminders();
  const expectsNotifications =
    PROPERTY_OR_CONVERSATION_PATH_PATTERN.test(focusedPath) ||
    user.cohostStatus === ProfileStatus.PENDING ||
    reminders?.length > 0;

  useEffect(() => {
    if (expectsNotifications && permission === NotificationPermission.REQUESTABLE) {
      requestPermissionOnce(requestPermission);
    }
  }, [expectsNotifications, permission, requestPermission]);
}
