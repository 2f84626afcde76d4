import { useForm } from 'react-hook-form';
import { showToast } from '../../services/toasts';
import { DEFAULT_DETAILS } from '../../utils/property/propertyValues';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { useFormSubmit } from '../form/useFormSubmit';
import { useAddressResolution } from '../property/useAddressResolution';
import { useUnclaimedPropertyCreation } from './useStaffMutations';

const toRequestBody = ({
  title,
  addressLine,
  county,
  bedrooms,
  baths,
  sleeps,
  tier,
  listingUrl,
}) => ({
  title,
  addressLine,
  county: county ?? undefined,
  bedrooms,
  baths,
  sleeps,
  tier,
  listingUrl,
});

export function useUnclaimedPropertyForm(onSaved) {
  const form = useForm({ defaultValues: DEFAULT_DETAILS });
  // The request has no map point and is never queued, so the map and offline fields stay hidden.
  const { movePoint, isUnavailable, ...address } = useAddressResolution(form);
  const creation = useUnclaimedPropertyCreation();
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const submitForm = useFormSubmit(form, async () => {
    if (await address.confirmLocation()) {
      await creation.mutateAsync(toRequestBody(form.getValues()));
      allowLeaving();
      onSaved();
    } else {
      form.setFocus('addressLine');
      showToast('Check the county before you add it.');
    }
  });

  return { form, address, submitForm };
}
