import { setPitchStatus } from '../../api/pitches';
import { PitchAction } from '../../generated/api-enums';
import { showSuccessToast } from '../../services/toasts';
import { requestConfirmation } from '../../stores/dialogStore';
import { useOnlineMutation } from '../useOnlineMutation';
import { useOutbox, useOutboxItems } from '../useOutbox';

const buildConfirmations = (cohostName) => ({
  [PitchAction.ACCEPTED]: {
    title: `Choose ${cohostName}?`,
    bulletPoints: [
      'Your search ends, and any other open pitches close.',
      'Accepting doesn’t reveal your property or share your contact details.',
      'You settle the agreement together. Pinekey takes no commission.',
    ],
    confirmLabel: 'Accept pitch',
  },
  [PitchAction.DECLINED]: {
    title: 'Decline this pitch?',
    message: `We’ll tell ${cohostName}. They can pitch again only if you ask them for a quote or reopen your search.`,
    confirmLabel: 'Decline pitch',
    isDestructive: true,
  },
  [PitchAction.WITHDRAWN]: {
    title: 'Withdraw your pitch?',
    message: 'The owner won’t be able to accept it. Your conversation stays open.',
    confirmLabel: 'Withdraw pitch',
    isDestructive: true,
  },
});

export const isPitchStatusItem = (item) => item.type === 'setPitchStatus';

/** `runAction` confirms a PitchAction and sends it. `outboxItem` is its unsent write, if any. */
export function usePitchActions(pitchId, cohostName) {
  const outbox = useOutbox();
  const [outboxItem] = useOutboxItems(
    (item) => isPitchStatusItem(item) && item.variables.pitchId === pitchId,
  );
  const acceptance = useOnlineMutation(() => setPitchStatus(pitchId, PitchAction.ACCEPTED), {
    onSuccess: () => showSuccessToast(`You’re matched with ${cohostName}`),
  });

  async function runAction(status) {
    if (!(await requestConfirmation(buildConfirmations(cohostName)[status]))) {
      return;
    }
    if (status === PitchAction.ACCEPTED) {
      acceptance.mutate();
    } else {
      outbox.enqueue('setPitchStatus', { pitchId, status, cohostName });
    }
  }

  return {
    runAction,
    isAccepting: acceptance.isPending,
    outboxItem,
    discardOutboxItem: () => outbox.discard(outboxItem.id),
  };
}
