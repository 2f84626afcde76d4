import { createConversation, createPropertyPhoto, createSeekingProperty } from '../factories';
import { updateRow } from '../support/database';

/** Returns a conversation whose private property, with one photo, is revealed to its co-host. */
export async function createRevealedConversation(overrides) {
  const property = await createSeekingProperty({ isPrivate: true });
  await createPropertyPhoto(property);
  const conversation = await createConversation({ property, ...overrides });
  await updateRow('properties', property.id, { revealedToCohostId: conversation.cohostId });
  return conversation;
}
