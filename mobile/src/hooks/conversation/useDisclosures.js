// Shared contacts and revealed details. These queries stay subscribed on a covered screen, so that
// resetDisclosures reaches it too.
import { useQuery } from '@tanstack/react-query';
import { getDisclosures } from '../../api/conversations';
import { getProperty } from '../../api/properties';
import { queryKeys } from '../../constants/queryKeys';
import { MEMORY_ONLY, PHOTO_URL_REFETCH_INTERVAL_MS } from '../../services/queryClient';

/** After a failed refetch the access is unconfirmed, so the earlier data is withheld. */
function useRevocableQuery(options) {
  const query = useQuery({ ...options, ...MEMORY_ONLY });
  return { ...query, data: query.isError ? undefined : query.data };
}

export const useDisclosures = (conversationId) =>
  useRevocableQuery({
    queryKey: [...queryKeys.disclosures, conversationId],
    queryFn: () => getDisclosures(conversationId),
  });

export const useRevealedProperty = (propertyId) =>
  useRevocableQuery({
    queryKey: [...queryKeys.revealedProperty, propertyId],
    queryFn: () => getProperty(propertyId),
    refetchInterval: PHOTO_URL_REFETCH_INTERVAL_MS,
  });
