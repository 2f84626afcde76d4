import { ListingHeadline } from '../../../components/claims/ListingHeadline';
import { EmptyState, PagedList } from '../../../components/layout';
import { Card, IconButton } from '../../../components/ui';
import { useUnclaimedProperties } from '../../../hooks/property/useClaims';
import { useUnclaimedPropertyRemoval } from '../../../hooks/staff/useStaffMutations';
import { requestConfirmation } from '../../../stores/dialogStore';

export function UnclaimedResults({ address }) {
  const query = useUnclaimedProperties(address);
  const removal = useUnclaimedPropertyRemoval();

  async function removeListing({ id, title, addressLine }) {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${title}?`,
      message: `Nobody will be able to claim ${addressLine}, and any claims waiting on it are rejected.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(id);
    }
  }

  const renderListing = (listing) => (
    <Card>
      <ListingHeadline
        listing={listing}
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Remove ${listing.title}`}
            color="danger"
            isDisabled={removal.isPending}
            onPress={() => removeListing(listing)}
          />
        }
      />
    </Card>
  );

  return (
    <PagedList
      query={query}
      renderItem={renderListing}
      emptyState={
        <EmptyState
          subject="signpost"
          title="No unclaimed property matches"
          message="Try only the street name."
          isCompact
        />
      }
    />
  );
}
