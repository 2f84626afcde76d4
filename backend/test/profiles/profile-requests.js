import { createJpegBuffer } from '../factories';
import { createApiClient } from '../support/api-client';

const PROFILE_PATH = '/me/cohost-profile';

export const getProfile = (account) => createApiClient(account).get(PROFILE_PATH);

export const updateProfile = (account, changes) =>
  createApiClient(account).patch(PROFILE_PATH).send(changes);

export const submitProfile = (account) => createApiClient(account).post(`${PROFILE_PATH}/submit`);

export async function uploadPhoto(account, id) {
  const buffer = await createJpegBuffer();
  return createApiClient(account)
    .post(`${PROFILE_PATH}/photos`)
    .query({ id })
    .attach('file', buffer, 'photo.jpg');
}
