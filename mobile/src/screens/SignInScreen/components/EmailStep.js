import { useForm } from 'react-hook-form';
import { TextField } from '../../../components/form';
import { Button, Caption, Divider, Row, Text } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { useCodeRequest, usePlatformSignIn } from '../../../hooks/account/useSignIn';
import { useFormSubmit } from '../../../hooks/form/useFormSubmit';
import { useStyles } from '../SignInScreen.styles';
import { LegalLinks } from './LegalLinks';

export function EmailStep({ initialEmail, onCodeSent }) {
  const styles = useStyles();
  const { platformSignIn } = useServices();
  const platformMutation = usePlatformSignIn();
  const codeRequest = useCodeRequest();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const submitEmail = useFormSubmit(form, async ({ email }) => {
    await codeRequest.mutateAsync(email.trim());
    onCodeSent(email.trim());
  });

  return (
    <>
      <Text variant="display" role="heading">
        {'Good help,\nclose to your rental'}
      </Text>
      <Text color="textSubtle">Free for owners. No commission, ever.</Text>
      {platformSignIn.isAvailable && (
        <>
          <platformSignIn.Buttons
            onSignIn={platformMutation.mutate}
            isLoading={platformMutation.isPending}
          />
          <Row>
            <Divider style={styles.separatorLine} />
            <Caption>or</Caption>
            <Divider style={styles.separatorLine} />
          </Row>
        </>
      )}
      <TextField
        form={form}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <Button label="Send me a code" isLoading={codeRequest.isPending} onPress={submitEmail} />
      <Caption align="center">We’ll e-mail a 6-digit code. No password needed.</Caption>
      <LegalLinks />
    </>
  );
}
