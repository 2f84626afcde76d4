// A formatter of an optional term returns null when the pitch does not state that term.
import dayjs from 'dayjs';
import { CostInput, Service } from '../../generated/api-enums';
import { formatServices } from '../cohost/formatCohost';
import { formatDate } from '../formatDate';
import { capitalizeText, formatCount, formatMoney } from '../formatText';

export const MISSING_COST_LABELS = {
  [CostInput.REVENUE]: 'Needs your revenue',
  [CostInput.MONTHLY_HOURS]: 'Hours not given',
};

export const formatYearlyCost = ({ estimatedYearlyCost }) =>
  formatMoney(Math.round(estimatedYearlyCost));

export const formatStartDate = ({ availableFrom }) =>
  dayjs(availableFrom).isAfter(dayjs(), 'day') ? formatDate(availableFrom) : 'Now';

export const formatMonthlyHours = ({ estimatedMonthlyHours }) =>
  estimatedMonthlyHours === null ? null : `About ${formatCount(estimatedMonthlyHours, 'hour')}`;

function formatSetupFee({ setupFee }) {
  if (setupFee === null) {
    return null;
  }
  return setupFee === 0 ? 'None' : formatMoney(setupFee);
}

function formatCleaningBilling({ isCleaningBilledSeparately, services }) {
  if (isCleaningBilledSeparately) {
    return 'Billed separately';
  }
  const isIncluded = isCleaningBilledSeparately === false && services.includes(Service.CLEANING);
  return isIncluded ? 'Included' : null;
}

function formatNoticePeriod({ noticeDays }) {
  if (noticeDays === null) {
    return null;
  }
  return noticeDays === 0 ? 'None' : formatCount(noticeDays, 'day');
}

export const OPTIONAL_TERMS = [
  { label: 'Setup fee', formatValue: formatSetupFee },
  { label: 'Cleaning costs', formatValue: formatCleaningBilling },
  { label: 'Notice to end', formatValue: formatNoticePeriod },
];

/** @returns {{ label: string, value: string }[]} The terms that `pitch` states, besides its fee. */
export const listPitchTerms = (pitch) =>
  [
    { label: 'Time a month', value: formatMonthlyHours(pitch) },
    ...OPTIONAL_TERMS.map(({ label, formatValue }) => ({ label, value: formatValue(pitch) })),
    { label: 'Can start', value: formatStartDate(pitch) },
    { label: 'Covers', value: capitalizeText(formatServices(pitch.services)) },
  ].filter((term) => term.value !== null);
