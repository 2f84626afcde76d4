import { EmptyState, QueryContent, Screen, ScrollBody } from '../../components/layout';
import { PropertySkeleton } from '../../components/ui';
import { useRevealedProperty } from '../../hooks/conversation/useDisclosures';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RevealedDetails } from './components/RevealedDetails';

export function RevealedPropertyScreen({ route }) {
  const navigation = useAppNavigation();
  const propertyQuery = useRevealedProperty(route.params.propertyId);

  return (
    <Screen title="Revealed property">
      {propertyQuery.error?.isRefusal ? (
        <ScrollBody>
          <EmptyState
            subject="signpost"
            title="This property isn’t revealed to you"
            message="The owner chooses who sees the full details, and for how long."
            action={{ label: 'Back', onPress: navigation.goBack }}
          />
        </ScrollBody>
      ) : (
        <QueryContent query={propertyQuery} skeleton={<PropertySkeleton />}>
          {(property) => (
            <ScrollBody query={propertyQuery}>
              <RevealedDetails property={property} />
            </ScrollBody>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
