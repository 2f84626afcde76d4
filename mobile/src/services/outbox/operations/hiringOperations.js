import { createClaim } from '../../../api/claims';
import { createConversation } from '../../../api/conversations';
import { setPitchStatus } from '../../../api/pitches';
import { createQuoteRequest } from '../../../api/quoteRequests';
import { createReview } from '../../../api/reviews';
import { RouteName } from '../../../constants/routeNames';
import { PitchAction } from '../../../generated/api-enums';
import { sendMessage } from '../../messageDelivery';
import { getPropertyKey } from './propertyOperations';

const INQUIRY_WRITE = {
  getText: ({ note }) => note,
  getDependencyKeys: (variables) => [getPropertyKey(variables)],
};

export const HIRING_OPERATIONS = {
  // For declining and withdrawing only: accepting and marking as read are never queued.
  setPitchStatus: {
    send: ({ pitchId, status }, requestConfig) => setPitchStatus(pitchId, status, requestConfig),
    getLabel: ({ status, cohostName }) =>
      status === PitchAction.DECLINED
        ? `Decline the pitch from ${cohostName}`
        : 'Withdraw your pitch',
  },

  createClaim: {
    send: ({ propertyId, note }, requestConfig) => createClaim({ propertyId, note }, requestConfig),
    getLabel: ({ title }) => `Claim for ${title}`,
    getText: ({ note }) => note,
  },

  createQuoteRequest: {
    ...INQUIRY_WRITE,
    send: ({ cohostId, propertyId, note }, requestConfig) =>
      createQuoteRequest({ cohostId, propertyId, note }, requestConfig),
    getLabel: ({ cohostName }) => `Quote request to ${cohostName}`,
    getEditRoute: ({ cohostId }) => [RouteName.REQUEST_QUOTE, { cohostId }],
  },

  messageCohost: {
    ...INQUIRY_WRITE,
    // Both steps are idempotent, so a retry after the first one duplicates nothing.
    send: async ({ cohostId, propertyId, note }, requestConfig, clientId) => {
      const conversation = await createConversation({ cohostId, propertyId });
      return sendMessage({ conversationId: conversation.id, clientId, body: note });
    },
    getLabel: ({ cohostName }) => `Message to ${cohostName}`,
    getEditRoute: ({ cohostId }) => [RouteName.MESSAGE_COHOST, { cohostId }],
  },

  createReview: {
    send: ({ conversationId, rating, text, relationship }, requestConfig) =>
      createReview({ conversationId, rating, text, relationship }, requestConfig),
    getLabel: ({ cohostName }) => `Review of ${cohostName}`,
    getText: ({ text }) => text,
    getEditRoute: ({ conversationId }) => [RouteName.REVIEW_FORM, { conversationId }],
  },
};
