import { ServiceChips } from '../../../components/cohost/ServiceChips';
import {
  FactsSection,
  LocationSection,
  PropertyStats,
} from '../../../components/property/PropertySections';
import { Column, Notice, PhotoCarousel, Section, Text } from '../../../components/ui';
import { formatTownAndCounty } from '../../../utils/property/formatOwnProperty';

export function RevealedDetails({ property }) {
  const { title, ownerName, photos, brief, servicesNeeded, listingUrl } = property;
  return (
    <>
      {photos.length > 0 && <PhotoCarousel photos={photos} isMemoryOnly />}
      <Column gap="xxs">
        <Text variant="display" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="textSubtle">{formatTownAndCounty(property)}</Text>
      </Column>
      <Notice
        tone="private"
        icon="lock-open"
        title={`${ownerName ?? 'The owner'} revealed this to you`}
        message="Please keep it to yourself. It isn’t saved on this device, so it shows only while you’re online."
      />
      <PropertyStats property={property} />
      {servicesNeeded.length > 0 && (
        <Section title="What they need">
          {brief !== '' && <Text>{brief}</Text>}
          <ServiceChips services={servicesNeeded} />
        </Section>
      )}
      <FactsSection property={property} savedListingUrl={listingUrl} />
      <LocationSection property={property} />
    </>
  );
}
