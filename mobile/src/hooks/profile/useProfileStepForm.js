import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Role } from '../../generated/api-enums';
import { discardSupersededUpdates, discardUnusedUploads } from '../../services/profileQueue';
import { pickChanges, pickFields } from '../../utils/form/objectFields';
import { toFormValues, toProfileBody } from '../../utils/profile/profileValues';
import { isProfileUpdateItem, mergeQueuedChanges } from '../../utils/profile/queuedProfile';
import { buildStepDraftKey } from '../../utils/profile/stepProgress';
import { useCurrentUser } from '../account/useCurrentUser';
import { useDraft } from '../form/useDraft';
import { useRefusedFields } from '../form/useFormSubmit';
import { useOutbox, useOutboxItems, useQueuedWrite } from '../useOutbox';

/**
 * The form of one step. Its draft and its update hold only the edited fields, so that a stale
 * copy of the profile never overwrites a change made on another device.
 */
export function useProfileStepForm(step, profile) {
  const user = useCurrentUser();
  const outbox = useOutbox();
  const submitWrite = useQueuedWrite('updateProfile');
  const [draft, setDraft] = useDraft(buildStepDraftKey(step.id));
  const unsentItems = useOutboxItems(
    (item) => isProfileUpdateItem(item) && item.variables.stepId === step.id,
  );
  const refusal = unsentItems.find((item) => item.error)?.error;

  const [unsentChanges] = useState(() => mergeQueuedChanges(unsentItems));
  const [initialValues] = useState(() => toFormValues({ ...profile, ...unsentChanges }));
  const [isDraftRestored, setIsDraftRestored] = useState(draft !== undefined);
  const form = useForm({ defaultValues: { ...initialValues, ...draft } });

  const handleEdit = useEffectEvent(({ name, values }) => {
    const edits = pickChanges(initialValues, values);
    setDraft(Object.keys(edits).length > 0 ? edits : undefined);
    discardUnusedUploads(outbox, step.id, values);
    // Before its first submission, the form does not revalidate a field that a refusal marked.
    if (name && form.getFieldState(name).error?.type === 'server') {
      form.clearErrors(name);
    }
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: (edit) => handleEdit(edit) }),
    [form],
  );

  useRefusedFields(form, refusal);

  function buildChanges(values) {
    const body = toProfileBody(values);
    const fieldsToSend = [
      ...Object.keys(pickChanges(toProfileBody(initialValues), body)),
      ...Object.keys(unsentChanges),
      ...profile.missingFields,
    ];
    return pickFields(
      body,
      step.fields.filter((field) => fieldsToSend.includes(field)),
    );
  }

  /** Resolves with the outcome of useQueuedWrite, or with null when nothing has changed. */
  async function saveStep(values) {
    const changes = buildChanges(values);
    const hasChanges = Object.keys(changes).length > 0;
    const outcome = hasChanges ? await submitWrite({ stepId: step.id, changes }) : null;
    await discardSupersededUpdates(outbox, unsentItems);
    await discardUnusedUploads(outbox, step.id, values);
    if (!user.roles.includes(Role.COHOST)) {
      outbox.enqueue('updateUser', { roles: [...user.roles, Role.COHOST] });
    }
    setDraft(undefined);
    return outcome;
  }

  function discardDraft() {
    form.reset(initialValues);
    setIsDraftRestored(false);
  }

  return { form, refusal, isDraftRestored, saveStep, discardDraft };
}
