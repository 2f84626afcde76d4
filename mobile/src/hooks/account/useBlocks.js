import { deleteBlock, listBlocks } from '../../api/blocks';
import { queryKeys } from '../../constants/queryKeys';
import { Role } from '../../generated/api-enums';
import { showSuccessToast } from '../../services/toasts';
import { requestConfirmation } from '../../stores/dialogStore';
import { useOnlineMutation } from '../useOnlineMutation';
import { usePagedQuery } from '../useScreenQuery';

const UNBLOCK_EFFECT_BY_ROLE = {
  [Role.OWNER]:
    'They’ll see your properties again, except any you hide from them, and your conversations reopen.',
  [Role.COHOST]: 'They can send you requests again, and your conversation reopens.',
};

export const useBlocks = () =>
  usePagedQuery({ queryKey: queryKeys.blocks, fetchPage: (cursor) => listBlocks({ cursor }) });

/** @param {import('../../generated/api-types').BlockDto} block */
export function useUnblock({ id, name, blockerRole }) {
  const { mutate, isPending } = useOnlineMutation(deleteBlock, {
    onSuccess: () => showSuccessToast(`Unblocked ${name}.`),
  });

  async function confirmUnblock() {
    const isConfirmed = await requestConfirmation({
      title: `Unblock ${name}?`,
      message: `${UNBLOCK_EFFECT_BY_ROLE[blockerRole]} Earlier pitches, reveals and contact sharing stay ended.`,
      confirmLabel: 'Unblock',
    });
    if (isConfirmed) {
      mutate(id);
    }
  }

  return { confirmUnblock, isPending };
}
