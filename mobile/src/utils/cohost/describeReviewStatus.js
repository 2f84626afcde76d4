import { ModerationStatus } from '../../generated/api-enums';

/** Returns EmptyState props for an owner with no review to write, and their `review`, if any. */
export function describeReviewStatus({ ownReview, authorName, reason }, queuedItem, cohostName) {
  if (ownReview?.status === ModerationStatus.APPROVED) {
    return {
      subject: 'cabin',
      title: 'Your review is published',
      message: `It’s on the profile of ${cohostName}. Thank you for helping other owners.`,
      review: ownReview,
    };
  }
  if (ownReview?.status === ModerationStatus.PENDING) {
    return { subject: 'mailbox', title: 'Awaiting approval', message: reason, review: ownReview };
  }
  if (queuedItem) {
    return {
      subject: 'mailbox',
      title: 'Waiting to send',
      message: 'Your review is saved on this device. We’ll send it to our team when we can.',
      review: { ...queuedItem.variables, authorName },
    };
  }
  return { subject: 'signpost', title: 'You can’t review them right now', message: reason };
}
