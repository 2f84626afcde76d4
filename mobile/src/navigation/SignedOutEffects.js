import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { clearNotifications } from '../services/deviceNotifications';

/**
 * Removes an ended session's notifications. A cleanup in SignedInEffects would also run when
 * Android destroys the activity, and cancel the reminders of a user who is still signed in.
 */
export function SignedOutEffects() {
  const { pushService } = useServices();
  useEffect(() => clearNotifications(pushService), [pushService]);
  return null;
}
