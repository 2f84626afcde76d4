// The values of the pitch builder's form. Drafts and queued pitches store them on the device.
import dayjs from 'dayjs';
import { FeeModel, Service } from '../../generated/api-enums';
import { countOpenings, formatFee, formatFeeAmount } from '../cohost/formatCohost';
import { formatDate, formatIsoDate } from '../formatDate';
import { formatCount, joinDetails } from '../formatText';

export const PitchStep = { LEAD: 1, SERVICES: 2, TERMS: 3, TEXT: 4 };

/** Prefills every required term from the co-host's profile and the owner's card. */
export function buildInitialPitchValues({ profile, card, today }) {
  const sharedServices = profile.services.filter((service) =>
    card.servicesNeeded.includes(service),
  );
  const startDate = countOpenings(profile) > 0 ? today : dayjs(today).add(1, 'month');
  return {
    stepNumber: PitchStep.SERVICES,
    services: sharedServices.length > 0 ? sharedServices : profile.services,
    feeModel: profile.feeModel,
    feeValue: profile.feeValue,
    availableFrom: formatIsoDate(startDate),
    setupFee: null,
    noticeDays: null,
    isCleaningBilledSeparately: null,
    estimatedMonthlyHours: null,
    body: '',
    sentences: {},
    staleSentenceNames: [],
  };
}

/** The form keeps a term that stops applying, in case it applies again. This drops it. */
export const getPitchTerms = (values) => ({
  services: values.services,
  feeModel: values.feeModel,
  feeValue: values.feeValue,
  availableFrom: values.availableFrom,
  setupFee: values.setupFee,
  noticeDays: values.noticeDays,
  isCleaningBilledSeparately: values.services.includes(Service.CLEANING)
    ? values.isCleaningBilledSeparately
    : null,
  estimatedMonthlyHours: values.feeModel === FeeModel.HOURLY ? values.estimatedMonthlyHours : null,
});

/** @returns {import('../../generated/api-types').CreatePitchDto} */
export const toCreatePitchDto = (propertyId, values) => ({
  propertyId,
  body: values.body,
  ...getPitchTerms(values),
});

/** `2 services · 18% · from Feb 1` */
export const formatTermsSummary = (terms) =>
  joinDetails(
    formatCount(terms.services.length, 'service'),
    terms.feeModel === FeeModel.PERCENT ? formatFeeAmount(terms) : formatFee(terms),
    `from ${dayjs().isBefore(terms.availableFrom) ? formatDate(terms.availableFrom) : 'today'}`,
  );
