import { assertNoContactDetails } from '../common/contact-details';
import { InvalidFieldException } from '../common/errors/api-exceptions';
import region from '../generated/region.json';

const TOWN_IDS = new Set(region.towns.map((town) => town.id));

/** Returns `{ 'portfolio.0.title': value, ... }`, keyed as validation errors name list items. */
const indexByFieldPath = (listName, items, key) =>
  Object.fromEntries(items.map((item, index) => [`${listName}.${index}.${key}`, item[key]]));

export function assertValidPublicText(changes) {
  const { businessName, about, specialties = [], portfolio = [], references = [] } = changes;
  assertNoContactDetails({
    businessName,
    about,
    specialties: specialties.join('\n'),
    ...indexByFieldPath('portfolio', portfolio, 'title'),
    ...indexByFieldPath('portfolio', portfolio, 'note'),
    ...indexByFieldPath('references', references, 'relation'),
  });
}

export function assertKnownTowns({ townIds = [] }) {
  const unknownTownIds = townIds.filter((townId) => !TOWN_IDS.has(townId));
  if (unknownTownIds.length > 0) {
    throw new InvalidFieldException({
      field: 'townIds',
      message: `Unknown townIds=${unknownTownIds}`,
      reason: 'Choose towns from the list.',
    });
  }
}

export function assertOwnPhotos({ logoPhotoId, insurance, portfolio = [] }, ownPhotoIds) {
  const photoIdByField = {
    logoPhotoId,
    'insurance.photoId': insurance?.photoId,
    ...indexByFieldPath('portfolio', portfolio, 'photoId'),
  };
  for (const [field, photoId] of Object.entries(photoIdByField)) {
    if (photoId && !ownPhotoIds.includes(photoId)) {
      throw new InvalidFieldException({
        field,
        message: `${field}=${photoId} is not a photo of this profile`,
        reason: 'We don’t have that photo. Please add it again.',
      });
    }
  }
}

export function assertValidCapacity({ capacityCurrent, capacityMax }) {
  if (capacityMax !== null && capacityCurrent > capacityMax) {
    throw new InvalidFieldException({
      field: 'capacityMax',
      message: `capacityCurrent=${capacityCurrent} exceeds capacityMax=${capacityMax}`,
      reason: 'Your limit can’t be lower than the number of homes you look after now.',
    });
  }
}
