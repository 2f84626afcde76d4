import { listServiceAreas } from '../../../utils/cohost/describeCohost';
import { ListCard, ListRow, Section } from '../../ui';

export function TownsSection({ townIds }) {
  return (
    <Section title="Towns served">
      <ListCard>
        {listServiceAreas(townIds).map((area) => (
          <ListRow key={area.title} icon="location-outline" {...area} />
        ))}
      </ListCard>
    </Section>
  );
}
