import { useMemo } from 'react';
import { LEAD_STAGE_LABELS } from '../../constants/leadStages';
import {
  LEAD_OPERATIONS,
  PITCHED_LEAD_CHANGES,
} from '../../services/outbox/operations/leadOperations';
import { showSuccessToast } from '../../services/toasts';
import { formatReminderTime } from '../../utils/lead/formatLead';
import { useOutbox, useOutboxItems } from '../useOutbox';

const toLeadUpdate = ({ type, variables }) =>
  type === 'createPitch' ? { lead: variables.lead, changes: PITCHED_LEAD_CHANGES } : variables;

/** @returns {import('../../utils/lead/leadUpdates').LeadUpdate[]} Oldest first, without refused ones. */
export function useQueuedLeadUpdates() {
  const items = useOutboxItems((item) => item.type in LEAD_OPERATIONS && !item.error);
  return useMemo(() => items.map(toLeadUpdate), [items]);
}

/** Functions that queue a change to a lead and confirm it. */
export function useLeadActions() {
  const outbox = useOutbox();

  function queueUpdate(lead, changes, confirmationText) {
    outbox.enqueue('updateLead', { lead, changes });
    showSuccessToast(confirmationText);
  }

  return {
    setStage: (lead, stage) => queueUpdate(lead, { stage }, `Moved to ${LEAD_STAGE_LABELS[stage]}`),
    setReminder: (lead, date) =>
      queueUpdate(
        lead,
        { remindAt: date.toISOString() },
        `Reminder set for ${formatReminderTime(date)}`,
      ),
    clearReminder: (lead) => queueUpdate(lead, { remindAt: null }, 'Reminder cleared'),
  };
}
