import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { showSuccessToast } from '../../services/toasts';
import { reasonDraftByKey } from '../../stores/reasonDrafts';
import {
  buildDefaultReasonValues,
  composeReason,
  getNoteLimits,
  listPresetOptions,
} from '../../utils/staff/decisionReason';
import { ChoiceField, TextField } from '../form';
import { Button, Caption, Column, Notice, Text } from '../ui';
import { Quote } from './Quote';

export function ReasonForm({ prompt, draftKey, subjectName, notice, onSubmit }) {
  const form = useForm({
    defaultValues: reasonDraftByKey.get(draftKey) ?? buildDefaultReasonValues(prompt),
  });
  const { preset, note } = useWatch({ control: form.control });
  const presetText = prompt.presets?.[preset];

  useEffect(() => {
    reasonDraftByKey.set(draftKey, { preset, note });
  }, [draftKey, preset, note]);

  // The note's rules depend on the preset.
  useEffect(() => form.clearErrors('note'), [form, preset]);

  const submitForm = useFormSubmit(form, async () => {
    await onSubmit(composeReason(presetText, note));
    reasonDraftByKey.delete(draftKey);
    showSuccessToast(prompt.successText);
  });

  return (
    <>
      <Column gap="xxs">
        <Text variant="heading">{subjectName}</Text>
        <Caption>{prompt.effect}</Caption>
      </Column>
      {notice && <Notice {...notice} />}
      {prompt.presets && (
        <ChoiceField form={form} name="preset" label="Reason" options={listPresetOptions(prompt)} />
      )}
      {presetText && <Quote text={presetText} />}
      <TextField
        form={form}
        name="note"
        label="Your own words"
        isOptional={Boolean(presetText) || prompt.isPresetRequired || !prompt.presets}
        limits={getNoteLimits(presetText)}
        multiline
      />
      <Button
        label={prompt.confirmLabel}
        variant={prompt.isDestructive ? 'danger' : 'primary'}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
