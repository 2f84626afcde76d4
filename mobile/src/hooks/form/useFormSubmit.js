import { useEffect, useRef } from 'react';
import { showErrorToast } from '../../services/toasts';

/** Puts a refusal's errors beside their fields. Anything without a field becomes a toast. */
function showServerErrors(form, error) {
  const fieldErrors = (error.fieldErrors ?? []).filter(
    ({ field }) => form.getValues(field) !== undefined,
  );
  fieldErrors.forEach(({ field, reason, markedTexts }, index) =>
    form.setError(
      field,
      { type: 'server', message: reason, markedTexts },
      { shouldFocus: index === 0 },
    ),
  );
  if (fieldErrors.length === 0) {
    showErrorToast(error);
  }
}

/** Marks the fields of an earlier `refusal`, if any, such as that of a queued write. */
export function useRefusedFields(form, refusal) {
  useEffect(() => {
    if (refusal?.fieldErrors?.length > 0) {
      showServerErrors(form, refusal);
    }
  }, [form, refusal]);
}

/** Returns a handler that validates a react-hook-form form, calls `saveValues` and shows errors. */
export function useFormSubmit(form, saveValues) {
  // A ref, because a second tap can arrive before isSubmitting renders.
  const isSubmittingRef = useRef(false);

  return async function submitForm() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit((values) => saveValues(values))();
    } catch (error) {
      showServerErrors(form, error);
    } finally {
      isSubmittingRef.current = false;
    }
  };
}
