import { ApiError } from '../../api/ApiError';
import { getProperty, listProperties } from '../../api/properties';
import { queryKeys } from '../../constants/queryKeys';
import { buildPropertyQueryKey, findListedProperty } from '../../services/propertyCache';
import { queryClient } from '../../services/queryClient';
import { useSessionStore } from '../../stores/sessionStore';
import {
  applyOutboxItems,
  isCreationItem,
  isPropertyItem,
  mergeQueuedProperties,
} from '../../utils/property/queuedProperty';
import { useOutboxItems } from '../useOutbox';
import { usePagedQuery, useScreenQuery } from '../useScreenQuery';

/** The owner's properties. Each of `items` is an OwnProperty, queued ones included. */
export function useProperties() {
  const query = usePagedQuery({
    queryKey: queryKeys.properties,
    fetchPage: (cursor) => listProperties({ cursor }),
  });
  return { ...query, items: mergeQueuedProperties(query.items, useOutboxItems(isPropertyItem)) };
}

// The route also answers staff and the revealed co-host, whose devices must not store the result.
async function getOwnProperty(propertyId, userId) {
  const property = await getProperty(propertyId);
  if (property.ownerId !== userId) {
    throw new ApiError({
      statusCode: 403,
      message: `userId=${userId} does not own propertyId=${propertyId}`,
      reason: 'Only its owner can manage this property.',
    });
  }
  return property;
}

/** `data` is an OwnProperty. `savedProperty` is the server's version, without queued changes. */
export function useProperty(propertyId) {
  const userId = useSessionStore((state) => state.user?.id);
  const outboxItems = useOutboxItems(
    (item) => isPropertyItem(item) && item.variables.propertyId === propertyId,
  );
  const query = useScreenQuery({
    queryKey: buildPropertyQueryKey(propertyId),
    queryFn: () => getOwnProperty(propertyId, userId),
    enabled: !outboxItems.some(isCreationItem),
    // Unlike placeholderData, initialData survives a failed fetch, so the screen opens offline.
    initialData: () => findListedProperty(propertyId),
    initialDataUpdatedAt: () => queryClient.getQueryState(queryKeys.properties)?.dataUpdatedAt,
    notifyOnChangeProps: 'all',
  });
  return { ...query, savedProperty: query.data, data: applyOutboxItems(query.data, outboxItems) };
}
