import { RouteName } from '../../constants/routeNames';
import { PropertyStatus } from '../../generated/api-enums';

const WORDING_BY_STATUS = {
  [PropertyStatus.DRAFT]: { title: 'Not published yet', fixLabel: 'Preview and publish' },
  [PropertyStatus.PAUSED]: { title: 'Search paused', fixLabel: 'Resume search' },
  [PropertyStatus.MATCHED]: { title: 'Already matched', fixLabel: 'Reopen search' },
  [PropertyStatus.CLOSED]: { title: 'Search closed', fixLabel: 'Reopen search' },
};

/**
 * Why the owner cannot contact `cohost` about `property`, or null. Only the server can tell
 * whether a block or "Hide from co-hosts who join later" applies, and it refuses those on sending.
 *
 * @returns {{ title: string, message: string, fixLabel: string, fixRouteName: string } | null}
 */
export function findInquiryRestriction(property, cohost, { requiresSeeking }) {
  if (property.hiddenCohosts.some(({ id }) => id === cohost.id)) {
    return {
      title: 'Hidden from this co-host',
      message: `You hid this property from ${cohost.businessName}, so you can’t contact them about it.`,
      fixLabel: 'Review privacy',
      fixRouteName: RouteName.PROPERTY_PRIVACY,
    };
  }
  const status = property.queuedStatus ?? property.status;
  if (requiresSeeking && status !== PropertyStatus.SEEKING) {
    return {
      ...WORDING_BY_STATUS[status],
      message: 'Co-hosts can quote only while your search is live. We’ll keep your note.',
      fixRouteName: RouteName.PUBLISH_PROPERTY,
    };
  }
  return null;
}

/** Notice props that say what an inquiry about `property` shows to `cohost`. */
export function describeInquiryDisclosure(property, cohost, { mayHaveConversation }) {
  if (property.revealedToCohostId === cohost.id) {
    return {
      icon: 'eye',
      title: 'They know it’s you',
      message: `You revealed this property to ${cohost.businessName}, so they see your name and its details.`,
    };
  }
  // The server keeps no record of an ended reveal or of contact sharing that was turned off.
  if (property.isPrivate && mayHaveConversation) {
    return {
      tone: 'warning',
      icon: 'eye',
      title: 'They may know it’s you',
      message:
        'They’ll see “Private owner”. If you ever revealed this property or shared your contact with them, they already know who you are.',
    };
  }
  return property.isPrivate
    ? {
        tone: 'private',
        icon: 'lock-closed',
        title: 'You stay anonymous',
        message:
          'They’ll see “Private owner” and your anonymous card. We send your words as typed, so leave out your name and address.',
      }
    : {
        icon: 'eye',
        title: 'What they’ll see',
        message:
          'Your first name and this property’s card, with its title, photos and link. Not the address.',
      };
}
