import { useState } from 'react';
import { listVersionKeys } from '../../utils/staff/staffQueue';

const CLOSED_SNAPSHOT = { id: null, versionKeys: [] };

/**
 * Tracks which item a reviewer has open, and the versions that it had when they opened it.
 * `initialItem` opens only once, so a refetch never moves another item's buttons under a finger.
 */
export function useOpenedItem(initialItem) {
  const [snapshot, setSnapshot] = useState(null);
  const openItem = (item) => setSnapshot({ id: item.id, versionKeys: listVersionKeys(item) });

  if (snapshot === null && initialItem) {
    openItem(initialItem);
  }

  const { id, versionKeys } = snapshot ?? CLOSED_SNAPSHOT;
  return {
    openedId: id,
    openItem,
    toggleItem: (item) => (item.id === id ? setSnapshot(CLOSED_SNAPSHOT) : openItem(item)),
    hasUnseenVersion: (item) => listVersionKeys(item).some((key) => !versionKeys.includes(key)),
  };
}
