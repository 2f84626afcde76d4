import { describeFitFactors } from '../../utils/lead/formatLead';
import { Caption, Column, Divider, Icon, Row, Text } from '../ui';
import { LeadSummary } from './LeadSummary';

function FitFactor({ label, reason, points, maxPoints }) {
  const partialIcon = points > 0 ? 'contrast' : 'ellipse-outline';
  return (
    <Row accessible aria-label={`${label}: ${points} of ${maxPoints} points. ${reason}`}>
      <Icon
        name={points === maxPoints ? 'checkmark-circle' : partialIcon}
        color={points > 0 ? 'brand' : 'inputBorder'}
      />
      <Column gap="none" isFlexible>
        <Text weight="semibold">{label}</Text>
        <Caption>{reason}</Caption>
      </Column>
      <Text weight="bold">
        {points}
        <Caption> / {maxPoints}</Caption>
      </Text>
    </Row>
  );
}

export function FitBreakdown({ lead }) {
  return (
    <Column>
      <LeadSummary lead={lead} title="Your fit score" />
      <Divider />
      {describeFitFactors(lead).map((factor) => (
        <FitFactor key={factor.label} {...factor} />
      ))}
    </Column>
  );
}
