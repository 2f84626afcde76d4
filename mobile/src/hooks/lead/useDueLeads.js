import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isReminderDue } from '../../utils/lead/leadUpdates';
import { useLeadsWithReminders } from './useReminders';

// Timers pause while the device sleeps, so a long delay is checked against the clock in parts.
const MAX_DELAY_MS = 60_000;

/** The leads whose reminder is due by the device's clock. It renders again when one falls due. */
export function useDueLeads() {
  const leads = useLeadsWithReminders({ subscribed: useIsFocused() }) ?? [];
  const [tickCount, setTickCount] = useState(0);
  const nextRemindAt = leads.find((lead) => !isReminderDue(lead))?.remindAt;

  useEffect(() => {
    if (!nextRemindAt) {
      return undefined;
    }
    const delayMs = Math.min(Date.parse(nextRemindAt) - Date.now(), MAX_DELAY_MS);
    const timer = setTimeout(() => setTickCount(tickCount + 1), delayMs);
    return () => clearTimeout(timer);
  }, [nextRemindAt, tickCount]);

  return leads.filter(isReminderDue);
}
