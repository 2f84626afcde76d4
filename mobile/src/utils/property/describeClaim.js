import { QUEUED_BADGE, REFUSED_BADGE } from '../../constants/labels';
import { ModerationStatus } from '../../generated/api-enums';
import { formatDate } from '../formatDate';

/** Returns the Badge props and the explanation for a claim from useOwnClaims. */
export function describeClaim({ outboxItem, status, rejectReason, submittedAt }) {
  if (outboxItem?.error) {
    return {
      badge: REFUSED_BADGE,
      message: outboxItem.error.reason,
    };
  }
  if (outboxItem) {
    return {
      badge: QUEUED_BADGE,
      message: 'Your claim is saved on this device. We’ll send it when we can.',
    };
  }
  return {
    [ModerationStatus.PENDING]: {
      badge: { label: 'In review', tone: 'warning', icon: 'lock-closed' },
      message: `Sent ${formatDate(submittedAt)}. The property stays locked until our team confirms it’s yours.`,
    },
    [ModerationStatus.APPROVED]: {
      badge: { label: 'Approved', tone: 'brand', icon: 'checkmark-circle' },
      message: 'It’s yours. We added it to your properties as a draft.',
    },
    [ModerationStatus.REJECTED]: {
      badge: { label: 'Not approved', tone: 'danger', icon: 'close-circle' },
      message: rejectReason,
    },
  }[status];
}
