import { useState } from 'react';
import { FieldFrame, TextBox } from '../../../components/form';
import { Button, Row, Text, TextButton } from '../../../components/ui';
import { ErrorCode } from '../../../generated/api-enums';
import { useCodeRequest, useCodeSignIn } from '../../../hooks/account/useSignIn';
import { useCountdown } from '../../../hooks/useCountdown';
import { useSystemBack } from '../../../hooks/useSystemBack';
import { showErrorToast, showSuccessToast } from '../../../services/toasts';
import { getErrorReason } from '../../../utils/errors';
import { useStyles } from '../SignInScreen.styles';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;

export function CodeStep({ email, onChangeEmail }) {
  const styles = useStyles();
  const codeRequest = useCodeRequest();
  const signIn = useCodeSignIn();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const resendSeconds = useCountdown(sentAt + RESEND_DELAY_MS);
  const isExpired = signIn.error?.code === ErrorCode.SIGN_IN_CODE_EXPIRED;
  useSystemBack(true, onChangeEmail);

  function handleChangeText(text) {
    // Pasted text can hold spaces or words around the digits.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) {
      return;
    }
    setCode(digits);
    if (digits.length === CODE_LENGTH) {
      signIn.mutate({ email, code: digits });
    } else {
      signIn.reset();
    }
  }

  function handleCodeResent() {
    signIn.reset();
    setCode('');
    setSentAt(Date.now());
    showSuccessToast('We sent a new code.');
  }

  const resendCode = () =>
    codeRequest.mutate(email, { onSuccess: handleCodeResent, onError: showErrorToast });

  return (
    <>
      <Text variant="display" role="heading">
        Check your e-mail
      </Text>
      <Text color="textSubtle">
        We sent a code to <Text weight="bold">{email}</Text>. It works for ten minutes.
      </Text>
      <FieldFrame
        label="6-digit code"
        errorMessage={signIn.isError ? getErrorReason(signIn.error) : undefined}
      >
        <TextBox
          label="6-digit code"
          value={code}
          onChangeText={handleChangeText}
          isInvalid={signIn.isError}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.codeInput}
        />
      </FieldFrame>
      {isExpired ? (
        <Button label="Send a new code" isLoading={codeRequest.isPending} onPress={resendCode} />
      ) : (
        <Button
          label="Sign in"
          isLoading={signIn.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => signIn.mutate({ email, code })}
        />
      )}
      <Row justify="space-between" isWrapping>
        <TextButton label="Change e-mail" onPress={onChangeEmail} />
        <TextButton
          label={resendSeconds > 0 ? `Resend in ${resendSeconds}s` : 'Resend code'}
          isDisabled={resendSeconds > 0 || codeRequest.isPending}
          onPress={resendCode}
        />
      </Row>
    </>
  );
}
