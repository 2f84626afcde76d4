import { LocationPrecision } from '../../generated/api-enums';
import { formatList, joinDetails } from '../formatText';
import { formatCounty } from '../region/regionData';
import { formatBedrooms } from './formatProperty';

const NAMED_COHOST_COUNT = 3;

/** `Lake Harmony · 3 bed · sleeps 8` */
export const formatPropertySummary = ({ townName, bedrooms, sleeps }) =>
  joinDetails(townName, formatBedrooms(bedrooms), `sleeps ${sleeps}`);

/** `Milford, Pike County` */
export const formatTownAndCounty = ({ townName, county }) => `${townName}, ${formatCounty(county)}`;

export const describePrecision = ({ locationPrecision }) =>
  locationPrecision === LocationPrecision.COUNTY
    ? 'Co-hosts see the county only.'
    : 'Co-hosts see the town, but not the address.';

export const describeMasking = ({ isPrivate }) =>
  isPrivate
    ? 'Your name, title, photos and link stay hidden until you reveal them.'
    : 'Co-hosts see your first name, title, photos and link.';

export function describeHiddenCohosts({ hiddenCohosts, isHiddenFromNewCohosts }) {
  const unnamedCount = hiddenCohosts.length - NAMED_COHOST_COUNT;
  const names = [
    ...hiddenCohosts.slice(0, NAMED_COHOST_COUNT).map((cohost) => cohost.businessName),
    unnamedCount > 0 && `${unnamedCount} more`,
    isHiddenFromNewCohosts && 'co-hosts who join later',
  ].filter(Boolean);
  return names.length > 0 ? `Hidden from ${formatList(names)}.` : 'Your hidden list is empty.';
}
