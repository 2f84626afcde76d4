// The users' words for the enums that several features show.
import {
  FeeModel,
  PitchStatus,
  PropertyTier,
  ReviewRelationship,
  Service,
} from '../generated/api-enums';

/** Converts `{ value: label }` into the `options` of a chip group or segmented control. */
export const toOptions = (labelByValue, iconByValue = {}) =>
  Object.entries(labelByValue).map(([value, label]) => ({
    value,
    label,
    icon: iconByValue[value],
  }));

export const SERVICE_LABELS = {
  [Service.CLEANING]: 'Cleaning',
  [Service.GUEST_COMMS]: 'Guest messaging',
  [Service.PRICING]: 'Pricing',
  [Service.LISTING]: 'Listing setup',
  [Service.MAINTENANCE]: 'Maintenance',
  [Service.RESTOCK]: 'Restocking',
};

export const SERVICE_OPTIONS = toOptions(SERVICE_LABELS, {
  [Service.CLEANING]: 'sparkles-outline',
  [Service.GUEST_COMMS]: 'chatbubble-outline',
  [Service.PRICING]: 'pricetag-outline',
  [Service.LISTING]: 'images-outline',
  [Service.MAINTENANCE]: 'hammer-outline',
  [Service.RESTOCK]: 'cube-outline',
});

const FEE_MODEL_LABELS = {
  [FeeModel.PERCENT]: 'Percent',
  [FeeModel.FLAT]: 'Monthly',
  [FeeModel.HOURLY]: 'Hourly',
};

export const FEE_MODEL_OPTIONS = toOptions(FEE_MODEL_LABELS);

export const FEE_UNIT_LABELS = {
  [FeeModel.PERCENT]: 'of revenue',
  [FeeModel.FLAT]: 'a month',
  [FeeModel.HOURLY]: 'an hour',
};

export const TIER_LABELS = {
  [PropertyTier.STANDARD]: 'Standard',
  [PropertyTier.PREMIUM]: 'Premium',
  [PropertyTier.LUXURY]: 'Luxury',
};

export const RELATIONSHIP_LABELS = {
  [ReviewRelationship.SPOKE]: 'Spoke with',
  [ReviewRelationship.WORKED]: 'Worked with',
};

/** Props for Badge. An open pitch has no entry. */
export const PITCH_OUTCOME_BADGES = {
  [PitchStatus.ACCEPTED]: { label: 'Accepted', tone: 'brand', icon: 'checkmark-circle' },
  [PitchStatus.DECLINED]: { label: 'Declined' },
  [PitchStatus.WITHDRAWN]: { label: 'Withdrawn' },
  [PitchStatus.CLOSED]: { label: 'Closed' },
};

/** Props for Badge, on anything that is still in the outbox. */
export const QUEUED_BADGE = { label: 'Waiting to send', icon: 'time', tone: 'warning' };
export const REFUSED_BADGE = { label: 'Not sent', icon: 'alert-circle', tone: 'danger' };
