import { useEffect, useRef, useState } from 'react';
import { setPitchStatus } from '../../api/pitches';
import { PitchAction } from '../../generated/api-enums';
import { useIsOnline } from '../../stores/connectionStore';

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
