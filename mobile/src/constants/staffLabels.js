import {
  DecisionAction,
  DecisionSubjectType,
  MessageKind,
  ModeratedProfileField,
  ProfileStatus,
  Role,
} from '../generated/api-enums';

/** Each value is a path segment under `/staff`, and a key of QueueCountsDto. */
export const QueueName = {
  PROFILES: 'profiles',
  CLAIMS: 'claims',
  REVIEWS: 'reviews',
  REPORTS: 'reports',
};

export const QUEUE_LABELS = {
  [QueueName.PROFILES]: 'Profiles',
  [QueueName.CLAIMS]: 'Claims',
  [QueueName.REVIEWS]: 'Reviews',
  [QueueName.REPORTS]: 'Reports',
};

export const PROFILE_FIELD_LABELS = {
  [ModeratedProfileField.BUSINESS_NAME]: 'Business name',
  [ModeratedProfileField.ABOUT]: 'About',
  [ModeratedProfileField.LOGO]: 'Logo',
  [ModeratedProfileField.SPECIALTIES]: 'Specialties',
  [ModeratedProfileField.PORTFOLIO]: 'Portfolio',
  [ModeratedProfileField.REFERENCES]: 'References',
};

/** Props for Badge. */
export const PROFILE_STATUS_BADGES = {
  [ProfileStatus.APPROVED]: { label: 'Live', tone: 'brand' },
  [ProfileStatus.PENDING]: { label: 'Waiting', tone: 'warning' },
  [ProfileStatus.SUSPENDED]: { label: 'Suspended', tone: 'danger' },
  [ProfileStatus.REJECTED]: { label: 'Rejected' },
  [ProfileStatus.DRAFT]: { label: 'Draft' },
};

export const DECISION_SUBJECT_LABELS = {
  [DecisionSubjectType.PROFILE]: 'Profile',
  [DecisionSubjectType.CLAIM]: 'Claim',
  [DecisionSubjectType.REVIEW]: 'Review',
  [DecisionSubjectType.REPORT]: 'Report',
};

/** Props for Badge. Approvals and rejections have no entry: their label names the subject. */
export const DECISION_ACTION_BADGES = {
  [DecisionAction.INSURANCE_VERIFIED]: { label: 'Insurance verified', tone: 'brand' },
  [DecisionAction.INSURANCE_UNVERIFIED]: { label: 'Insurance unverified' },
  [DecisionAction.RATINGS_VERIFIED]: { label: 'Ratings checked', tone: 'brand' },
  [DecisionAction.RATINGS_UNVERIFIED]: { label: 'Ratings unchecked' },
  [DecisionAction.SUSPENDED]: { label: 'Suspended', tone: 'danger' },
  [DecisionAction.REINSTATED]: { label: 'Reinstated', tone: 'brand' },
  [DecisionAction.REMOVED]: { label: 'Review removed', tone: 'danger' },
  [DecisionAction.SEARCH_PAUSED]: { label: 'Search paused', tone: 'warning' },
  [DecisionAction.WARNED]: { label: 'Warned', tone: 'warning' },
  [DecisionAction.PROPERTY_EDITED]: { label: 'Property edited', tone: 'warning' },
  [DecisionAction.PROPERTY_DELETED]: { label: 'Property deleted', tone: 'danger' },
};

export const SENDER_ROLE_LABELS = { [Role.OWNER]: 'Owner', [Role.COHOST]: 'Co-host' };

/** A typed message has no entry. */
export const MESSAGE_KIND_LABELS = {
  [MessageKind.PITCH]: 'Pitch',
  [MessageKind.QUOTE_REQUEST]: 'Quote request',
};
