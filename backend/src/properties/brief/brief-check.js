import { assertNoContactDetails, findLinks } from '../../common/contact-details';
import { InvalidFieldException } from '../../common/errors/api-exceptions';
import { ErrorCode } from '../../common/errors/error-code';
import { LocationPrecision } from '../dto/property-enums';
import { findOwnerName, findStreetAddress, findTitle, findTownName } from './identifying-text';

const NAME_RULE = {
  label: 'your name',
  findTexts: ({ brief, ownerName }) => findOwnerName(brief, ownerName ?? ''),
};

const PRIVATE_BRIEF_RULES = [
  NAME_RULE,
  { label: 'the property’s title', findTexts: ({ brief, title }) => findTitle(brief, title) },
  {
    label: 'the street address',
    findTexts: ({ brief, addressLine }) => findStreetAddress(brief, addressLine),
  },
  {
    label: 'the town',
    findTexts: ({ brief, townName, locationPrecision }) =>
      locationPrecision === LocationPrecision.COUNTY ? findTownName(brief, townName) : [],
  },
  { label: 'links', findTexts: ({ brief }) => findLinks(brief) },
];

const listFormat = new Intl.ListFormat('en-US');

/** Drops a text that occurs only inside longer ones, such as "Dana" in "Dana Whitfield". */
function removeNestedTexts(brief, texts) {
  let unmarkedBrief = brief;
  return [...new Set(texts)]
    .sort((first, second) => second.length - first.length)
    .filter((text) => {
      const isUnmarked = unmarkedBrief.includes(text);
      unmarkedBrief = unmarkedBrief.replaceAll(text, ' ');
      return isUnmarked;
    });
}

function findViolation(property, rules) {
  const violations = (property.isPrivate ? rules : [])
    .map(({ label, findTexts }) => ({ label, texts: findTexts(property) }))
    .filter(({ texts }) => texts.length > 0);
  if (violations.length === 0) {
    return null;
  }
  const labels = listFormat.format(violations.map(({ label }) => label));
  const texts = violations.flatMap((violation) => violation.texts);
  return {
    field: 'brief',
    reason: `To keep this search private, take ${labels} out of the brief.`,
    markedTexts: removeNestedTexts(property.brief, texts),
  };
}

/** The owner's name is the only input of the check that can change outside a property write. */
export const findBriefWarning = (property) => findViolation(property, [NAME_RULE]);

export function assertValidBrief(property) {
  assertNoContactDetails({ brief: property.brief });
  const violation = findViolation(property, PRIVATE_BRIEF_RULES);
  if (violation) {
    throw new InvalidFieldException({
      code: ErrorCode.BRIEF_IDENTIFIES_OWNER,
      message: 'brief contains identifying text while isPrivate=true',
      ...violation,
    });
  }
}
