import { insertRow } from '../support/database';
import { createConversation } from './conversations';

/** Returns a pending review's row with its `conversation`. */
export async function createReview({ cohost, conversation, ...overrides } = {}) {
  const source = conversation ?? (await createConversation({ cohost }));
  const review = await insertRow('reviews', {
    cohostId: source.cohostId,
    authorId: source.ownerId,
    conversationId: source.id,
    authorName: 'Dana W.',
    rating: 5,
    text: 'They caught a frozen pipe before our guests arrived.',
    relationship: 'worked',
    ...overrides,
  });
  return { ...review, conversation: source };
}
