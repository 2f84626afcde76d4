import { setContactSharing } from '../../api/conversations';
import { updateCurrentUser } from '../../api/users';
import { Role } from '../../generated/api-enums';
import { cacheConversation } from '../../services/conversationCache';
import { requestConfirmation } from '../../stores/dialogStore';
import { useOnlineMutation } from '../useOnlineMutation';

/**
 * The viewer's "Share my contact" setting. `saveSharing({ isShared, phone })` also saves a new
 * phone number, and rejects on failure.
 */
export function useContactSharing(conversation) {
  const { id, role, isPrivate, otherParty, ownerSharesContact, cohostSharesContact } = conversation;
  const isOwner = role === Role.OWNER;

  const { mutateAsync: saveSharing, isPending } = useOnlineMutation(
    async ({ isShared, phone }) => {
      if (phone) {
        await updateCurrentUser({ phone });
      }
      return setContactSharing(id, isShared);
    },
    { onSuccess: cacheConversation, onError: undefined },
  );

  async function confirmIdentification() {
    if (!isOwner || !isPrivate) {
      return true;
    }
    return requestConfirmation({
      title: 'Share your contact?',
      message: `Your search is private, and your e-mail and phone number identify you. ${otherParty.name} sees them while you both share.`,
      confirmLabel: 'Share my contact',
    });
  }

  return {
    isShared: isOwner ? ownerSharesContact : cohostSharesContact,
    isSharedByOtherParty: isOwner ? cohostSharesContact : ownerSharesContact,
    isPending,
    confirmIdentification,
    saveSharing,
  };
}
