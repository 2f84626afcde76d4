import { keepPreviousData } from '@tanstack/react-query';
import { listOwnClaims, searchUnclaimedProperties } from '../../api/claims';
import { queryKeys } from '../../constants/queryKeys';
import { ModerationStatus } from '../../generated/api-enums';
import { MEMORY_ONLY } from '../../services/queryClient';
import { useDraft } from '../form/useDraft';
import { useOutboxItems } from '../useOutbox';
import { usePagedQuery } from '../useScreenQuery';

const MIN_ADDRESS_LENGTH = 2;

export const isSearchableAddress = (text) => [...text.trim()].length >= MIN_ADDRESS_LENGTH;

const isClaimItem = (item) => item.type === 'createClaim';

const toQueuedClaim = (outboxItem) => ({
  ...outboxItem.variables,
  id: outboxItem.id,
  status: ModerationStatus.PENDING,
  outboxItem,
});

const isLatestForProperty = (claim, index, claims) =>
  claims.findIndex((other) => other.propertyId === claim.propertyId) === index;

/**
 * The user's latest claim on each property, newest first, without those dismissed on this device.
 * An unsent claim has `outboxItem`.
 */
export function useOwnClaims() {
  const query = usePagedQuery({
    queryKey: queryKeys.claims,
    fetchPage: (cursor) => listOwnClaims({ cursor }),
  });
  const outboxItems = useOutboxItems(isClaimItem);
  const [dismissedIds = [], setDismissedIds] = useDraft('dismissedClaimIds');
  const items = [...outboxItems.map(toQueuedClaim).reverse(), ...query.items]
    .filter(isLatestForProperty)
    .filter((claim) => !dismissedIds.includes(claim.id));

  return { ...query, items, dismissClaim: (claim) => setDismissedIds([...dismissedIds, claim.id]) };
}

/** `canClaim` is also false for a listing with an unsent claim. */
export function useUnclaimedProperties(address) {
  const query = usePagedQuery({
    queryKey: [...queryKeys.unclaimedProperties, address],
    fetchPage: (cursor) => searchUnclaimedProperties({ address, cursor }),
    placeholderData: keepPreviousData,
    ...MEMORY_ONLY,
  });
  const claimedIds = useOutboxItems(isClaimItem).map((item) => item.variables.propertyId);
  const items = query.items.map((listing) =>
    claimedIds.includes(listing.id) ? { ...listing, canClaim: false } : listing,
  );
  return { ...query, items };
}
