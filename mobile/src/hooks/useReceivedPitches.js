import { useEffect, useRef, useState } from 'react';
import { listReceivedPitches, setPitchStatus } from '../api/pitches';
import { queryKeys } from '../constants/queryKeys';
import { PitchAction, PitchStatus } from '../generated/api-enums';
import { useIsOnline } from '../stores/connectionStore';
import { useOutboxItems } from './useOutbox';
import { isPitchStatusItem } from './usePitchActions';
import { usePagedQuery } from './useScreenQuery';

const isActive = (pitch) => pitch.isOpen || pitch.status === PitchStatus.ACCEPTED;

/** Adds `property`, and `openPitches`, which excludes those with a queued decline. */
export function useReceivedPitches(propertyId) {
  const query = usePagedQuery({
    queryKey: [...queryKeys.pitches, propertyId],
    fetchPage: (cursor) => listReceivedPitches(propertyId, { cursor }),
  });
  const { items, hasNextPage, isFetching, error, fetchNextPage } = query;
  const queuedItems = useOutboxItems((item) => isPitchStatusItem(item) && !item.error);
  const declinedIds = queuedItems.map((item) => item.variables.pitchId);

  // The comparison needs every open pitch, and the server lists those first.
  useEffect(() => {
    if (hasNextPage && items.at(-1).isOpen && !isFetching && !error) {
      fetchNextPage();
    }
  }, [error, fetchNextPage, hasNextPage, isFetching, items]);

  return {
    ...query,
    items: [...items.filter(isActive), ...items.filter((pitch) => !isActive(pitch))],
    property: query.firstPage?.property,
    openPitches: items.filter((pitch) => pitch.isOpen && !declinedIds.includes(pitch.id)),
  };
}

const isUnread = (pitch) => pitch.availableActions.includes(PitchAction.READ);

/**
 * Marks `visiblePitches` as read. This is never queued: a late refusal would ask the user to
 * resolve a write that they did not make. Returns `isNew(pitch)`, which stays true for this visit.
 */
export function usePitchReadReceipts(visiblePitches) {
  const isOnline = useIsOnline();
  const requestedIdsRef = useRef(new Set());
  const [readIds, setReadIds] = useState([]);

  useEffect(() => {
    const requestedIds = requestedIdsRef.current;
    if (!isOnline) {
      return;
    }
    for (const { id } of visiblePitches.filter(isUnread)) {
      if (!requestedIds.has(id)) {
        requestedIds.add(id);
        setPitchStatus(id, PitchAction.READ).then(
          () => setReadIds((ids) => [...ids, id]),
          (error) => {
            // Reconnecting retries. After any other failure, the next visit does.
            if (error.isConnectionError) {
              requestedIds.delete(id);
            }
          },
        );
      }
    }
  }, [isOnline, visiblePitches]);

  return (pitch) => isUnread(pitch) || (pitch.isOpen && readIds.includes(pitch.id));
}
