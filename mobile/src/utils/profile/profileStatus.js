import { RouteName } from '../../constants/routeNames';
import { ProfileBannerState } from '../../generated/api-enums';
import { findBlockingStep, StepState } from './stepProgress';

const BANNER_BY_STATE = {
  [ProfileBannerState.DRAFT]: {
    icon: 'create',
    title: 'Draft',
    message: 'Owners can’t see you yet. Finish the first three steps, then submit.',
  },
  [ProfileBannerState.PENDING]: {
    tone: 'warning',
    icon: 'time',
    title: 'In review',
    message:
      'A person on our team is checking your profile, and we’ll notify you. You can keep editing.',
  },
  [ProfileBannerState.APPROVED]: {
    tone: 'brand',
    icon: 'checkmark-circle',
    title: 'Approved and live',
    message: 'Owners can find you, and you can pitch your leads.',
  },
  [ProfileBannerState.CHANGES_IN_REVIEW]: {
    tone: 'warning',
    icon: 'time',
    title: 'Changes in review',
    message:
      'You’re still live. Owners see your approved text and photos until our team checks the changes.',
  },
  [ProfileBannerState.CHANGES_REJECTED]: {
    tone: 'danger',
    icon: 'alert-circle',
    title: 'Changes not approved',
    message: 'Your approved profile is still live. Edit a step below to send it back to our team.',
  },
  [ProfileBannerState.REJECTED]: {
    tone: 'danger',
    icon: 'alert-circle',
    title: 'Not approved yet',
    message: 'Make the changes below, then submit again.',
  },
  [ProfileBannerState.SUSPENDED]: {
    tone: 'danger',
    icon: 'ban',
    title: 'Suspended',
    message:
      'Owners can’t find you, and you can’t pitch. Contact us if you think this is a mistake.',
  },
};

const READY_BANNER = {
  tone: 'brand',
  icon: 'create',
  title: 'Draft, ready to submit',
  message: 'Owners will see you once you submit and our team approves your profile.',
};

const QUEUED_BANNER = {
  tone: 'warning',
  icon: 'cloud-upload',
  title: 'Waiting to send',
  message: 'Your profile is saved on this device. It goes to our team when you’re back online.',
};

const BLOCKED_BANNER = {
  tone: 'danger',
  icon: 'alert-circle',
  title: 'Not submitted yet',
  message: 'Fix the step marked below, and we’ll send your profile to our team.',
};

/** Returns props for Notice. */
export function describeProfileStatus(profile, steps) {
  const { bannerState, rejectReason, canSubmit, isSubmissionQueued } = profile;
  const isBlocked = findBlockingStep(steps) !== undefined;
  if (isSubmissionQueued) {
    return isBlocked ? BLOCKED_BANNER : QUEUED_BANNER;
  }
  if (canSubmit && !isBlocked && bannerState === ProfileBannerState.DRAFT) {
    return READY_BANNER;
  }
  const banner = BANNER_BY_STATE[bannerState];
  return rejectReason
    ? { ...banner, message: `Our team wrote: “${rejectReason}”\n\n${banner.message}` }
    : banner;
}

export const buildStepRoute = (stepId) => [RouteName.PROFILE_BUILDER, { stepId }];

export const getStepAction = ({ id, name, state }) => ({
  label: `${state === StepState.REFUSED ? 'Fix' : 'Continue with'} ${name.toLowerCase()}`,
  route: buildStepRoute(id),
});

/** Returns `{ label, route }`, where `route` holds the arguments of `navigate`. */
export function getMainAction(profile, steps) {
  const blockingStep = findBlockingStep(steps);
  if (blockingStep) {
    return getStepAction(blockingStep);
  }
  if (profile.bannerState === ProfileBannerState.SUSPENDED) {
    return { label: 'Get help', route: [RouteName.HELP] };
  }
  if (profile.bannerState === ProfileBannerState.APPROVED) {
    return { label: 'View public profile', route: [RouteName.COHOST, { cohostId: profile.id }] };
  }
  const label = profile.canSubmit ? 'Preview and submit' : 'Preview profile';
  return { label, route: [RouteName.PROFILE_PREVIEW] };
}
