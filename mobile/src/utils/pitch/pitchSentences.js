// Drafts a pitch. Each sentence states only what the profile, the card or the terms say.
import dayjs from 'dayjs';
import { FeeModel, InsuranceStatus } from '../../generated/api-enums';
import {
  countOpenings,
  formatFeeAmount,
  formatServices,
  formatTownSummary,
} from '../cohost/formatCohost';
import { capitalizeText, formatCount, formatList, formatMoney } from '../formatText';
import { formatHomeSize } from '../property/formatProperty';
import { getTown } from '../region/regionData';

const MAX_SPECIALTY_COUNT = 3;

const SENTENCE_NAMES_BY_PARAGRAPH = [
  ['greeting'],
  ['thanks', 'introduction', 'serviceArea', 'credentials'],
  ['services', 'specialties', 'startDate'],
  ['fee', 'setupFee', 'cleaning', 'notice'],
  ['closing'],
];

const INSURANCE_CLAUSES = {
  [InsuranceStatus.VERIFIED]: 'our insurance is verified',
  [InsuranceStatus.REPORTED]: 'we carry insurance',
};

// The profile gives the years of experience, but not where they were spent.
function writeIntroduction({ businessName, experienceYears }) {
  if (experienceYears === 0) {
    return `We’re ${businessName}, a new co-hosting business.`;
  }
  const duration = experienceYears === 1 ? 'a year' : `${experienceYears} years`;
  return `We’re ${businessName}, and we’ve looked after rental homes for ${duration}.`;
}

function writeServiceArea({ townIds }, card) {
  if (card.townId) {
    return townIds.includes(card.townId) ? `${card.townOrCounty} is in our service area.` : '';
  }
  const countyTownIds = townIds.filter((townId) => getTown(townId).county === card.county);
  return countyTownIds.length > 0
    ? `In ${card.townOrCounty} we cover ${formatTownSummary(countyTownIds)}.`
    : '';
}

function writeCredentials(profile) {
  const openingCount = countOpenings(profile);
  const noun = profile.capacityCurrent > 0 ? 'more home' : 'home';
  const openings = openingCount === 1 ? `one ${noun}` : formatCount(openingCount, noun);
  const clauses = [
    INSURANCE_CLAUSES[profile.insuranceStatus],
    openingCount > 0 && `we have room for ${openings}`,
  ].filter(Boolean);
  return clauses.length > 0 ? `${capitalizeText(clauses.join(', and '))}.` : '';
}

const listSingularWords = (text) =>
  (text.toLowerCase().match(/[a-z]{3,}/g) ?? []).map((word) => word.replace(/s$/, ''));

/** Names the specialties whose first word is in the brief. */
function writeSpecialties({ specialties }, { brief }) {
  const briefWords = listSingularWords(brief);
  // A word that the brief capitalizes inside a sentence is a name, such as Airbnb.
  const lowerUnlessName = (word) =>
    new RegExp(`[a-z,] ${word}\\b`).test(brief) ? word : word.toLowerCase();
  const phrases = specialties
    .filter((specialty) => briefWords.includes(listSingularWords(specialty)[0]))
    .slice(0, MAX_SPECIALTY_COUNT)
    .map((specialty) => specialty.replace(/\b[A-Z][a-z]+\b/g, lowerUnlessName));
  return phrases.length > 0 ? `Our specialties include ${formatList(phrases)}.` : '';
}

function writeStartDate({ availableFrom }, today) {
  const startDate = dayjs(availableFrom);
  if (!startDate.isAfter(today, 'day')) {
    return 'We can start right away.';
  }
  const dateFormat = startDate.isSame(today, 'year') ? 'MMMM D' : 'MMMM D, YYYY';
  return `We can start on ${startDate.format(dateFormat)}.`;
}

function writeFee(terms) {
  const amount = formatFeeAmount(terms);
  const estimate = terms.estimatedMonthlyHours
    ? ` and expect about ${formatCount(terms.estimatedMonthlyHours, 'hour')} a month`
    : '';
  return {
    [FeeModel.PERCENT]: `Our fee is ${amount} of booking revenue.`,
    [FeeModel.FLAT]: `Our fee is a flat ${amount} a month.`,
    [FeeModel.HOURLY]: `We charge ${amount} an hour${estimate}.`,
  }[terms.feeModel];
}

const writeSetupFee = (setupFee) =>
  setupFee === 0
    ? 'There’s no setup fee.'
    : `There’s a one-time setup fee of ${formatMoney(setupFee)}.`;

const writeCleaning = (isBilledSeparately) =>
  isBilledSeparately ? 'Cleaning is billed separately.' : 'Cleaning is included.';

function writeNotice(noticeDays) {
  const period = noticeDays === 1 ? 'a day’s' : `${noticeDays} days’`;
  return `You can cancel ${noticeDays === 0 ? 'at any time' : `with ${period} notice`}.`;
}

const writeOptionalTerm = (value, writeSentence) => (value === null ? '' : writeSentence(value));

function writeClosing({ card, isQuoteRequested }) {
  if (isQuoteRequested) {
    return 'Is there anything you’d like us to adjust?';
  }
  return card.isPrivate
    ? 'What matters most to you in a co-host?'
    : 'Would you like to talk it through?';
}

/**
 * Returns the draft's sentences by name. One that does not apply is an empty string.
 *
 * @param {object} input
 * @param {import('../../generated/api-types').CohostSummaryDto} input.profile
 * @param {import('../../generated/api-types').LeadDto} input.lead
 * @param {object} input.terms The result of getPitchTerms.
 * @param {Date} input.today
 */
export function writePitchSentences({ profile, lead, terms, today }) {
  const { card } = lead;
  const serviceArea = writeServiceArea(profile, card);
  const location = serviceArea ? '' : ` in ${card.townOrCounty}`;
  const home = `your ${formatHomeSize(card.bedrooms)}${location}`;
  return {
    greeting: card.isPrivate ? 'Hello,' : `Hi ${card.ownerName},`,
    thanks: lead.isQuoteRequested ? 'Thanks for asking us for a quote.' : '',
    introduction: writeIntroduction(profile),
    serviceArea,
    credentials: writeCredentials(profile),
    services: `We’d be glad to take on ${formatServices(terms.services)} for ${home}.`,
    specialties: writeSpecialties(profile, card),
    startDate: writeStartDate(terms, today),
    fee: writeFee(terms),
    setupFee: writeOptionalTerm(terms.setupFee, writeSetupFee),
    cleaning: writeOptionalTerm(terms.isCleaningBilledSeparately, writeCleaning),
    notice: writeOptionalTerm(terms.noticeDays, writeNotice),
    closing: writeClosing(lead),
  };
}

/** The names of the sentences in the same paragraph as `name`, in order. */
export const listParagraphSentenceNames = (name) =>
  SENTENCE_NAMES_BY_PARAGRAPH.find((names) => names.includes(name));

export const joinPitchSentences = (sentences) =>
  SENTENCE_NAMES_BY_PARAGRAPH.map((names) =>
    names
      .map((name) => sentences[name])
      .filter(Boolean)
      .join(' '),
  ).join('\n\n');
