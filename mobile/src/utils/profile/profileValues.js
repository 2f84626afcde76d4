// Conversions between a profile, the values of its form, and an UpdateProfileDto.
import { FeeModel } from '../../generated/api-enums';
import { pickFields } from '../form/objectFields';
import { addSpecialty } from './specialties';

const SCHEME_PATTERN = /^https?:\/\//i;
const LINK_PATTERN = /^https?:\/\/([a-z\d-]+\.)+[a-z]{2,}([/?#]\S*)?$/i;

const toNullableText = (text) => text.trim() || null;
const addDefaultScheme = (link) => (SCHEME_PATTERN.test(link) ? link : `https://${link}`);

export const isRatingBlank = ({ average, count, url }) =>
  average === null && count === null && url.trim() === '';

export function validateRatingLink(text) {
  const link = text.trim();
  const isValid = link === '' || LINK_PATTERN.test(addDefaultScheme(link));
  return isValid ? undefined : 'Enter a link such as airbnb.com/users/show/123.';
}

export const listPhotoIds = ({ logoPhotoId, insurance, portfolio = [] }) =>
  [logoPhotoId, insurance?.photoId, ...portfolio.map((item) => item.photoId)].filter(Boolean);

const UNCONVERTED_FIELDS = [
  'logoPhotoId',
  'experienceYears',
  'townIds',
  'services',
  'feeValue',
  'capacityCurrent',
  'capacityMax',
];

export const toFormValues = (profile) => ({
  ...pickFields(profile, UNCONVERTED_FIELDS),
  businessName: profile.businessName ?? '',
  about: profile.about ?? '',
  feeModel: profile.feeModel ?? FeeModel.PERCENT,
  specialties: profile.specialties,
  newSpecialty: '',
  portfolio: profile.portfolio.map(({ photoId, title, note }) => ({
    photoId,
    title,
    note: note ?? '',
  })),
  publicRating: { average: null, count: null, url: '', ...profile.publicRating },
  insurance: { photoId: null, expiresOn: null, ...profile.insurance },
  references: profile.references.map(({ relation, name, contact }) => ({
    relation,
    name: name ?? '',
    contact: contact ?? '',
  })),
});

/** @returns {import('../../generated/api-types').UpdateProfileDto} */
export const toProfileBody = (values) => ({
  ...pickFields(values, UNCONVERTED_FIELDS),
  businessName: toNullableText(values.businessName),
  about: toNullableText(values.about),
  feeModel: values.feeModel,
  specialties: addSpecialty(values.specialties, values.newSpecialty),
  portfolio: values.portfolio.map(({ photoId, title, note }) => ({
    photoId,
    title: title.trim(),
    note: toNullableText(note),
  })),
  publicRating: isRatingBlank(values.publicRating)
    ? null
    : { ...values.publicRating, url: addDefaultScheme(values.publicRating.url.trim()) },
  insurance: values.insurance.photoId ? values.insurance : null,
  references: values.references.map(({ relation, name, contact }) => ({
    relation: relation.trim(),
    name: toNullableText(name),
    contact: toNullableText(contact),
  })),
});
