import { Notice } from '../../../components/ui';
import { ProfileStatus } from '../../../generated/api-enums';
import { requestConfirmation } from '../../../stores/dialogStore';

export function StepNotices({ step, profile, refusal, isDraftRestored, discardDraft }) {
  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard these changes?',
      message: 'This step goes back to what you last saved.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      discardDraft();
    }
  }

  return (
    <>
      {refusal && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title="This step wasn’t saved"
          message={refusal.reason}
        />
      )}
      {isDraftRestored && (
        <Notice
          tone="warning"
          icon="create"
          message="We kept the changes you hadn’t saved."
          action={{ label: 'Discard changes', onPress: confirmDiscard }}
        />
      )}
      {Boolean(profile.rejectReason) && (
        <Notice
          tone="warning"
          icon="chatbubble"
          title="Note from our team"
          message={profile.rejectReason}
        />
      )}
      {profile.status === ProfileStatus.APPROVED && <Notice message={step.reviewNote} />}
    </>
  );
}
