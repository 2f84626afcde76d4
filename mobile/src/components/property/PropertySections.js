// The parts of a full property that its owner and the revealed co-host both see.
import { TIER_LABELS } from '../../constants/labels';
import { LocationMap } from '../../platform/LocationMap';
import { formatMoney, formatPercent } from '../../utils/formatText';
import { buildExternalLinkProps, ListCard, ListRow, Section, StatCard, Text } from '../ui';

export const PropertyStats = ({ property }) => (
  <StatCard
    stats={[
      { value: property.bedrooms, label: property.bedrooms === 1 ? 'bedroom' : 'bedrooms' },
      { value: property.baths, label: property.baths === 1 ? 'bath' : 'baths' },
      { value: property.sleeps, label: property.sleeps === 1 ? 'guest' : 'guests' },
    ]}
  />
);

const FactRow = ({ title, value, formatValue }) => (
  <ListRow
    title={title}
    detail={<Text color="textSubtle">{value === null ? 'Not shared' : formatValue(value)}</Text>}
  />
);

/** Only `savedListingUrl` opens, because the server has not yet checked a queued link. */
export function FactsSection({ property, savedListingUrl }) {
  const { listingUrl } = property;
  const canOpenListing = listingUrl === savedListingUrl;
  return (
    <Section title="Details">
      <ListCard>
        <FactRow title="Tier" value={property.tier} formatValue={(tier) => TIER_LABELS[tier]} />
        <FactRow title="Yearly revenue" value={property.revenue12m} formatValue={formatMoney} />
        <FactRow title="Occupancy" value={property.occupancyPct} formatValue={formatPercent} />
        {listingUrl !== null && (
          <ListRow
            label="Open the listing"
            title="Listing"
            subtitle={listingUrl}
            {...(canOpenListing && buildExternalLinkProps(listingUrl))}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function LocationSection({ property, description }) {
  const { addressLine, county, lat, lng } = property;
  return (
    <Section title="Location" description={description}>
      {lat !== null && (
        <LocationMap
          key={`${lat},${lng}`}
          lat={lat}
          lng={lng}
          county={county}
          precision="point"
          label="Map of the property"
        />
      )}
      <Text>{addressLine}</Text>
    </Section>
  );
}
