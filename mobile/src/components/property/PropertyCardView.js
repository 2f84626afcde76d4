import { formatCardDetails, formatCardTitle } from '../../utils/property/formatProperty';
import {
  Badge,
  BadgeRow,
  buildTileShape,
  Caption,
  Card,
  Column,
  IconTile,
  Photo,
  Row,
  Text,
} from '../ui';

export const PrivateBadge = ({ label = 'Private search' }) => (
  <Badge label={label} icon="lock-closed" tone="private" />
);

/** The cover photo, or a lock for a private search. */
export function CardThumbnail({ card, size = 52 }) {
  if (card.isPrivate) {
    return <IconTile icon="lock-closed" tone="private" size={size} />;
  }
  const [coverPhoto] = card.photos;
  return coverPhoto ? (
    <Photo photo={coverPhoto} style={buildTileShape(size)} />
  ) : (
    <IconTile icon="home" size={size} />
  );
}

/**
 * A property as co-hosts see it. In a list, with `onPress`, the brief is shortened.
 *
 * @param {{ card: import('../../generated/api-types').PropertyCardDto }} props
 */
export function PropertyCardView({ card, onPress, children }) {
  return (
    <Card onPress={onPress}>
      <Row>
        <CardThumbnail card={card} />
        <Column gap="xxs" isFlexible>
          <Text variant="heading">{formatCardTitle(card)}</Text>
          <Caption>{formatCardDetails(card)}</Caption>
        </Column>
      </Row>
      {card.brief !== '' && <Text numberOfLines={onPress ? 3 : undefined}>{card.brief}</Text>}
      <BadgeRow>
        {card.isPrivate && <PrivateBadge />}
        <Badge label={card.revenueBand ? `${card.revenueBand} a year` : 'Revenue not shared'} />
        {card.occupancyBand && <Badge label={`${card.occupancyBand} booked`} />}
      </BadgeRow>
      {children}
    </Card>
  );
}
