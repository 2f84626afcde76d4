export const excludePhoto = (photos, photoId) => photos.filter((photo) => photo.id !== photoId);

export function movePhotoToIndex(photos, photo, index) {
  const otherPhotos = excludePhoto(photos, photo.id);
  return [...otherPhotos.slice(0, index), photo, ...otherPhotos.slice(index)];
}

/** Like the server, moves the photos that `photoIds` omits to the end. */
export function sortPhotos(photos, photoIds) {
  const getRank = ({ id }) => (photoIds.includes(id) ? photoIds.indexOf(id) : photoIds.length);
  return [...photos].sort((first, second) => getRank(first) - getRank(second));
}
