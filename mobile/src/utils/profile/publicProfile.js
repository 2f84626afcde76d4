import { listPhotoIds } from './profileValues';

export const listPublicPhotoIds = ({ logoPhotoId, portfolio }) =>
  listPhotoIds({ logoPhotoId, portfolio });

/** Converts a complete OwnProfile into the CohostDto that owners get after its approval. */
export function toPublicProfile(profile, photos) {
  const findPhoto = (photoId) => photos.find((photo) => photo.id === photoId);
  return {
    ...profile,
    logoUrl: findPhoto(profile.logoPhotoId)?.thumbnailUrl,
    portfolio: profile.portfolio.map((item) => {
      const { url, thumbnailUrl } = findPhoto(item.photoId);
      return { ...item, photoUrl: url, thumbnailUrl };
    }),
    references: profile.references.map(({ relation, contact }) => ({
      relation,
      contactShared: Boolean(contact),
    })),
  };
}
