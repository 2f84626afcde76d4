import { useForm } from 'react-hook-form';
import { NumberField } from '../../../components/form';
import { Button, Sheet } from '../../../components/ui';
import { UpdatePropertyLimits } from '../../../generated/api-limits';
import { useFormSubmit } from '../../../hooks/form/useFormSubmit';
import { useQueuedWrite } from '../../../hooks/useOutbox';
import { showWriteToast } from '../../../services/toasts';

// A revenue of 0 gives no estimate.
const REVENUE_LIMITS = { ...UpdatePropertyLimits.revenue12m, minimum: 1 };

export function RevenueSheet({ property: { id: propertyId, title }, isOpen, onClose }) {
  const form = useForm({ defaultValues: { revenue12m: null } });
  const submitUpdate = useQueuedWrite('updateProperty');
  const submitForm = useFormSubmit(form, async (values) => {
    showWriteToast(await submitUpdate({ propertyId, title, values }), 'Revenue saved');
    onClose();
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Add your revenue">
      <NumberField
        form={form}
        name="revenue12m"
        label="Revenue in the last 12 months"
        hint="Your card shows co-hosts only a $10k range."
        prefix="$"
        limits={REVENUE_LIMITS}
      />
      <Button label="Save" isLoading={form.formState.isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
