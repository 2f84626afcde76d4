import { hasUsableData, QueryContent, Screen, ScrollBody } from '../../components/layout';
import { PrivacySummary } from '../../components/owner/PrivacySummary';
import { BriefWarningNotice, UnsentChangesNotice } from '../../components/owner/PropertyNotices';
import { FactsSection, LocationSection } from '../../components/property/PropertySections';
import { IconButton, PropertySkeleton } from '../../components/ui';
import { RouteName } from '../../constants/routeNames';
import { useProperty } from '../../hooks/property/useProperties';
import { BriefSection } from './components/BriefSection';
import { ManageActions, PrimaryAction } from './components/PropertyActions';
import { PitchesSummary, PropertyOverview } from './components/PropertyOverview';
import { RevealRow } from './components/RevealRow';

export function PropertyScreen({ navigation, route }) {
  const { propertyId } = route.params;
  const propertyQuery = useProperty(propertyId);
  const property = hasUsableData(propertyQuery) && propertyQuery.data;
  const openEditor = () => navigation.navigate(RouteName.PROPERTY_EDITOR, { propertyId });

  const renderProperty = () => (
    <ScrollBody query={property.isLocalOnly ? undefined : propertyQuery} gap="xxl">
      <PropertyOverview property={property}>
        <UnsentChangesNotice
          property={property}
          waitingMessage={
            property.isLocalOnly
              ? 'This property is saved on your device. We’ll send it when we can.'
              : 'Nothing changes for co-hosts until then.'
          }
        />
        <BriefWarningNotice property={property} />
        <PitchesSummary property={property} />
      </PropertyOverview>
      <BriefSection property={property} onEdit={openEditor} />
      <PrivacySummary property={property}>
        {property.revealedCohost && <RevealRow property={property} />}
      </PrivacySummary>
      <FactsSection property={property} savedListingUrl={propertyQuery.savedProperty?.listingUrl} />
      <LocationSection
        property={property}
        description="Co-hosts see the address and pin only after a reveal."
      />
      <ManageActions property={property} />
    </ScrollBody>
  );

  return (
    <Screen
      title="Property"
      query={propertyQuery}
      headerAction={
        property && <IconButton icon="create-outline" label="Edit property" onPress={openEditor} />
      }
      footer={property && <PrimaryAction property={property} />}
    >
      <QueryContent query={propertyQuery} skeleton={<PropertySkeleton />}>
        {renderProperty}
      </QueryContent>
    </Screen>
  );
}
