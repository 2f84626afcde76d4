import { PROFILE_STEPS, ProfileStepId, REQUIRED_FIELD_LABELS } from '../../constants/profileSteps';
import { InsuranceStatus } from '../../generated/api-enums';
import { countOpenings, formatFee, formatRating, formatTownSummary } from '../cohost/formatCohost';
import { formatDate } from '../formatDate';
import { formatCount, formatList, joinDetails } from '../formatText';
import { hasExpired } from './queuedProfile';

export const StepState = {
  REFUSED: 'refused',
  INCOMPLETE: 'incomplete',
  UNSAVED: 'unsaved',
  EXPIRED: 'expired',
  EMPTY: 'empty',
  COMPLETE: 'complete',
};

export const buildStepDraftKey = (stepId) => `profile:${stepId}`;

const formatLength = (items, ...nouns) => items.length > 0 && formatCount(items.length, ...nouns);

function summarizeInsurance({ insurance, insuranceStatus }) {
  return insuranceStatus === InsuranceStatus.VERIFIED
    ? `Insured until ${formatDate(insurance.expiresOn)}`
    : 'Insurance reported';
}

const SUMMARIZER_BY_STEP_ID = {
  [ProfileStepId.BUSINESS]: ({ experienceYears, logoPhotoId }) =>
    joinDetails(
      experienceYears === 0
        ? 'First year'
        : `${formatCount(experienceYears, 'year')} of experience`,
      !logoPhotoId && 'no logo',
    ),
  [ProfileStepId.TOWNS]: ({ townIds }) => formatTownSummary(townIds),
  [ProfileStepId.WORK]: (profile) =>
    joinDetails(formatFee(profile), formatCount(countOpenings(profile), 'opening')),
  [ProfileStepId.SPECIALTIES]: ({ specialties, portfolio, publicRating }) =>
    joinDetails(
      formatLength(specialties, 'specialty', 'specialties'),
      formatLength(portfolio, 'photo'),
      publicRating && `${formatRating(publicRating.average)} rating`,
    ),
  [ProfileStepId.INSURANCE]: (profile) =>
    joinDetails(
      profile.insurance && summarizeInsurance(profile),
      formatLength(profile.references, 'reference'),
    ),
};

function describeProgress(step, { profile, refusedItems, draftByKey }) {
  const refusedItem = refusedItems.find((item) => item.variables.stepId === step.id);
  if (refusedItem) {
    return { state: StepState.REFUSED, summary: `Not saved. ${refusedItem.error.reason}` };
  }
  const missingFields = step.fields.filter((field) => profile.missingFields.includes(field));
  if (missingFields.length > 0) {
    const labels = new Set(missingFields.map((field) => REQUIRED_FIELD_LABELS[field]));
    return { state: StepState.INCOMPLETE, summary: `Add your ${formatList([...labels])}` };
  }
  if (draftByKey[buildStepDraftKey(step.id)]) {
    return { state: StepState.UNSAVED, summary: 'You have unsaved changes' };
  }
  if (step.id === ProfileStepId.INSURANCE && profile.insurance && hasExpired(profile.insurance)) {
    const summary = `Your certificate expired ${formatDate(profile.insurance.expiresOn)}`;
    return { state: StepState.EXPIRED, summary };
  }
  const summary = SUMMARIZER_BY_STEP_ID[step.id](profile);
  return summary
    ? { state: StepState.COMPLETE, summary }
    : { state: StepState.EMPTY, summary: step.outline };
}

/** Returns PROFILE_STEPS, each with its `state` and a one-line `summary`. */
export const listStepProgress = (sources) =>
  PROFILE_STEPS.map((step) => ({ ...step, ...describeProgress(step, sources) }));

/** The first step that prevents a submission, if any. */
export const findBlockingStep = (steps) =>
  steps.find(({ state }) => state === StepState.REFUSED || state === StepState.INCOMPLETE);

export const needsAttention = ({ state }) =>
  state !== StepState.COMPLETE && state !== StepState.EMPTY;
