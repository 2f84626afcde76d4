import { launchImageLibraryAsync } from 'expo-image-picker';
import { api, launchApp } from '../support/appHarness';
import { storedFileUris } from '../support/fileSystemMock';
import { buildCohostSummary, buildCohostUser, buildFixture } from '../support/fixtures';

export const GET_ROUTE = 'GET /me/cohost-profile';
export const UPDATE_ROUTE = 'PATCH /me/cohost-profile';
export const SUBMIT_ROUTE = 'POST /me/cohost-profile/submit';
export const UPLOAD_ROUTE = 'POST /me/cohost-profile/photos';
export const PHOTO_ROUTE = 'GET /me/cohost-profile/photos/{photoId}';
export const OVERVIEW_PATH = '/account/cohost-profile';
export const PREVIEW_PATH = `${OVERVIEW_PATH}/preview`;
export const CONTACT_REASON = 'Please leave out phone numbers.';

export const buildStepPath = (stepId) => `${OVERVIEW_PATH}/edit/${stepId}`;

/** A complete draft by default. */
export const buildProfile = ({ status = 'draft', ...overrides } = {}) =>
  buildFixture('OwnProfileDto', {
    ...buildCohostSummary(),
    status,
    bannerState: status,
    canSubmit: ['draft', 'rejected'].includes(status) && !overrides.missingFields,
    ...overrides,
  });

/** Makes the fake API keep a profile. A null `initialProfile` answers 404 until the first update. */
export function serveProfile(initialProfile) {
  let profile = initialProfile;
  function saveChanges(changes) {
    profile = { ...(profile ?? buildProfile()), ...changes };
    api.respond(GET_ROUTE, profile);
    return profile;
  }

  if (profile) {
    api.respond(GET_ROUTE, profile);
  } else {
    api.refuse(GET_ROUTE, { statusCode: 404, code: 'NOT_FOUND' });
  }
  api.respond(UPDATE_ROUTE, ({ body }) => saveChanges(body));
  api.respond(SUBMIT_ROUTE, () =>
    saveChanges({ status: 'pending', bannerState: 'pending', canSubmit: false }),
  );
  api.respond(UPLOAD_ROUTE, ({ params }) => buildFixture('PhotoDto', { id: params.id }));
}

export async function launchProfile(profile, { path = OVERVIEW_PATH, roles = ['cohost'] } = {}) {
  serveProfile(profile);
  const user = buildCohostUser({
    roles,
    cohostId: profile?.id ?? null,
    cohostStatus: profile?.status ?? null,
  });
  api.respond('PATCH /me', ({ body }) => ({ ...user, ...body }));
  await launchApp({ user, path });
}

export const launchStep = (stepId, profile = buildProfile()) =>
  launchProfile(profile, { path: buildStepPath(stepId) });

export const listUpdateBodies = () => api.listBodies(UPDATE_ROUTE);

export const refuseField = (field) =>
  api.refuse(UPDATE_ROUTE, { fieldErrors: [{ field, reason: CONTACT_REASON }] });

export function stubPickedPhoto() {
  const uri = 'file:///cache/photo.jpg';
  storedFileUris.add(uri);
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri, width: 800, height: 600 }] });
}
