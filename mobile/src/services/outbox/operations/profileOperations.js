import { submitOwnProfile, updateOwnProfile, uploadProfilePhoto } from '../../../api/ownProfile';
import { findProfileStep, PROFILE_STEPS } from '../../../constants/profileSteps';
import { queryKeys } from '../../../constants/queryKeys';
import { RouteName } from '../../../constants/routeNames';
import { createQueuedFilePart } from '../../../platform/uploadFiles';
import { buildStepRoute } from '../../../utils/profile/profileStatus';
import { toCachedProfile } from '../../../utils/profile/queuedProfile';
import { queryClient, refreshQueries } from '../../queryClient';

export const buildPhotoQueryKey = (photoId) => [...queryKeys.ownProfile, 'photo', photoId];

const getStepKey = (stepId) => `profile-step:${stepId}`;
const getStepRoute = ({ stepId }) => buildStepRoute(stepId);

function cacheProfile(profile) {
  queryClient.setQueryData(queryKeys.ownProfile, toCachedProfile(profile));
  // The user's `cohostStatus` and the leads follow from the profile.
  refreshQueries();
}

const listTypedTexts = ({
  businessName,
  about,
  specialties = [],
  portfolio = [],
  references = [],
}) =>
  [
    businessName,
    about,
    ...specialties,
    ...portfolio.flatMap(({ title, note }) => [title, note]),
    ...references.flatMap(Object.values),
  ].filter(Boolean);

export const PROFILE_OPERATIONS = {
  updateProfile: {
    send: ({ changes }, requestConfig) => updateOwnProfile(changes, requestConfig),
    getLabel: ({ stepId }) => `Your profile: ${findProfileStep(stepId).name}`,
    getText: ({ changes }) => listTypedTexts(changes).join('\n'),
    getResourceKey: ({ stepId }) => getStepKey(stepId),
    getEditRoute: getStepRoute,
    onSent: cacheProfile,
  },
  uploadProfilePhoto: {
    send: async ({ photoId, fileName }, requestConfig) =>
      uploadProfilePhoto(
        { photoId, filePart: await createQueuedFilePart(fileName) },
        requestConfig,
      ),
    getLabel: () => 'Photo for your profile',
    getEditRoute: getStepRoute,
    // Unlike setQueryData, this never creates a query, which would be stored on the device.
    onSent: (photo) =>
      queryClient.setQueriesData({ queryKey: buildPhotoQueryKey(photo.id) }, photo),
  },
  submitProfile: {
    send: (variables, requestConfig) => submitOwnProfile(requestConfig),
    getLabel: () => 'Submit your profile for review',
    getDependencyKeys: () => PROFILE_STEPS.map((step) => getStepKey(step.id)),
    getEditRoute: () => [RouteName.OWN_PROFILE],
    onSent: cacheProfile,
  },
};
