// The wording of a public profile, as props for StatCard and ListRow.
import { InsuranceStatus } from '../../generated/api-enums';
import { formatCount, formatList, formatNumber, joinDetails } from '../formatText';
import { COUNTIES, formatCounty, getTown } from '../region/regionData';
import { countOpenings, formatFee, formatRating, formatRatingSource } from './formatCohost';

const INSURANCE_FACTS = {
  [InsuranceStatus.VERIFIED]: {
    icon: 'shield-checkmark-outline',
    title: 'Insurance checked',
    subtitle: 'Our team has seen a current certificate.',
  },
  [InsuranceStatus.REPORTED]: {
    icon: 'shield-half-outline',
    title: 'Insurance not checked yet',
    subtitle: 'The co-host says they’re insured. Our team hasn’t confirmed it.',
  },
  [InsuranceStatus.NONE]: {
    icon: 'shield-outline',
    title: 'No insurance on file',
    subtitle: 'Ask about coverage before you agree on terms.',
  },
};

export const describeRatingSource = (cohost) => ({
  icon: cohost.verified ? 'checkmark-circle-outline' : 'help-circle-outline',
  title: `These ratings are ${formatRatingSource(cohost)}`,
  subtitle:
    '“Checked” means our team has verified the co-host and their ratings. “Reported” means we haven’t yet.',
});

export function describePublicRating(cohost) {
  const { average, count, url } = cohost.publicRating;
  const siteName = new URL(url).hostname.replace(/^www\./, '');
  return {
    title: `${formatRating(average)} on ${siteName}`,
    subtitle: joinDetails(
      formatCount(count, 'review'),
      formatRatingSource(cohost),
      'not part of the Pinekey rating',
    ),
  };
}

export function listProfileStats(cohost) {
  const { ratingAvg, ratingCount, experienceYears, capacityCurrent, capacityMax } = cohost;
  return [
    ratingCount === 0
      ? { value: 'New', label: 'on Pinekey' }
      : {
          value: formatRating(ratingAvg),
          label: joinDetails(formatNumber(ratingCount), formatRatingSource(cohost)),
        },
    {
      value: experienceYears === 0 ? '< 1 yr' : formatCount(experienceYears, 'yr'),
      label: 'experience',
    },
    { value: `${capacityCurrent} of ${capacityMax}`, label: 'homes' },
  ];
}

export function listProfileFacts(cohost) {
  const openingCount = countOpenings(cohost);
  return [
    {
      icon: 'cash-outline',
      title: formatFee(cohost),
      subtitle: 'You agree on the fee together. Pinekey takes no commission.',
    },
    {
      icon: 'home-outline',
      title: openingCount > 0 ? `Room for ${formatCount(openingCount, 'home')}` : 'Fully booked',
      subtitle: `Looks after ${formatCount(cohost.capacityCurrent, 'home')} now.`,
    },
    INSURANCE_FACTS[cohost.insuranceStatus],
  ];
}

/** One entry for each county that has any of `townIds`. */
export function listServiceAreas(townIds) {
  const towns = townIds.map(getTown);
  return COUNTIES.flatMap((county) => {
    const names = towns.filter((town) => town.county === county.name).map((town) => town.name);
    return names.length === 0
      ? []
      : { title: formatCounty(county.name), subtitle: formatList(names.sort()) };
  });
}
