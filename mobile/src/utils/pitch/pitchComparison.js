import { SERVICE_OPTIONS } from '../../constants/labels';
import { FeeModel } from '../../generated/api-enums';
import {
  formatExperience,
  formatFee,
  formatFeeAmount,
  formatRating,
  formatRatingSource,
} from '../cohost/formatCohost';
import { INSURANCE_LABELS } from './describePitchSender';
import {
  formatMonthlyHours,
  formatStartDate,
  formatYearlyCost,
  MISSING_COST_LABELS,
  OPTIONAL_TERMS,
} from './formatPitch';

/**
 * @typedef {object} ComparisonCell
 * @property {'text'|'cost'|'missing'|'included'|'excluded'} kind
 * @property {string} text What the cell shows, or what its symbol means.
 * @property {boolean} [isLowest]
 */

const buildTextCell = (text) =>
  text === null ? { kind: 'missing', text: 'Not stated' } : { kind: 'text', text };

const buildCostCell = (pitch) =>
  pitch.missingCostInput
    ? { kind: 'missing', text: MISSING_COST_LABELS[pitch.missingCostInput] }
    : { kind: 'cost', text: formatYearlyCost(pitch), isLowest: pitch.isLowestCost };

const buildServiceCell = (pitch, service) =>
  pitch.services.includes(service)
    ? { kind: 'included', text: 'Included' }
    : { kind: 'excluded', text: 'Not included' };

function formatShortFee(pitch) {
  if (pitch.feeModel === FeeModel.PERCENT) {
    return formatFeeAmount(pitch);
  }
  const hours = formatMonthlyHours(pitch);
  return hours ? `${formatFee(pitch)}, ${hours.toLowerCase()} a month` : formatFee(pitch);
}

const formatShortRating = ({ cohost }) =>
  cohost.ratingCount === 0
    ? 'New on Pinekey'
    : `${formatRating(cohost.ratingAvg)} ${formatRatingSource(cohost)}`;

/**
 * Omits a term that no pitch states, and a service that is neither needed nor offered.
 *
 * @param {import('../../generated/api-types').ReceivedPitchDto[]} pitches
 * @returns {{ label: string, cells: ComparisonCell[] }[]} One cell for each pitch.
 */
export function buildComparisonRows(pitches, servicesNeeded) {
  const buildRow = (label, buildCell) => ({ label, cells: pitches.map(buildCell) });
  const buildTextRow = (label, formatValue) =>
    buildRow(label, (pitch) => buildTextCell(formatValue(pitch)));
  const services = [...servicesNeeded, ...pitches.flatMap((pitch) => pitch.services)];
  const serviceOptions = SERVICE_OPTIONS.filter(({ value }) => services.includes(value));
  const statedTerms = OPTIONAL_TERMS.filter(({ formatValue }) => pitches.some(formatValue));

  return [
    buildTextRow('Fee', formatShortFee),
    buildRow('Cost a year, estimated', buildCostCell),
    ...serviceOptions.map(({ label, value }) =>
      buildRow(label, (pitch) => buildServiceCell(pitch, value)),
    ),
    ...statedTerms.map(({ label, formatValue }) => buildTextRow(label, formatValue)),
    buildTextRow('Rating', formatShortRating),
    buildTextRow('Experience', ({ cohost }) => formatExperience(cohost)),
    buildTextRow('Insurance', ({ cohost }) => INSURANCE_LABELS[cohost.insuranceStatus]),
    buildTextRow('Can start', formatStartDate),
  ];
}
