import dayjs from 'dayjs';
import { REQUIRED_FIELD_LABELS } from '../../constants/profileSteps';
import { InsuranceStatus, ProfileBannerState, ProfileStatus } from '../../generated/api-enums';

/**
 * The co-host's profile with its queued changes applied.
 *
 * @typedef {import('../../generated/api-types').OwnProfileDto & { isSubmissionQueued?: boolean }}
 *   OwnProfile
 */

const SUBMITTABLE_STATUSES = [ProfileStatus.DRAFT, ProfileStatus.REJECTED];

/** What the server creates on the first write. */
export const EMPTY_PROFILE = {
  status: ProfileStatus.DRAFT,
  bannerState: ProfileBannerState.DRAFT,
  missingFields: Object.keys(REQUIRED_FIELD_LABELS),
  canSubmit: false,
  businessName: null,
  logoPhotoId: null,
  experienceYears: null,
  townIds: [],
  services: [],
  feeValue: null,
  capacityCurrent: null,
  capacityMax: null,
  specialties: [],
  portfolio: [],
  ratingCount: 0,
  medianReplyMinutes: null,
  insuranceStatus: InsuranceStatus.NONE,
  references: [],
};

export const isProfileUpdateItem = (item) => item.type === 'updateProfile';
export const isProfileUploadItem = (item) => item.type === 'uploadProfilePhoto';
export const isProfileSubmissionItem = (item) => item.type === 'submitProfile';

export const mergeQueuedChanges = (updateItems) =>
  Object.assign({}, ...updateItems.map((item) => item.variables.changes));

const needsSubmission = (profile) =>
  SUBMITTABLE_STATUSES.includes(profile.status) && !profile.isSubmissionQueued;

export const hasExpired = ({ expiresOn }) => dayjs().isAfter(expiresOn, 'day');

/** Drops the certificate's signed URL, because the cached profile is written to the device. */
export function toCachedProfile(profile) {
  if (!profile?.insurance) {
    return profile;
  }
  const { photoUrl, ...insurance } = profile.insurance;
  return { ...profile, insurance };
}

const getUnverifiedInsuranceStatus = (insurance) =>
  insurance && !hasExpired(insurance) ? InsuranceStatus.REPORTED : InsuranceStatus.NONE;

/**
 * Leaves out refused changes, which only their own step's form shows.
 *
 * @returns {OwnProfile | null | undefined} Null without a profile, and undefined until known.
 */
export function applyProfileItems(savedProfile, outboxItems) {
  if (savedProfile === undefined || outboxItems.length === 0) {
    return savedProfile;
  }
  const queuedItems = outboxItems.filter((item) => !item.error);
  const changes = mergeQueuedChanges(queuedItems.filter(isProfileUpdateItem));
  const profile = {
    ...(savedProfile ?? EMPTY_PROFILE),
    ...changes,
    isSubmissionQueued: queuedItems.some(isProfileSubmissionItem),
  };
  // A form queues a required field only with a value.
  const missingFields = profile.missingFields.filter((field) => !(field in changes));

  return {
    ...profile,
    missingFields,
    canSubmit: needsSubmission(profile) && missingFields.length === 0,
    verified: profile.verified && !('publicRating' in changes),
    insuranceStatus:
      'insurance' in changes
        ? getUnverifiedInsuranceStatus(changes.insurance)
        : profile.insuranceStatus,
  };
}
