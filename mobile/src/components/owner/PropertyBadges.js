import { PROPERTY_STATUS_BADGES } from '../../constants/propertyLabels';
import { PrivateBadge } from '../property/PropertyCardView';
import { Badge, BadgeRow } from '../ui';

function OutboxBadge({ outboxItems }) {
  return outboxItems.some((item) => item.error) ? (
    <Badge label="Not sent" icon="alert-circle" tone="danger" />
  ) : (
    <Badge label="Waiting to send" icon="time" tone="warning" />
  );
}

export function PropertyBadges({ property }) {
  return (
    <BadgeRow>
      {property.isPrivate && <PrivateBadge label="Private" />}
      <Badge {...PROPERTY_STATUS_BADGES[property.status]} />
      {property.outboxItems.length > 0 && <OutboxBadge outboxItems={property.outboxItems} />}
    </BadgeRow>
  );
}
