import {
  buildExternalLinkProps,
  Caption,
  Column,
  ListCard,
  ListRow,
  Notice,
  PhotoCarousel,
  StatCard,
  Text,
} from '../../../components/ui';
import { TIER_LABELS } from '../../../constants/labels';
import { RouteName } from '../../../constants/routeNames';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatCardDetails, formatCardTitle } from '../../../utils/property/formatProperty';

const MISSING_BAND = 'Not shared';

export function CardOverview({ card, isQuoteRequested }) {
  const navigation = useAppNavigation();
  const { propertyId, listingUrl } = card;
  return (
    <Column gap="lg">
      {card.photos.length > 0 && <PhotoCarousel photos={card.photos} />}
      <Column gap="xs">
        {!card.isPrivate && (
          <Caption weight="bold" color="brand">
            {TIER_LABELS[card.tier]} home
          </Caption>
        )}
        <Text variant="display" role="heading" aria-level={2}>
          {formatCardTitle(card)}
        </Text>
        <Text color="textSubtle">{formatCardDetails(card)}</Text>
      </Column>
      {isQuoteRequested && (
        <Notice
          tone="warning"
          icon="mail-unread"
          title="Quote requested"
          message="This owner asked for your price. A pitch answers them."
        />
      )}
      {card.isPrivate && !card.isRevealed && (
        <Notice
          tone="private"
          icon="lock-closed"
          title="Private search"
          message="The name, photos and address stay hidden unless the owner reveals them to you."
        />
      )}
      <StatCard
        stats={[
          { value: card.revenueBand ?? MISSING_BAND, label: 'revenue a year' },
          { value: card.occupancyBand ?? MISSING_BAND, label: 'booked' },
        ]}
      />
      {(listingUrl || card.isRevealed) && (
        <ListCard>
          {card.isRevealed && (
            <ListRow
              title="See the full property"
              subtitle="The owner revealed it to you"
              icon="eye-outline"
              onPress={() => navigation.navigate(RouteName.REVEALED_PROPERTY, { propertyId })}
            />
          )}
          {listingUrl && (
            <ListRow
              label="View the listing"
              title="View the listing"
              subtitle={new URL(listingUrl).hostname}
              icon="globe-outline"
              {...buildExternalLinkProps(listingUrl)}
            />
          )}
        </ListCard>
      )}
    </Column>
  );
}
