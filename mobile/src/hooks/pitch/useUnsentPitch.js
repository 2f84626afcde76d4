import { useDraft } from '../form/useDraft';
import { useOutboxItems } from '../useOutbox';

export const buildPitchDraftKey = (propertyId) => `pitch:${propertyId}`;

/** A pitch that the owner does not have yet: a draft, or an outbox item, queued or refused. */
export function useUnsentPitch(propertyId) {
  const [draft, setDraft] = useDraft(buildPitchDraftKey(propertyId));
  const [outboxItem] = useOutboxItems(
    (item) => item.type === 'createPitch' && item.variables.lead.propertyId === propertyId,
  );
  const refusedItem = outboxItem?.error ? outboxItem : undefined;
  return { draft, setDraft, refusedItem, isQueued: Boolean(outboxItem) && !refusedItem };
}
