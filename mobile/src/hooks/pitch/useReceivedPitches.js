import { useEffect } from 'react';
import { listReceivedPitches } from '../../api/pitches';
import { queryKeys } from '../../constants/queryKeys';
import { PitchStatus } from '../../generated/api-enums';
import { useOutboxItems } from '../useOutbox';
import { usePagedQuery } from '../useScreenQuery';
import { isPitchStatusItem } from './usePitchActions';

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
