// The wording of a StaffProfileDto. Any field of a draft can be empty.
import { InsuranceStatus } from '../../generated/api-enums';
import { listServiceAreas } from '../cohost/describeCohost';
import { formatExperience, formatFee, formatRating, formatServices } from '../cohost/formatCohost';
import { formatDate } from '../formatDate';
import { capitalizeText, formatCount, joinDetails } from '../formatText';

export const formatBusinessName = ({ businessName }) => businessName ?? 'No business name yet';

const formatOptionalExperience = (profile) =>
  profile.experienceYears !== null && formatExperience(profile);

const formatOptionalFee = (profile) => profile.feeModel && profile.feeValue && formatFee(profile);

export const formatProfileSummary = (profile) =>
  joinDetails(
    formatCount(profile.townIds.length, 'town'),
    formatOptionalFee(profile),
    formatOptionalExperience(profile),
  );

export const formatCertificateExpiry = ({ insurance, insuranceStatus }) =>
  `${insuranceStatus === InsuranceStatus.NONE ? 'Expired' : 'Expires'} ${formatDate(insurance.expiresOn)}`;

/** Entries for DefinitionList. */
export function listWorkFacts(profile) {
  const { services, capacityCurrent, capacityMax, ratingAvg, ratingCount, townIds } = profile;
  return [
    { label: 'Experience', value: formatOptionalExperience(profile) },
    { label: 'Services', value: capitalizeText(formatServices(services)) },
    { label: 'Fee', value: formatOptionalFee(profile) },
    { label: 'Homes', value: capacityMax && `${capacityCurrent ?? 0} of ${capacityMax}` },
    { label: 'Specialties', value: joinDetails(...profile.specialties) },
    {
      label: 'On Pinekey',
      value: ratingAvg && joinDetails(formatRating(ratingAvg), formatCount(ratingCount, 'review')),
    },
    ...listServiceAreas(townIds).map(({ title, subtitle }) => ({ label: title, value: subtitle })),
  ].filter(({ value }) => value);
}

export const buildPhoto = (id, url, thumbnailUrl = url) => ({ id, url, thumbnailUrl });

/** The logo and the portfolio, each in the shape of a ProfileEntryDto. */
export const listPhotoEntries = ({ logoPhotoId, logoUrl, portfolio }) => [
  ...(logoUrl ? [{ text: 'Logo', photo: buildPhoto(logoPhotoId, logoUrl) }] : []),
  ...portfolio.map(({ photoId, photoUrl, thumbnailUrl, title, note }) => ({
    text: joinDetails(title, note),
    photo: buildPhoto(photoId, photoUrl, thumbnailUrl),
  })),
];
