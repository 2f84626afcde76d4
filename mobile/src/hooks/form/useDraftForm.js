import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useDraft } from './useDraft';

/** A react-hook-form form whose edits stay on the device, under `draftKey`, until `clearDraft`. */
export function useDraftForm(draftKey, defaultValues) {
  const [draft, setDraft] = useDraft(draftKey);
  const form = useForm({ defaultValues: { ...defaultValues, ...draft } });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraft({ ...values }),
      }),
    [form, setDraft],
  );

  return { form, clearDraft: () => setDraft(undefined) };
}
