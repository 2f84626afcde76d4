import { useState } from 'react';
import { EmptyState, PagedList, Screen } from '../../components/layout';
import { PropertyCardView } from '../../components/property/PropertyCardView';
import { LocationPicker } from '../../components/region/LocationPicker';
import { ChipGroup, ListCard } from '../../components/ui';
import { SERVICE_OPTIONS } from '../../constants/labels';
import { RouteName } from '../../constants/routeNames';
import { useCards } from '../../hooks/useCards';

export function BrowseOwnersScreen({ navigation }) {
  const [location, setLocation] = useState({});
  const [services, setServices] = useState([]);
  const cardsQuery = useCards({ ...location, services });

  function clearFilters() {
    setLocation({});
    setServices([]);
  }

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
    <Screen title="Browse owners" query={cardsQuery}>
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
          />
        )}
        emptyState={
          <EmptyState
            subject="signpost"
            title="No owners here yet"
            message="Try a wider area or other services."
            action={{ label: 'Clear filters', onPress: clearFilters }}
            isCompact
          />
        }
      />
    </Screen>
  );
}
