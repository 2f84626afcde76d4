import { formatLeadSummary, formatLeadTitle } from '../../utils/lead/formatLead';
import { Caption, Column, IconTile, Row, Text } from '../ui';
import { ScoreRing } from './ScoreRing';

/** A lead's score beside its title, or another `title`, and the main reason for the score. */
export function LeadSummary({ lead, title = formatLeadTitle(lead) }) {
  return (
    <Row>
      {lead.card ? (
        <ScoreRing score={lead.fitScore} />
      ) : (
        <IconTile icon="archive-outline" tone="neutral" />
      )}
      <Column gap="xxs" isFlexible>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Caption>{formatLeadSummary(lead)}</Caption>
      </Column>
    </Row>
  );
}
