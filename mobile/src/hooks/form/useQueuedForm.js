import { useOutbox, useOutboxItems, useQueuedWrite } from '../useOutbox';
import { useDraftForm } from './useDraftForm';

/**
 * A draft form for the outbox operation `type`. `target` holds the variables that identify what
 * the form is about. An earlier write that the server refused fills the form, and the next
 * submission replaces it. `queuedItem` is an earlier write that is still waiting.
 */
export function useQueuedForm({ type, target, defaultValues }) {
  const outbox = useOutbox();
  const submitWrite = useQueuedWrite(type);
  const items = useOutboxItems(
    (item) =>
      item.type === type &&
      Object.entries(target).every(([name, value]) => item.variables[name] === value),
  );
  const refusedItem = items.find((item) => item.error);
  const initialEntries = Object.entries(defaultValues).map(([name, value]) => [
    name,
    refusedItem?.variables[name] ?? value,
  ]);
  const draftKey = [type, ...Object.values(target)].join(':');
  const { form, clearDraft } = useDraftForm(draftKey, Object.fromEntries(initialEntries));

  async function submitVariables(variables) {
    const outcome = await submitWrite({ ...variables, ...target });
    clearDraft();
    if (refusedItem) {
      await outbox.discard(refusedItem.id);
    }
    return outcome;
  }

  const queuedItem = form.formState.isSubmitting ? undefined : items.find((item) => !item.error);
  return { form, submitVariables, refusedItem, queuedItem };
}
