import { useState } from 'react';
import { EmptyState, PagedList, Screen } from '../../components/layout';
import { ApprovalGate } from '../../components/lead/ApprovalGate';
import { PropertyCardView } from '../../components/property/PropertyCardView';
import { LocationPicker } from '../../components/region/LocationPicker';
import { Caption, ChipGroup, ListCard } from '../../components/ui';
import { SERVICE_OPTIONS } from '../../constants/labels';
import { RouteName } from '../../constants/routeNames';
import { useCards } from '../../hooks/lead/useCards';
import { formatServices } from '../../utils/cohost/formatCohost';

const TITLE = 'Browse owners';
const NO_OWNERS_CONTENT = {
  subject: 'mailbox',
  title: 'No owners to show yet',
  message: 'New searches appear here as soon as owners publish them.',
};

function OwnerList({ navigation }) {
  const [location, setLocation] = useState({});
  const [services, setServices] = useState([]);
  const cardsQuery = useCards({ ...location, services });

  function clearFilters() {
    setLocation({});
    setServices([]);
  }

  const hasFilters = Boolean(location.townId ?? location.county) || services.length > 0;
  const noMatchesContent = {
    subject: 'signpost',
    title: 'No owners match',
    message: 'Try a wider area or other services.',
    action: { label: 'Clear filters', onPress: clearFilters },
  };
  const filters = (
    <>
      <ListCard>
        <LocationPicker location={location} onChange={setLocation} />
      </ListCard>
      <ChipGroup
        label="Services"
        options={SERVICE_OPTIONS}
        value={services}
        onChange={setServices}
        isScrolling
      />
    </>
  );

  return (
    <Screen title={TITLE} query={cardsQuery}>
      <PagedList
        query={cardsQuery}
        header={filters}
        getItemKey={(card) => card.propertyId}
        renderItem={(card) => (
          <PropertyCardView
            card={card}
            onPress={() =>
              navigation.navigate(RouteName.PROPERTY_CARD, { propertyId: card.propertyId })
            }
          >
            <Caption>Needs {formatServices(card.servicesNeeded)}</Caption>
          </PropertyCardView>
        )}
        emptyState={
          <EmptyState {...(hasFilters ? noMatchesContent : NO_OWNERS_CONTENT)} isCompact />
        }
      />
    </Screen>
  );
}

export const BrowseOwnersScreen = ({ navigation }) => (
  <ApprovalGate title={TITLE}>
    <OwnerList navigation={navigation} />
  </ApprovalGate>
);
