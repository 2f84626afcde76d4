import { LocationPrecision } from '../../generated/api-enums';
import { formatList } from '../formatText';

const HIDING_EFFECT = 'If you’ve been in touch, they see only “This search has ended”.';

function formatNamesMissingFrom(cohosts, otherCohosts) {
  const otherIds = otherCohosts.map((cohost) => cohost.id);
  const missingCohosts = cohosts.filter((cohost) => !otherIds.includes(cohost.id));
  return formatList(missingCohosts.map((cohost) => cohost.businessName));
}

/** The dialog for a change that discloses more or cannot be undone, or null for any other. */
export function buildPrivacyConfirmation({ savedSettings, settings, isFreshCopy }) {
  const addedNames = formatNamesMissingFrom(settings.hiddenCohosts, savedSettings.hiddenCohosts);
  const removedNames = formatNamesMissingFrom(savedSettings.hiddenCohosts, settings.hiddenCohosts);
  const isTurnedOff = (field) => savedSettings[field] && !settings[field];
  const isTownDisclosed =
    savedSettings.locationPrecision === LocationPrecision.COUNTY &&
    settings.locationPrecision === LocationPrecision.TOWN;

  const bulletPoints = [
    isFreshCopy && 'This search closes. Its open pitches, reveal and contact sharing end.',
    isFreshCopy && 'You get a private copy as a draft, to publish when you’re ready.',
    addedNames &&
      isFreshCopy &&
      `${addedNames} won’t see this search or the copy. ${HIDING_EFFECT}`,
    addedNames &&
      !isFreshCopy &&
      `Any pitch, reveal or contact sharing with ${addedNames} ends. ${HIDING_EFFECT}`,
    removedNames && `${removedNames} will be able to see this search.`,
    isTurnedOff('isHiddenFromNewCohosts') &&
      'Co-hosts who joined after you hid this search will be able to see it.',
    isTurnedOff('isPrivate') && 'Co-hosts will see your first name, title, photos and link.',
    isTownDisclosed && 'Co-hosts will see the town.',
  ].filter(Boolean);
  if (bulletPoints.length === 0) {
    return null;
  }
  return isFreshCopy
    ? { title: 'Start a fresh copy?', bulletPoints, confirmLabel: 'Close and copy' }
    : { title: 'Change who sees this?', bulletPoints, confirmLabel: 'Save changes' };
}
