import { FEE_UNIT_LABELS, SERVICE_LABELS } from '../../constants/labels';
import { FeeModel } from '../../generated/api-enums';
import { formatCount, formatList, formatMoney, formatPercent } from '../formatText';
import { getTown } from '../region/regionData';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const NAMED_TOWN_COUNT = 2;

/** `18%`, `$650` */
export const formatFeeAmount = ({ feeModel, feeValue }) =>
  feeModel === FeeModel.PERCENT ? formatPercent(feeValue) : formatMoney(feeValue);

/** `18% of revenue`, `$650 a month` */
export const formatFee = (fee) => `${formatFeeAmount(fee)} ${FEE_UNIT_LABELS[fee.feeModel]}`;

/** `cleaning and guest messaging` */
export const formatServices = (services) =>
  formatList(services.map((service) => SERVICE_LABELS[service].toLowerCase()));

export const formatRating = (rating) => (Math.round(rating * 10) / 10).toFixed(1);

export const formatRatingSource = ({ verified }) => (verified ? 'checked' : 'reported');

export const formatExperience = ({ experienceYears }) =>
  experienceYears === 0 ? 'Under a year' : formatCount(experienceYears, 'year');

export const countOpenings = ({ capacityCurrent, capacityMax }) =>
  Math.max(capacityMax - capacityCurrent, 0);

export function formatReplyTime(minutes) {
  const hours = Math.max(Math.ceil(minutes / MINUTES_PER_HOUR), 1);
  const duration =
    hours < HOURS_PER_DAY
      ? formatCount(hours, 'hr')
      : formatCount(Math.ceil(hours / HOURS_PER_DAY), 'day');
  return `Replies in ${duration}`;
}

/** `Lake Harmony, Blakeslee and 3 more towns` */
export function formatTownSummary(townIds) {
  const names = townIds.map((townId) => getTown(townId).name);
  const remainingCount = names.length - NAMED_TOWN_COUNT;
  return formatList(
    remainingCount > 1
      ? [...names.slice(0, NAMED_TOWN_COUNT), `${remainingCount} more towns`]
      : names,
  );
}
