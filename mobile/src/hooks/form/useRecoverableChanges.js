import { useEffect, useState } from 'react';
import { pickChanges, pickFields } from '../../utils/form/objectFields';
import { useDraft } from './useDraft';

/**
 * Keeps a form's unsaved changes to `fieldNames` on the device, and restores them after the app
 * was killed. Returns a function that deletes them, for when the user saves or discards.
 */
export function useRecoverableChanges(form, draftKey, fieldNames) {
  const [draft, setDraft] = useDraft(draftKey);
  const [recoveredChanges] = useState(draft ?? {});

  useEffect(() => {
    for (const [name, value] of Object.entries(recoveredChanges)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        setDraft(pickChanges(form.formState.defaultValues, pickFields(values, fieldNames))),
    });
  }, [fieldNames, form, recoveredChanges, setDraft]);

  return () => setDraft(undefined);
}
