import { endReveal, revealProperty } from '../../api/conversations';
import { cacheConversation } from '../../services/conversationCache';
import { showSuccessToast } from '../../services/toasts';
import { requestConfirmation } from '../../stores/dialogStore';
import { useOnlineMutation } from '../useOnlineMutation';

const REVEALED_DETAILS = [
  'Your full name',
  'The title, photos and listing link',
  'The street address and map point',
  'Exact revenue and occupancy',
];

export function useRevealEnding({ revealedCohost, revealConversationId }) {
  const mutation = useOnlineMutation(endReveal, {
    onSuccess: () => showSuccessToast('Reveal ended'),
  });

  async function confirmRevealEnd() {
    const isConfirmed = await requestConfirmation({
      title: 'End the reveal?',
      message: `${revealedCohost.businessName} loses access to the full property at once, but may remember what they saw. Your conversation stays open.`,
      confirmLabel: 'End reveal',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate(revealConversationId);
    }
  }

  return { confirmRevealEnd, isEnding: mutation.isPending };
}

/** The owner's reveal in one conversation. `toggleReveal` asks for confirmation first. */
export function useReveal({ id, isRevealed, otherParty: { name }, otherRevealedCohostName }) {
  const mutation = useOnlineMutation(revealProperty, { onSuccess: cacheConversation });
  const { confirmRevealEnd, isEnding } = useRevealEnding({
    revealedCohost: { businessName: name },
    revealConversationId: id,
  });

  async function confirmReveal() {
    const isConfirmed = await requestConfirmation({
      title: `Reveal to ${name}?`,
      message: otherRevealedCohostName
        ? `${otherRevealedCohostName} will lose access, because only one co-host has it at a time. ${name} will see:`
        : 'You can end this at any time. They will see:',
      bulletPoints: REVEALED_DETAILS,
      confirmLabel: 'Reveal property',
    });
    if (isConfirmed) {
      mutation.mutate(id);
    }
  }

  return {
    toggleReveal: isRevealed ? confirmRevealEnd : confirmReveal,
    isPending: mutation.isPending || isEnding,
  };
}
