import { TIER_LABELS } from '../../constants/labels';
import { formatCount, joinDetails, preventLineBreaks } from '../formatText';

/** `4-bedroom`, `studio` */
export const formatHomeSize = (bedrooms) => (bedrooms === 0 ? 'studio' : `${bedrooms}-bedroom`);

/** `3 bed`, `studio` */
export const formatBedrooms = (bedrooms) => (bedrooms === 0 ? 'studio' : `${bedrooms} bed`);

/** A private card has no title, and reads `Premium 4-bedroom`. */
export const formatCardTitle = ({ title, tier, bedrooms }) =>
  title ?? `${TIER_LABELS[tier]} ${formatHomeSize(bedrooms)}`;

/** `Pike County · 2.5 baths · sleeps 10`, with the bedrooms unless the title gives them. */
export const formatCardDetails = ({ title, townOrCounty, bedrooms, baths, sleeps }) =>
  joinDetails(
    townOrCounty,
    title && preventLineBreaks(formatBedrooms(bedrooms)),
    preventLineBreaks(formatCount(baths, 'bath')),
    preventLineBreaks(`sleeps ${sleeps}`),
  );
