import { Screen, ScrollBody } from '../../components/layout';
import { AddressSection } from '../../components/property/AddressSection';
import { HomeSection } from '../../components/property/HomeSection';
import { Button, Notice } from '../../components/ui';
import { useUnclaimedPropertyForm } from '../../hooks/staff/useUnclaimedPropertyForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function StaffNewPropertyScreen() {
  const navigation = useAppNavigation();
  const { form, address, submitForm } = useUnclaimedPropertyForm(navigation.goBack);
  return (
    <Screen
      title="New unclaimed property"
      footer={
        <Button label="Add property" isLoading={form.formState.isSubmitting} onPress={submitForm} />
      }
    >
      <ScrollBody gap="xxl">
        <Notice message="Anyone signed in can find its title and address and claim it. It isn’t shown as a lead." />
        <AddressSection form={form} address={address} />
        <HomeSection form={form} />
      </ScrollBody>
    </Screen>
  );
}
