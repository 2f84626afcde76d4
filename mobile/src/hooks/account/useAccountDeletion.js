import { deleteAccount } from '../../services/session';
import { showSuccessToast } from '../../services/toasts';
import { requestConfirmation } from '../../stores/dialogStore';
import { useOnlineMutation } from '../useOnlineMutation';

export function useAccountDeletion() {
  const { mutate, isPending } = useOnlineMutation(async () => {
    await deleteAccount();
    showSuccessToast('Your account has been deleted.');
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account for good?',
      message: 'This happens right away and can’t be undone.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return { confirmDeletion, isPending };
}
