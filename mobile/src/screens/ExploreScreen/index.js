import { CohostCard } from '../../components/cohost/CohostCard';
import { PagedList, Screen } from '../../components/layout';
import { PropertyCardView } from '../../components/property/PropertyCardView';
import { RouteName } from '../../constants/routeNames';
import { ResultType, useSearchResults } from '../../hooks/discovery/useSearchResults';
import { NoResults } from './components/NoResults';
import { SearchHeader } from './components/SearchHeader';

export function ExploreScreen({ navigation }) {
  const results = useSearchResults();

  const renderCohost = (cohost) => (
    <CohostCard
      cohost={cohost}
      onPress={() => navigation.navigate(RouteName.COHOST, { cohostId: cohost.id })}
    />
  );
  const renderCard = (card) => (
    <PropertyCardView
      card={card}
      onPress={() => navigation.navigate(RouteName.PROPERTY_CARD, { propertyId: card.propertyId })}
    />
  );

  return (
    <Screen query={results.query}>
      <PagedList
        query={results.query}
        items={results.items}
        header={<SearchHeader results={results} />}
        getItemKey={(item) => item.id ?? item.propertyId}
        renderItem={results.type === ResultType.CARDS ? renderCard : renderCohost}
        emptyState={<NoResults results={results} />}
      />
    </Screen>
  );
}
