import { useMutation } from '@tanstack/react-query';
import { requestSignInCode, signInWithPlatform, verifySignInCode } from '../../api/auth';
import { startSession } from '../../services/session';
import { showErrorToast } from '../../services/toasts';

export const useCodeRequest = () => useMutation({ mutationFn: requestSignInCode });

export const useCodeSignIn = () =>
  useMutation({ mutationFn: async (entry) => startSession(await verifySignInCode(entry)) });

export const usePlatformSignIn = () =>
  useMutation({
    mutationFn: async (requestCredential) => {
      const credential = await requestCredential();
      if (credential) {
        await startSession(await signInWithPlatform(credential));
      }
    },
    onError: showErrorToast,
  });
