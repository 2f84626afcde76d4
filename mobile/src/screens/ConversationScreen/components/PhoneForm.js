import { useForm } from 'react-hook-form';
import { TextField } from '../../../components/form';
import { Button, Text } from '../../../components/ui';
import { useFormSubmit } from '../../../hooks/form/useFormSubmit';

export function PhoneForm({ email, onSubmit }) {
  const form = useForm({ defaultValues: { phone: '' } });
  const submitForm = useFormSubmit(form, ({ phone }) => onSubmit(phone.trim()));
  return (
    <>
      <Text color="textSubtle">
        It’s shown with <Text weight="bold">{email}</Text>, and only while you both share.
      </Text>
      <TextField
        form={form}
        name="phone"
        label="Phone number"
        hint="Leave it blank to share your e-mail only."
        placeholder="(570) 555-0142"
        isOptional
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Share my contact"
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
