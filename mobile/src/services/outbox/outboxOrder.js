/**
 * Returns the ids of the items that cannot be sent: each refused item, and each later item that
 * depends on one of those, directly or through another.
 */
export function findBlockedItemIds(items) {
  const blockedIds = new Set();
  const blockedKeys = new Set();
  for (const item of items) {
    if (item.error || item.dependencyKeys.some((key) => blockedKeys.has(key))) {
      blockedIds.add(item.id);
      blockedKeys.add(item.resourceKey);
    }
  }
  return blockedIds;
}

export function findNextItem(items) {
  const blockedIds = findBlockedItemIds(items);
  return items.find((item) => !blockedIds.has(item.id));
}
