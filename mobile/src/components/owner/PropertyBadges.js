import { QUEUED_BADGE, REFUSED_BADGE } from '../../constants/labels';
import { PROPERTY_STATUS_BADGES } from '../../constants/propertyLabels';
import { PrivateBadge } from '../property/PropertyCardView';
import { Badge, BadgeRow } from '../ui';

function OutboxBadge({ outboxItems }) {
  return <Badge {...(outboxItems.some((item) => item.error) ? REFUSED_BADGE : QUEUED_BADGE)} />;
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
