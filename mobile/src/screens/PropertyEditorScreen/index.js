import { Screen, ScrollBody } from '../../components/layout';
import { PropertyLoader } from '../../components/owner/PropertyLoader';
import { AddressSection } from '../../components/property/AddressSection';
import { HomeSection } from '../../components/property/HomeSection';
import { Button, Notice } from '../../components/ui';
import { RouteName } from '../../constants/routeNames';
import { usePropertyForm } from '../../hooks/property/usePropertyForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { findRefusedEdit } from '../../utils/property/queuedProperty';
import { NeedsSection, PerformanceSection } from './components/DetailSections';
import { NewPhotosSection, NewPrivacySection } from './components/NewPropertySections';
import { SavedPropertyLinks } from './components/SavedPropertyLinks';

const EDIT_TITLE = 'Edit property';

function PropertyForm({ property, returnsOnSave }) {
  const navigation = useAppNavigation();

  function leaveEditor(propertyId) {
    if (!navigation.isFocused()) {
      return;
    }
    if (property || returnsOnSave) {
      navigation.goBack();
    } else {
      navigation.replace(RouteName.PROPERTY, { propertyId });
    }
  }

  const editor = usePropertyForm(property, leaveEditor);
  const { form } = editor;
  const refusedItem = findRefusedEdit(property);

  return (
    <Screen
      title={property ? EDIT_TITLE : 'New property'}
      footer={
        <Button label="Save" isLoading={form.formState.isSubmitting} onPress={editor.submitForm} />
      }
    >
      <ScrollBody ref={editor.scrollRef} gap="xxxl">
        {refusedItem && (
          <Notice
            tone="danger"
            icon="alert-circle"
            title="Correct this and save again"
            message={refusedItem.error.reason}
          />
        )}
        <AddressSection form={form} address={editor.address} />
        <HomeSection form={form} />
        <NeedsSection form={form} property={property} />
        <PerformanceSection form={form} />
        {!property && <NewPhotosSection form={form} />}
        {editor.hasPrivacyField && <NewPrivacySection form={form} />}
        {property && <SavedPropertyLinks property={property} onDeleted={editor.allowLeaving} />}
      </ScrollBody>
    </Screen>
  );
}

export function PropertyEditorScreen({ route }) {
  const { propertyId, returnsOnSave } = route.params ?? {};
  if (!propertyId) {
    return <PropertyForm returnsOnSave={returnsOnSave} />;
  }
  return (
    <PropertyLoader key={propertyId} propertyId={propertyId} title={EDIT_TITLE}>
      {({ data: property }) => <PropertyForm property={property} />}
    </PropertyLoader>
  );
}
