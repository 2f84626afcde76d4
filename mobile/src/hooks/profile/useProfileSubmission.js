import { useMutation } from '@tanstack/react-query';
import { discardItems } from '../../services/profileQueue';
import { showErrorToast, showWriteToast } from '../../services/toasts';
import { isProfileSubmissionItem } from '../../utils/profile/queuedProfile';
import { useOutbox, useQueuedWrite } from '../useOutbox';

/** A mutation that submits the profile for review, replacing an earlier refused submission. */
export function useProfileSubmission() {
  const outbox = useOutbox();
  const submitWrite = useQueuedWrite('submitProfile');
  return useMutation({
    mutationFn: async () => {
      await discardItems(outbox, outbox.items.filter(isProfileSubmissionItem));
      return submitWrite({});
    },
    onSuccess: (outcome) => showWriteToast(outcome, 'Submitted. We’ll let you know.'),
    onError: showErrorToast,
  });
}
