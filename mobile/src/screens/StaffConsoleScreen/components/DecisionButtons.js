import { ReasonButton } from '../../../components/staff/ReasonButton';
import { Button, Row } from '../../../components/ui';
import { DecisionStatus } from '../../../generated/api-enums';
import { useQueueDecision } from '../../../hooks/staff/useStaffMutations';
import { showErrorToast, showSuccessToast } from '../../../services/toasts';
import { requestConfirmation } from '../../../stores/dialogStore';

/** Reject and Approve. `flags` are sent with either; `confirmation` is a dialog before approval. */
export function DecisionButtons({
  queueName,
  item,
  subjectName,
  flags,
  rejectionPrompt,
  confirmation,
  approvedText,
}) {
  const decision = useQueueDecision(queueName, item);

  async function approveItem() {
    if (!confirmation || (await requestConfirmation(confirmation))) {
      await decision
        .mutateAsync({ ...flags, status: DecisionStatus.APPROVED })
        .then(() => showSuccessToast(approvedText), showErrorToast);
    }
  }

  return (
    <Row>
      <ReasonButton
        prompt={rejectionPrompt}
        subjectId={item.id}
        subjectName={subjectName}
        onSubmit={(reason) =>
          decision.mutateAsync({ ...flags, status: DecisionStatus.REJECTED, reason })
        }
        accessibilityHint={subjectName}
        isDisabled={decision.isPending}
        isFlexible
      />
      <Button
        label="Approve"
        accessibilityHint={subjectName}
        isLoading={decision.isPending}
        onPress={approveItem}
        isFlexible
      />
    </Row>
  );
}
