// The owner's words for a property's statuses and actions.
import { PropertyAction, PropertyStatus } from '../generated/api-enums';

/** Props for Badge. */
export const PROPERTY_STATUS_BADGES = {
  [PropertyStatus.DRAFT]: { label: 'Draft' },
  [PropertyStatus.SEEKING]: { label: 'Seeking', tone: 'brand' },
  [PropertyStatus.PAUSED]: { label: 'Paused', tone: 'warning' },
  [PropertyStatus.MATCHED]: { label: 'Matched', tone: 'brand', icon: 'checkmark-circle' },
  [PropertyStatus.CLOSED]: { label: 'Closed' },
};

export const PROPERTY_STATUS_DESCRIPTIONS = {
  [PropertyStatus.DRAFT]: 'Co-hosts can’t find this until you publish it.',
  [PropertyStatus.SEEKING]: 'Approved co-hosts can find this search and pitch you.',
  [PropertyStatus.PAUSED]: 'No new pitches arrive until you resume.',
  [PropertyStatus.MATCHED]: 'You accepted a pitch, so this search is over.',
  [PropertyStatus.CLOSED]: 'This search has ended. You can reopen it at any time.',
};

export const PROPERTY_ACTION_LABELS = {
  [PropertyAction.PUBLISH]: 'Publish',
  [PropertyAction.PAUSE]: 'Pause search',
  [PropertyAction.RESUME]: 'Resume search',
  [PropertyAction.CLOSE]: 'Close search',
  [PropertyAction.REOPEN]: 'Reopen search',
};

/** The actions that take a search out of view, which need no card preview. */
export const STOP_ACTIONS = {
  [PropertyAction.PAUSE]: {
    icon: 'pause-circle-outline',
    successText: 'Search paused',
    confirmation: {
      title: 'Pause this search?',
      bulletPoints: [
        'Co-hosts can no longer find it or send new pitches.',
        'The pitches and conversations you have stay open.',
        'You can resume at any time.',
      ],
    },
  },
  [PropertyAction.CLOSE]: {
    icon: 'close-circle-outline',
    successText: 'Search closed',
    confirmation: {
      title: 'Close this search?',
      bulletPoints: [
        'Co-hosts can no longer find it, and every open pitch closes.',
        'You keep the property and your conversations.',
        'You can reopen it later, but closed pitches don’t come back.',
      ],
      isDestructive: true,
    },
  },
};
