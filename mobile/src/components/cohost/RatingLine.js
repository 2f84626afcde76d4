import { formatRating, formatRatingSource } from '../../utils/cohost/formatCohost';
import { Caption, Icon, Row } from '../ui';

export function RatingLine({ cohost }) {
  if (cohost.ratingCount === 0) {
    return <Caption>New on Pinekey</Caption>;
  }
  return (
    <Row gap="xs">
      <Icon name="star" size={14} color="star" />
      <Caption>
        <Caption color="text" weight="bold">
          {formatRating(cohost.ratingAvg)}
        </Caption>
        {` (${cohost.ratingCount}) · ${formatRatingSource(cohost)}`}
      </Caption>
    </Row>
  );
}
