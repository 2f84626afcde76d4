import { InsuranceStatus } from '../../generated/api-enums';
import { describePublicRating } from '../cohost/describeCohost';
import {
  formatExperience,
  formatFee,
  formatRatingSource,
  formatServices,
  formatTownSummary,
} from '../cohost/formatCohost';
import { capitalizeText, formatCount, joinDetails } from '../formatText';

export const INSURANCE_LABELS = {
  [InsuranceStatus.VERIFIED]: 'Verified',
  [InsuranceStatus.REPORTED]: 'Reported',
  [InsuranceStatus.NONE]: 'None on file',
};

const formatPublicRating = (cohost) =>
  cohost.publicRating &&
  joinDetails(
    `${describePublicRating(cohost).title} (${cohost.publicRating.count})`,
    formatRatingSource(cohost),
  );

/** @param {import('../../generated/api-types').PitchSenderDto} cohost A co-host who is listed. */
export const listSenderFacts = (cohost) =>
  [
    { label: 'Experience', value: formatExperience(cohost) },
    { label: 'Towns', value: formatTownSummary(cohost.townIds) },
    { label: 'Services', value: capitalizeText(formatServices(cohost.services)) },
    { label: 'Usual fee', value: formatFee(cohost) },
    { label: 'Specialties', value: cohost.specialties.join(', ') },
    {
      label: 'Capacity',
      value: `${cohost.capacityCurrent} of ${formatCount(cohost.capacityMax, 'home')}`,
    },
    { label: 'Insurance', value: INSURANCE_LABELS[cohost.insuranceStatus] },
    { label: 'Public rating', value: formatPublicRating(cohost) },
  ].filter((fact) => fact.value);
