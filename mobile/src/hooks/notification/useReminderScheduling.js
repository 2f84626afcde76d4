import { useEffect } from 'react';
import { NotificationPermission } from '../../constants/notifications';
import { useServices } from '../../context/ServicesContext';
import { NotificationKind } from '../../generated/api-enums';
import { syncReminders } from '../../services/deviceNotifications';
import { useCurrentUser } from '../account/useCurrentUser';
import { useReminders } from '../lead/useReminders';
import { useNotificationPermission } from './useNotificationPermission';

/** Schedules each reminder on the device, so that it fires offline and with the app closed. */
export function useReminderScheduling() {
  const { pushService } = useServices();
  const { permission } = useNotificationPermission();
  const reminders = useReminders();
  const isDisabled = useCurrentUser().disabledNotificationKinds.includes(NotificationKind.REMINDER);

  useEffect(() => {
    if (reminders && permission && pushService.scheduleNotification) {
      const isAllowed = permission === NotificationPermission.GRANTED && !isDisabled;
      syncReminders(pushService, isAllowed ? reminders : []);
    }
  }, [isDisabled, permission, pushService, reminders]);
}
