import { ReportAction } from '../generated/api-enums';

/**
 * The wording of a staff action that takes a reason.
 *
 * @typedef {object} ReasonPrompt
 * @property {string} buttonLabel
 * @property {string} title
 * @property {string} effect What confirming does, and who reads the reason.
 * @property {string} confirmLabel
 * @property {string} successText
 * @property {Record<string, string>} [presets] Text by label. Without them, a reason is optional.
 * @property {boolean} [isPresetRequired]
 * @property {boolean} [isDestructive]
 */

export const PROFILE_REJECTION_PROMPT = {
  buttonLabel: 'Reject',
  title: 'Reject this profile?',
  effect: 'The co-host gets your reason, and can correct the profile and send it again.',
  confirmLabel: 'Reject profile',
  successText: 'Profile rejected.',
  isDestructive: true,
  presets: {
    'Too little detail': 'Please tell owners more about your experience and how you work.',
    Photos: 'Please use your own logo, and photos of homes that you look after.',
    Certificate: 'We couldn’t confirm your insurance. Please add a clear, current certificate.',
    References: 'We couldn’t reach your references. Please check their contact details.',
    Rating: 'We couldn’t match your rating to the page that you linked.',
  },
};

export const CHANGES_REJECTION_PROMPT = {
  ...PROFILE_REJECTION_PROMPT,
  title: 'Reject these changes?',
  effect: 'The approved profile stays live, and the co-host gets your reason.',
  confirmLabel: 'Reject changes',
  successText: 'Changes rejected.',
};

export const CLAIM_REJECTION_PROMPT = {
  buttonLabel: 'Reject',
  title: 'Reject this claim?',
  effect: 'They get your reason, and can claim the property again.',
  confirmLabel: 'Reject claim',
  successText: 'Claim rejected.',
  isDestructive: true,
  presets: {
    'Not enough proof': 'We need more to go on, such as the name on the deed or a parcel number.',
    'Records differ': 'What you told us doesn’t match the county’s records for this address.',
    'Not the owner': 'Only the owner can claim a property, even if you manage it.',
  },
};

export const REVIEW_REJECTION_PROMPT = {
  buttonLabel: 'Reject',
  title: 'Reject this review?',
  effect: 'The author gets your reason, and can edit the review. A low rating is never a reason.',
  confirmLabel: 'Reject review',
  successText: 'Review rejected.',
  isDestructive: true,
  isPresetRequired: true,
  presets: {
    'Private details': 'Reviews can’t include addresses, contact details or other private details.',
    Abusive: 'Reviews can’t include insults, threats or discrimination.',
    'Not first-hand': 'Reviews must describe your own experience with this co-host.',
    'Conflict of interest': 'Reviews can’t come from family, staff or competitors, or be paid for.',
    Advertising: 'Reviews can’t promote another business.',
  },
};

export const REPORT_DISMISSAL_PROMPT = {
  buttonLabel: 'Dismiss',
  title: 'Dismiss this report?',
  effect: 'Nothing happens to the reported person. The reporter is told why.',
  confirmLabel: 'Dismiss report',
  successText: 'Report dismissed.',
  presets: {
    'No rule broken': 'We found nothing that breaks Pinekey’s rules.',
    'Not enough detail': 'We couldn’t confirm this. Please report it again with more detail.',
    'Already handled': 'We’ve already dealt with this. Thank you for telling us.',
  },
};

export const SUSPENSION_PROMPT = {
  buttonLabel: 'Suspend co-host',
  title: 'Suspend this co-host?',
  effect:
    'They leave search, their open pitches close and they lose every revealed property. They’re told why.',
  confirmLabel: 'Suspend',
  successText: 'Co-host suspended.',
  isDestructive: true,
  presets: {
    'False information': 'Your profile or pitches gave owners false information.',
    Harassment: 'Your messages broke Pinekey’s rules on harassment.',
    Privacy: 'You tried to identify or expose an owner who is searching privately.',
    'Spam or scam': 'Your messages broke Pinekey’s rules on spam and scams.',
  },
};

export const REINSTATEMENT_PROMPT = {
  buttonLabel: 'Reinstate co-host',
  title: 'Reinstate this co-host?',
  effect: 'They return to search. Closed pitches stay closed. Your words go to the log only.',
  confirmLabel: 'Reinstate',
  successText: 'Co-host reinstated.',
};

export const REPORT_ACTION_PROMPTS = {
  [ReportAction.WARN]: {
    buttonLabel: 'Send a warning',
    title: 'Send a warning?',
    effect: 'The reported person gets your words, or a standard warning. Don’t name the reporter.',
    confirmLabel: 'Send warning',
    successText: 'Warning sent.',
  },
  [ReportAction.REMOVE_REVIEW]: {
    ...REVIEW_REJECTION_PROMPT,
    buttonLabel: 'Remove review',
    title: 'Remove this review?',
    effect: 'It leaves the profile and the rating. The author gets your reason.',
    confirmLabel: 'Remove',
    successText: 'Review removed.',
  },
  [ReportAction.PAUSE_SEARCH]: {
    buttonLabel: 'Pause their search',
    title: 'Pause this search?',
    effect: 'Co-hosts stop seeing the card. The owner gets your words, or a standard notice.',
    confirmLabel: 'Pause search',
    successText: 'Search paused.',
    isDestructive: true,
  },
  [ReportAction.SUSPEND_COHOST]: SUSPENSION_PROMPT,
};
