/** @param {(photoId: string) => object} createPhoto Returns a public or a signed PhotoDto. */
export const toPortfolio = (storedItems, createPhoto) =>
  storedItems.map(({ photoId, title, note = null }) => {
    const { url, thumbnailUrl } = createPhoto(photoId);
    return { photoId, photoUrl: url, thumbnailUrl, title, note };
  });
