import dayjs from 'dayjs';
import { QUEUE_LABELS } from '../../constants/staffLabels';
import { formatCount, formatNumber } from '../formatText';

export const listQueueOptions = (counts) =>
  Object.entries(QUEUE_LABELS).map(([value, label]) => ({
    value,
    label: counts ? `${label} ${formatNumber(counts[value])}` : label,
  }));

/** Props for Badge. An item that has waited a day is highlighted. */
export function describeItemAge(submittedAt) {
  const countElapsed = (unit) => dayjs().diff(submittedAt, unit);
  if (countElapsed('day') >= 1) {
    return { label: formatCount(countElapsed('day'), 'day'), icon: 'time', tone: 'warning' };
  }
  return countElapsed('hour') >= 1
    ? { label: formatCount(countElapsed('hour'), 'hr') }
    : { label: `${Math.max(countElapsed('minute'), 1)} min` };
}

/** Returns one queue item per property, at the index of its oldest claim. */
export function groupRivalClaims(claims) {
  const groupByPropertyId = new Map();
  for (const { propertyId, title, addressLine, listingUrl, rivals, ...claim } of claims) {
    if (!groupByPropertyId.has(propertyId)) {
      groupByPropertyId.set(propertyId, {
        id: propertyId,
        title,
        addressLine,
        listingUrl,
        submittedAt: claim.submittedAt,
        claims: [claim, ...rivals],
      });
    }
  }
  return [...groupByPropertyId.values()];
}

/** One key for each record that a queue item shows, so a new rival claim counts as a change. */
export const listVersionKeys = (item) =>
  (item.claims ?? [item]).map(({ id, version }) => `${id}:${version}`);

/** Options for requestConfirmation. */
export function describeClaimApproval({ addressLine, claims }, approvedClaim) {
  return {
    title: `Give this property to ${approvedClaim.claimant.name}?`,
    message: `${addressLine} becomes a draft in their account. This can’t be undone.`,
    bulletPoints: claims
      .filter((claim) => claim !== approvedClaim)
      .map(({ claimant }) => `The claim by ${claimant.name} is rejected.`),
    confirmLabel: 'Approve claim',
  };
}
