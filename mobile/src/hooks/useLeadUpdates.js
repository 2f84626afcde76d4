import { useMemo } from 'react';
import { useOutboxItems } from './useOutbox';

/** @returns {import('../utils/leadUpdates').LeadUpdate[]} Oldest first, without refused ones. */
export function useQueuedLeadUpdates() {
  const items = useOutboxItems((item) => item.type === 'updateLead' && !item.error);
  return useMemo(() => items.map((item) => item.variables), [items]);
}
