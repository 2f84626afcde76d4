import { randomUUID } from 'expo-crypto';
import { FieldFrame } from '../src/components/form';
import { Button, Row } from '../src/components/ui';

/** The development server's identity verifier accepts these keys as identity tokens. */
const LABEL_BY_LOGIN_KEY = {
  owner: 'Owner',
  'private-owner': 'Private owner',
  cohost: 'Co-host',
  'pending-cohost': 'Pending co-host',
  staff: 'Staff',
  new: 'New account',
};

export function TestLoginButtons({ onSignIn, isLoading }) {
  const signInAs = (loginKey) =>
    onSignIn(async () => ({ provider: 'apple', identityToken: loginKey, nonce: randomUUID() }));

  return (
    <FieldFrame label="Test logins">
      <Row gap="sm" isWrapping>
        {Object.entries(LABEL_BY_LOGIN_KEY).map(([loginKey, label]) => (
          <Button
            key={loginKey}
            label={label}
            variant="secondary"
            isCompact
            isDisabled={isLoading}
            onPress={() => signInAs(loginKey)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
