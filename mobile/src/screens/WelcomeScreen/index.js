import { useForm } from 'react-hook-form';
import { NameField } from '../../components/account/NameField';
import { RolesField } from '../../components/account/RolesField';
import { AppMark } from '../../components/illustrations/AppMark';
import { Screen, ScrollBody } from '../../components/layout';
import { Button, Column, Row, Text, TextButton } from '../../components/ui';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useQueuedWrite } from '../../hooks/useOutbox';

/** The name and role choice after a first sign-in. */
export function WelcomeScreen() {
  const user = useCurrentUser();
  const confirmSignOut = useSignOut();
  const form = useForm({
    defaultValues: { displayName: user.displayName ?? '', roles: user.roles },
  });
  const submitForm = useFormSubmit(form, useQueuedWrite('updateUser'));

  return (
    <Screen footer={<Button label="Continue" onPress={submitForm} />}>
      <ScrollBody>
        <Row justify="space-between">
          <AppMark size={52} />
          <TextButton label="Sign out" color="textSubtle" onPress={confirmSignOut} />
        </Row>
        <Column gap="xs">
          <Text variant="display" role="heading">
            Welcome to Pinekey
          </Text>
          <Text color="textSubtle">Two quick things. You can change both later.</Text>
        </Column>
        <NameField form={form} enterKeyHint="done" />
        <RolesField form={form} />
      </ScrollBody>
    </Screen>
  );
}
