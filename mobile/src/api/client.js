import axios from 'axios';
import { ErrorCode } from '../generated/api-enums';
import { setIsServerReachable } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';
import { ApiError, createConnectionError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;
// A photo on one bar of signal needs longer than any other call.
const UPLOAD_TIMEOUT_MS = 120_000;

/** Resolves with the response body, and rejects with an ApiError. */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

let handleRejectedToken;

export function configureApiClient({ apiUrl, onRejectedToken }) {
  apiClient.defaults.baseURL = apiUrl;
  handleRejectedToken = onRejectedToken;
}

/** Posts `filePart`, from platform/uploadFiles.js, as the multipart part `file`. */
export function uploadFile(path, filePart, requestConfig = {}) {
  const formData = new FormData();
  formData.append('file', filePart);
  return apiClient.post(path, formData, {
    ...requestConfig,
    headers: { ...requestConfig.headers, 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

function addBearerToken(requestConfig) {
  const { token } = useSessionStore.getState();
  if (token) {
    requestConfig.headers.Authorization = `Bearer ${token}`;
  }
  return requestConfig;
}

function readResponseBody(response) {
  // A Wi-Fi sign-in page answers 200 with HTML, which must not count as a delivered write.
  if (response.headers['content-type']?.startsWith('text/html')) {
    return rejectAsUnreachable('The response is HTML, not JSON');
  }
  setIsServerReachable(true);
  return response.data;
}

function rejectAsUnreachable(message) {
  setIsServerReachable(false);
  return Promise.reject(createConnectionError(message));
}

function rejectWithApiError({ message, response, config }) {
  // An answer without the error shape comes from a proxy, not from the server.
  if (!response?.data?.reason) {
    return rejectAsUnreachable(message);
  }
  setIsServerReachable(true);
  if (response.data.code === ErrorCode.SESSION_REQUIRED) {
    handleRejectedToken(config.headers.Authorization?.replace('Bearer ', ''));
  }
  return Promise.reject(new ApiError(response.data));
}

// Synchronous, so a request carries the token of the account that made it.
apiClient.interceptors.request.use(addBearerToken, null, { synchronous: true });
apiClient.interceptors.response.use(readResponseBody, rejectWithApiError);
