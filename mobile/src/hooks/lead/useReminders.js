import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listLeadsWithReminders } from '../../api/leads';
import { queryKeys } from '../../constants/queryKeys';
import { applyUpdateToReminders } from '../../utils/lead/leadUpdates';
import { useIsApprovedCohost } from '../account/useIsApprovedCohost';
import { useQueuedLeadUpdates } from './useLeadUpdates';

const NO_LEADS = [];

/** The leads that have a reminder, earliest first, or undefined until known. */
export function useLeadsWithReminders(queryOptions) {
  const isApproved = useIsApprovedCohost();
  const updates = useQueuedLeadUpdates();
  const { data: leads } = useQuery({
    queryKey: queryKeys.reminders,
    queryFn: listLeadsWithReminders,
    enabled: isApproved,
    ...queryOptions,
  });
  return useMemo(
    () => (isApproved ? leads && updates.reduce(applyUpdateToReminders, leads) : NO_LEADS),
    [isApproved, leads, updates],
  );
}

/**
 * Every reminder, due ones included, with queued changes applied. It is undefined until known,
 * and empty for anyone but an approved co-host.
 *
 * @returns {{ propertyId: string, remindAt: string }[] | undefined}
 */
export function useReminders() {
  const leads = useLeadsWithReminders();
  return useMemo(
    () => leads?.map(({ propertyId, remindAt }) => ({ propertyId, remindAt })),
    [leads],
  );
}
