import {
  createApprovedCohost,
  createCohostPhoto,
  createConversation,
  createMessage,
  createPendingCohost,
  createPropertyPhoto,
  createReview,
  createSeekingProperty,
  createStaff,
  createUnclaimedProperty,
} from '../factories';
import { insertRow } from '../support/database';

/** Creates one record of each kind that a route can address. */
export async function createRequestRecords() {
  const conversation = await createConversation();
  const { owner, cohost, property, pitch } = conversation;
  const listing = await createUnclaimedProperty({ claimStatus: 'pending' });
  const suspendedCohost = await createApprovedCohost({ status: 'suspended' });
  return {
    conversation,
    owner,
    cohost,
    property,
    pitch,
    listing,
    suspendedCohost,
    staff: await createStaff(),
    pendingCohost: await createPendingCohost(),
    unpitchedProperty: await createSeekingProperty({ owner }),
    propertyPhoto: await createPropertyPhoto(property),
    cohostPhoto: await createCohostPhoto(cohost),
    certificatePhoto: await createCohostPhoto(cohost),
    ownerMessage: await createMessage(conversation),
    cohostMessage: await createMessage(conversation, { senderRole: 'cohost' }),
    review: await createReview({ conversation, cohostId: suspendedCohost.id }),
    block: await insertRow('blocks', {
      blockerRole: 'owner',
      ownerId: owner.id,
      cohostId: suspendedCohost.id,
    }),
    claim: await insertRow('claims', {
      propertyId: listing.id,
      claimantId: cohost.userId,
      note: 'The deed is in my name.',
    }),
    report: await insertRow('reports', {
      reporterId: owner.id,
      targetType: 'conversation',
      targetId: conversation.id,
      category: 'spam',
    }),
  };
}
