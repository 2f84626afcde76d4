import { useState } from 'react';
import { Sheet, ToggleRow } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/account/useCurrentUser';
import { useContactSharing } from '../../../hooks/conversation/useContactSharing';
import { showErrorToast } from '../../../services/toasts';
import { PhoneForm } from './PhoneForm';

function describeSharing({ isShared, isSharedByOtherParty }) {
  if (isShared) {
    return isSharedByOtherParty ? 'You both share' : 'Shown once they share too';
  }
  return isSharedByOtherParty ? 'They’re ready to share theirs' : 'Shown once you both share';
}

export function ContactSharingToggle({ conversation }) {
  const user = useCurrentUser();
  const sharing = useContactSharing(conversation);
  const [isPhoneFormOpen, setIsPhoneFormOpen] = useState(false);

  async function changeSharing(isShared) {
    if (isShared && !(await sharing.confirmIdentification())) {
      return;
    }
    if (isShared && !user.phone) {
      setIsPhoneFormOpen(true);
    } else {
      await sharing.saveSharing({ isShared }).catch(showErrorToast);
    }
  }

  async function shareWithPhone(phone) {
    await sharing.saveSharing({ isShared: true, phone });
    setIsPhoneFormOpen(false);
  }

  return (
    <>
      <ToggleRow
        icon="call-outline"
        title="Share my contact"
        subtitle={describeSharing(sharing)}
        value={sharing.isShared}
        isDisabled={sharing.isPending}
        onChange={changeSharing}
      />
      <Sheet
        isOpen={isPhoneFormOpen}
        onClose={() => setIsPhoneFormOpen(false)}
        title="Add your phone number"
      >
        <PhoneForm email={user.email} onSubmit={shareWithPhone} />
      </Sheet>
    </>
  );
}
