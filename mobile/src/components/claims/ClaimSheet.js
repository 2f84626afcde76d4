import { CreateClaimLimits } from '../../generated/api-limits';
import { useDraftForm } from '../../hooks/form/useDraftForm';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useQueuedWrite } from '../../hooks/useOutbox';
import { showWriteToast } from '../../services/toasts';
import { TextField } from '../form';
import { Button, Sheet } from '../ui';
import { ListingHeadline } from './ListingHeadline';

function ClaimForm({ claim, onSubmitted }) {
  const { propertyId, title, addressLine, note = '' } = claim;
  const { form, clearDraft } = useDraftForm(`claim:${propertyId}`, { note });
  const submitClaim = useQueuedWrite('createClaim');
  const submitForm = useFormSubmit(form, async (values) => {
    const outcome = await submitClaim({ propertyId, title, addressLine, ...values });
    showWriteToast(outcome, 'Claim sent. We’ll tell you what we decide.');
    clearDraft();
    onSubmitted();
  });

  return (
    <>
      <ListingHeadline listing={claim} />
      <TextField
        form={form}
        name="note"
        label="How can we confirm it’s yours?"
        placeholder="The name on the deed, your rental permit or tax parcel number, or a link to your listing"
        hint="Only our team reads this."
        multiline
        limits={CreateClaimLimits.note}
      />
      <Button label="Submit claim" isLoading={form.formState.isSubmitting} onPress={submitForm} />
    </>
  );
}

/**
 * Asks for evidence and submits a claim.
 *
 * @param {{ claim?: { propertyId: string, title: string, addressLine: string, note?: string } }} props
 */
export function ClaimSheet({ claim, isOpen, onClose, onSubmitted = onClose }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Claim this property">
      {claim && <ClaimForm key={claim.propertyId} claim={claim} onSubmitted={onSubmitted} />}
    </Sheet>
  );
}
