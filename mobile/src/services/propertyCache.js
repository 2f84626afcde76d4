// Keeps the cached list and the cached details of the owner's properties in agreement.
import { queryKeys } from '../constants/queryKeys';
import { queryClient } from './queryClient';

export const buildPropertyQueryKey = (propertyId) => [...queryKeys.property, propertyId];

export const findListedProperty = (propertyId) =>
  queryClient
    .getQueryData(queryKeys.properties)
    ?.pages.flatMap((page) => page.items)
    .find((property) => property.id === propertyId);

function updateListPages(updateItems) {
  const updatePage = (page, pageIndex) => ({ ...page, items: updateItems(page.items, pageIndex) });
  queryClient.setQueryData(
    queryKeys.properties,
    (list) => list && { ...list, pages: list.pages.map(updatePage) },
  );
}

export function cacheProperty(property) {
  queryClient.setQueryData(buildPropertyQueryKey(property.id), property);
  if (findListedProperty(property.id)) {
    updateListPages((items) => items.map((item) => (item.id === property.id ? property : item)));
  } else {
    updateListPages((items, pageIndex) => (pageIndex === 0 ? [property, ...items] : items));
  }
}

export function updateCachedPhotos(propertyId, updatePhotos) {
  const property =
    queryClient.getQueryData(buildPropertyQueryKey(propertyId)) ?? findListedProperty(propertyId);
  if (property) {
    cacheProperty({ ...property, photos: updatePhotos(property.photos) });
  }
}

export function evictProperty(propertyId) {
  updateListPages((items) => items.filter((item) => item.id !== propertyId));
  queryClient.removeQueries({ queryKey: buildPropertyQueryKey(propertyId) });
}
