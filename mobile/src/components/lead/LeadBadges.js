import { LEAD_STAGE_LABELS, LEAD_STAGE_TONES } from '../../constants/leadStages';
import { useUnsentPitch } from '../../hooks/pitch/useUnsentPitch';
import { formatReminder } from '../../utils/lead/formatLead';
import { PrivateBadge } from '../property/PropertyCardView';
import { Badge, BadgeRow } from '../ui';

/** The stage, then whatever needs the co-host's attention, or else the revenue band. */
export function LeadBadges({ lead }) {
  const { card, stage, remindAt } = lead;
  const { draft, isQueued, refusedItem } = useUnsentPitch(lead.propertyId);
  const statusBadges = [
    remindAt && { label: formatReminder(lead), icon: 'alarm', tone: 'warning' },
    lead.isQuoteRequested && { label: 'Quote requested', tone: 'warning' },
    isQueued && { label: 'Pitch queued', icon: 'time', tone: 'warning' },
    refusedItem && { label: 'Pitch not sent', icon: 'alert-circle', tone: 'danger' },
    draft && lead.canPitch && !refusedItem && { label: 'Draft', icon: 'create-outline' },
  ].filter(Boolean);

  return (
    <BadgeRow>
      <Badge label={LEAD_STAGE_LABELS[stage]} tone={LEAD_STAGE_TONES[stage]} />
      {card?.isPrivate && <PrivateBadge />}
      {statusBadges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
      {statusBadges.length === 0 && card?.revenueBand && !card.isPrivate && (
        <Badge label={`${card.revenueBand} a year`} />
      )}
    </BadgeRow>
  );
}
