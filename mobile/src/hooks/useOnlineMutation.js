import { useMutation } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import { refreshQueries } from '../services/queryClient';
import { showErrorToast } from '../services/toasts';
import { useConnectionStore } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';

async function sendImmediately(sendRequest) {
  if (!useConnectionStore.getState().isDeviceOnline) {
    throw new ApiError({
      message: 'The device is offline',
      reason: 'This needs a connection. Nothing has changed yet.',
    });
  }
  try {
    return await sendRequest();
  } catch (error) {
    // The request may have arrived even though its answer did not.
    const reason =
      'This needs a connection, and we couldn’t confirm it went through. Please try again.';
    throw error.isConnectionError ? new ApiError({ message: error.message, reason }) : error;
  }
}

/**
 * A TanStack mutation for a write that is never queued, because the user must not believe that
 * it has taken effect: publishing, privacy, reveals, contact sharing, accepting a pitch, deletions
 * and staff decisions. It shows a failure as a toast and refetches what is on screen.
 */
export function useOnlineMutation(sendRequest, { onSuccess, ...options } = {}) {
  const token = useSessionStore((state) => state.token);
  return useMutation({
    mutationFn: (variables) => sendImmediately(() => sendRequest(variables)),
    onSuccess: (result, variables) => {
      // After a sign-out, the cache belongs to a visitor or to another account.
      if (token === useSessionStore.getState().token) {
        onSuccess?.(result, variables);
      }
    },
    onError: showErrorToast,
    onSettled: (result, error) => (error?.isConnectionError ? undefined : refreshQueries()),
    ...options,
  });
}
