import { Section } from '../../../components/ui';
import { LocationPrecision } from '../../../generated/api-enums';
import { LocationMap } from '../../../platform/LocationMap';
import { getCounty, getTown } from '../../../utils/region/regionData';

export function CardLocation({ card }) {
  const { lat, lng } = card.townId ? getTown(card.townId) : getCounty(card.county);
  const precision = card.townId ? LocationPrecision.TOWN : LocationPrecision.COUNTY;
  return (
    <Section
      title={card.townOrCounty}
      description={`The map shows the ${precision}, not the address.`}
    >
      <LocationMap
        key={card.townOrCounty}
        lat={lat}
        lng={lng}
        county={card.county}
        precision={precision}
        label={`Map of ${card.townOrCounty}`}
      />
    </Section>
  );
}
