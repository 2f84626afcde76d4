import { updateLead } from '../../../api/leads';
import { formatCardTitle } from '../../../utils/formatProperty';
import { cacheLeadUpdate } from '../../leadCache';

const formatLeadName = ({ card }) => (card ? formatCardTitle(card) : 'an ended search');

export const LEAD_OPERATIONS = {
  updateLead: {
    send: ({ lead, changes }, requestConfig) => updateLead(lead.propertyId, changes, requestConfig),
    getLabel: ({ lead, changes }) =>
      `${changes.stage ? 'Stage' : 'Reminder'} change for ${formatLeadName(lead)}`,
    onSent: (savedLead, { lead }) => cacheLeadUpdate({ lead, changes: savedLead }),
  },
};
