import { updateLead } from '../../../api/leads';
import { createPitch } from '../../../api/pitches';
import { RouteName } from '../../../constants/routeNames';
import { LeadStage } from '../../../generated/api-enums';
import { toCreatePitchDto } from '../../../utils/pitch/pitchValues';
import { formatCardTitle } from '../../../utils/property/formatProperty';
import { cacheLeadUpdate } from '../../leadCache';

/** What sending a pitch changes in its lead. */
export const PITCHED_LEAD_CHANGES = {
  stage: LeadStage.PITCHED,
  isQuoteRequested: false,
  canPitch: false,
  pitchRefusalReason: 'You’ve already written this owner a pitch.',
};

const formatLeadName = ({ card }) => (card ? formatCardTitle(card) : 'an ended search');

export const LEAD_OPERATIONS = {
  updateLead: {
    send: ({ lead, changes }, requestConfig) => updateLead(lead.propertyId, changes, requestConfig),
    getLabel: ({ lead, changes }) =>
      `${changes.stage ? 'Stage' : 'Reminder'} change for ${formatLeadName(lead)}`,
    onSent: (savedLead, { lead }) => cacheLeadUpdate({ lead, changes: savedLead }),
  },
  // The item holds the builder's own values, so a refused pitch reopens as it was written.
  createPitch: {
    send: ({ lead, values }, requestConfig) =>
      createPitch(toCreatePitchDto(lead.propertyId, values), requestConfig),
    getLabel: ({ lead }) => `Pitch for ${formatLeadName(lead)}`,
    getText: ({ values }) => values.body,
    getEditRoute: ({ lead }) => [RouteName.PITCH_BUILDER, { propertyId: lead.propertyId }],
    onSent: (openPitch, { lead }) =>
      cacheLeadUpdate({
        lead,
        changes: { ...PITCHED_LEAD_CHANGES, openPitch, conversationId: openPitch.conversationId },
      }),
  },
};
