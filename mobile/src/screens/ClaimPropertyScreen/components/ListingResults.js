import { ListingHeadline } from '../../../components/claims/ListingHeadline';
import { EmptyState, PagedList } from '../../../components/layout';
import { Badge, BadgeRow, Card, Icon } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { useUnclaimedProperties } from '../../../hooks/property/useClaims';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

function ListingCard({ listing, onPress }) {
  return listing.canClaim ? (
    <Card label={`Claim ${listing.title}, ${listing.addressLine}`} onPress={onPress}>
      <ListingHeadline
        listing={listing}
        trailing={<Icon name="chevron-forward" size={18} color="textSubtle" />}
      />
    </Card>
  ) : (
    <Card>
      <ListingHeadline listing={listing} />
      <BadgeRow>
        <Badge label="You’ve claimed this" tone="warning" icon="lock-closed" />
      </BadgeRow>
    </Card>
  );
}

export function ListingResults({ address, onSelect }) {
  const navigation = useAppNavigation();
  const query = useUnclaimedProperties(address);

  return (
    <PagedList
      query={query}
      renderItem={(listing) => <ListingCard listing={listing} onPress={() => onSelect(listing)} />}
      emptyState={
        <EmptyState
          isCompact
          subject="signpost"
          title="No listing at that address"
          message="Try just the street name, or add the property yourself."
          action={{
            label: 'Add it as new',
            onPress: () => navigation.replace(RouteName.PROPERTY_EDITOR),
          }}
        />
      }
    />
  );
}
