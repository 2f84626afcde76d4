/** @import { PlatformSignInDto, SessionDto } from '../generated/api-types' */
import { apiClient } from './client';

export const requestSignInCode = (email) => apiClient.post('/auth/code', { email });

/** @returns {Promise<SessionDto>} */
export const verifySignInCode = ({ email, code }) =>
  apiClient.post('/auth/verify', { email, code });

/**
 * @param {PlatformSignInDto} credential
 * @returns {Promise<SessionDto>}
 */
export const signInWithPlatform = (credential) => apiClient.post('/auth/platform', credential);

export const deleteSession = () => apiClient.delete('/auth/session');
