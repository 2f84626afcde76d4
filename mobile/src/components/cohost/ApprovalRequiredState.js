import { RouteName } from '../../constants/routeNames';
import { ProfileStatus } from '../../generated/api-enums';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from '../layout';

const NO_PROFILE_CONTENT = {
  subject: 'cabin',
  title: 'For approved co-hosts',
  message:
    'Owners share their searches only with co-hosts our team has checked. A profile takes about five minutes.',
  actionLabel: 'Create a co-host profile',
};

const CONTENT_BY_STATUS = {
  [ProfileStatus.DRAFT]: {
    subject: 'signpost',
    title: 'Finish your profile to see owners',
    message: 'Your progress is saved. Submit your profile and a person on our team will review it.',
    actionLabel: 'Finish my profile',
  },
  [ProfileStatus.PENDING]: {
    subject: 'mailbox',
    title: 'Your profile is in review',
    message: 'You can see owners and send pitches once our team approves it. We’ll notify you.',
    actionLabel: 'View my profile',
  },
  [ProfileStatus.REJECTED]: {
    subject: 'signpost',
    title: 'Your profile needs changes',
    message: 'Our team left you a note. Make the changes and submit again to see owners.',
    actionLabel: 'See what to change',
  },
  [ProfileStatus.SUSPENDED]: {
    subject: 'lantern',
    title: 'Your profile is suspended',
    message: 'You can’t see owners or send pitches while it’s suspended.',
    actionLabel: 'See why',
  },
};

/** Tells anyone but an approved co-host why owners' cards are unavailable, and what to do next. */
export function ApprovalRequiredState({ isCompact }) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { actionLabel, ...content } = CONTENT_BY_STATUS[user?.cohostStatus] ?? NO_PROFILE_CONTENT;
  return (
    <EmptyState
      {...content}
      action={{ label: actionLabel, onPress: () => navigation.navigate(RouteName.OWN_PROFILE) }}
      isCompact={isCompact}
    />
  );
}
