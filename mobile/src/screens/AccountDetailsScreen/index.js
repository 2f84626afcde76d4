import { useForm, useWatch } from 'react-hook-form';
import { NameField } from '../../components/account/NameField';
import { RolesField } from '../../components/account/RolesField';
import { FieldFrame, TextField } from '../../components/form';
import { Screen, ScrollBody } from '../../components/layout';
import { Button, Notice, Text } from '../../components/ui';
import { ProfileStatus, Role } from '../../generated/api-enums';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useDiscardGuard } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQueuedWrite } from '../../hooks/useOutbox';
import { showWriteToast } from '../../services/toasts';
import { formatPhoneNumber } from '../../utils/formatPhoneNumber';

/** A role only shows or hides tabs, which the user must not mistake for unpublishing. */
function describeRemovedRole(user, roles) {
  if (user.roles.includes(Role.OWNER) && !roles.includes(Role.OWNER)) {
    return 'This only hides the Properties tab. Co-hosts still see any search that you haven’t paused or closed.';
  }
  if (user.cohostStatus === ProfileStatus.APPROVED && !roles.includes(Role.COHOST)) {
    return 'This only hides the Leads tab. Your co-host profile stays live.';
  }
  return null;
}

export function AccountDetailsScreen() {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const submitChanges = useQueuedWrite('updateUser');
  const form = useForm({
    defaultValues: {
      displayName: user.displayName,
      phone: formatPhoneNumber(user.phone ?? ''),
      roles: user.roles,
    },
  });
  const { isDirty, isSubmitting } = form.formState;
  const roleWarning = describeRemovedRole(user, useWatch({ control: form.control, name: 'roles' }));
  const allowLeaving = useDiscardGuard(isDirty && !isSubmitting);
  const submitForm = useFormSubmit(form, async (values) => {
    showWriteToast(await submitChanges(values), 'Your details are saved.');
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title="Your details"
      footer={
        <Button label="Save" isDisabled={!isDirty} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <ScrollBody>
        <NameField form={form} nextFieldName="phone" />
        <TextField
          form={form}
          name="phone"
          label="Phone"
          hint="Shown, with your e-mail, only in a conversation where you both choose to share."
          isOptional
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="done"
        />
        <FieldFrame label="E-mail" hint="You sign in with this address.">
          <Text selectable>{user.email}</Text>
        </FieldFrame>
        <RolesField form={form} />
        {roleWarning && <Notice tone="warning" message={roleWarning} />}
      </ScrollBody>
    </Screen>
  );
}
