import { FEE_UNIT_LABELS } from '../../constants/labels';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import {
  countOpenings,
  formatFee,
  formatFeeAmount,
  formatReplyTime,
} from '../../utils/cohost/formatCohost';
import { formatCount } from '../../utils/formatText';
import { Avatar, Badge, BadgeRow, Caption, Card, Column, Row, Text } from '../ui';
import { InsuranceBadge } from './InsuranceBadge';
import { RatingLine } from './RatingLine';

/** Logo, name, rating and a fee: the profile's own, or that of a pitch. */
export function CohostHeadline({ cohost, fee = cohost }) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Row>
      <Avatar name={cohost.businessName} imageUrl={cohost.logoUrl} />
      <Column gap="xxs" isFlexible>
        <Text variant="heading" numberOfLines={2}>
          {cohost.businessName}
        </Text>
        <RatingLine cohost={cohost} />
        {isNarrow && <Text weight="bold">{formatFee(fee)}</Text>}
      </Column>
      {!isNarrow && (
        <Column gap="none" align="flex-end">
          <Text variant="title" maxFontSizeMultiplier={1.3}>
            {formatFeeAmount(fee)}
          </Text>
          <Caption maxFontSizeMultiplier={1.3}>{FEE_UNIT_LABELS[fee.feeModel]}</Caption>
        </Column>
      )}
    </Row>
  );
}

function CohostBadges({ cohost }) {
  const openingCount = countOpenings(cohost);
  return (
    <BadgeRow>
      <InsuranceBadge status={cohost.insuranceStatus} />
      <Badge label={openingCount > 0 ? formatCount(openingCount, 'opening') : 'Fully booked'} />
      {cohost.medianReplyMinutes !== null && (
        <Badge label={formatReplyTime(cohost.medianReplyMinutes)} />
      )}
    </BadgeRow>
  );
}

/** @param {{ cohost: import('../../generated/api-types').CohostSummaryDto }} props */
export function CohostCard({ cohost, onPress }) {
  return (
    <Card onPress={onPress}>
      <CohostHeadline cohost={cohost} />
      <CohostBadges cohost={cohost} />
    </Card>
  );
}
