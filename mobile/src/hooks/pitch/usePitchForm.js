import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { showErrorToast } from '../../services/toasts';
import { createPitchText, revisePitchText } from '../../utils/pitch/pitchRevision';
import { writePitchSentences } from '../../utils/pitch/pitchSentences';
import { buildInitialPitchValues, getPitchTerms, PitchStep } from '../../utils/pitch/pitchValues';
import { useDraftForm } from '../form/useDraftForm';
import { useRefusedFields } from '../form/useFormSubmit';
import { useOutbox, useQueuedWrite } from '../useOutbox';
import { buildPitchDraftKey, useUnsentPitch } from './useUnsentPitch';

/** The pitch builder's form. It resumes a draft or a refused pitch, and saves each change. */
export function usePitchForm({ lead, profile }) {
  const outbox = useOutbox();
  const submitPitch = useQueuedWrite('createPitch');
  const { draft, setDraft, refusedItem } = useUnsentPitch(lead.propertyId);
  const [isSending, setIsSending] = useState(false);
  const { form, clearDraft } = useDraftForm(
    buildPitchDraftKey(lead.propertyId),
    refusedItem?.variables.values ??
      buildInitialPitchValues({ profile, card: lead.card, today: new Date() }),
  );
  const stepNumber = useWatch({ control: form.control, name: 'stepNumber' });

  const writeSentences = () =>
    writePitchSentences({
      profile,
      lead,
      terms: getPitchTerms(form.getValues()),
      today: new Date(),
    });
  const setText = (text) =>
    Object.entries(text).forEach(([name, value]) => form.setValue(name, value));

  const reviseText = useEffectEvent(() =>
    setText(revisePitchText(form.getValues(), writeSentences())),
  );
  useLayoutEffect(() => {
    if (stepNumber === PitchStep.TEXT) {
      reviseText();
    }
  }, [stepNumber, profile]);

  const refusal = refusedItem?.error;
  useRefusedFields(form, refusal);

  const discardRefusedItem = () => refusedItem && outbox.discard(refusedItem.id);

  async function sendPitch(values) {
    setIsSending(true);
    try {
      // A second refusal leaves nothing in the outbox, so the draft must hold the text.
      setDraft(values);
      await discardRefusedItem();
      const outcome = await submitPitch({ lead, values });
      clearDraft();
      return outcome;
    } catch (error) {
      setIsSending(false);
      // The refused field can be out of view, below a long text or in another step.
      if (error.fieldErrors?.length > 0) {
        showErrorToast(error.fieldErrors[0]);
      }
      throw error;
    }
  }

  async function discardPitch() {
    clearDraft();
    await discardRefusedItem();
  }

  return {
    form,
    stepNumber,
    isSending,
    refusal,
    canDiscard: Boolean(draft ?? refusedItem),
    showStep: (number) => form.setValue('stepNumber', number),
    resetText: () => setText(createPitchText(writeSentences())),
    sendPitch,
    discardPitch,
  };
}
