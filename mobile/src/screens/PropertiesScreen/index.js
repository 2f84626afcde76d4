import { OwnClaims } from '../../components/claims/OwnClaims';
import { EmptyState, PagedList, Screen } from '../../components/layout';
import { MenuButton, PhotoCardListSkeleton } from '../../components/ui';
import { RouteName } from '../../constants/routeNames';
import { useProperties } from '../../hooks/property/useProperties';
import { OwnPropertyCard } from './components/OwnPropertyCard';

export function PropertiesScreen({ navigation }) {
  const propertiesQuery = useProperties();
  const addAction = {
    label: 'Add new',
    onPress: () => navigation.navigate(RouteName.PROPERTY_EDITOR),
  };
  const claimAction = {
    label: 'Claim existing',
    onPress: () => navigation.navigate(RouteName.CLAIM_PROPERTY),
  };
  const isEmpty = propertiesQuery.data !== undefined && propertiesQuery.items.length === 0;

  const addMenu = (
    <MenuButton
      title="Add a property"
      label="Add a property"
      icon="add"
      variant="primary"
      actions={[
        { ...addAction, icon: 'home-outline', description: 'Describe it and the help you need' },
        { ...claimAction, icon: 'key-outline', description: 'Find one that we already list' },
      ]}
    />
  );

  return (
    <Screen title="My properties" query={propertiesQuery} headerAction={!isEmpty && addMenu}>
      <PagedList
        query={propertiesQuery}
        renderItem={(property) => <OwnPropertyCard property={property} />}
        skeleton={<PhotoCardListSkeleton />}
        // Below the tall empty state, a pending claim would be out of sight.
        header={isEmpty && <OwnClaims />}
        footer={!isEmpty && <OwnClaims />}
        emptyState={
          <EmptyState
            subject="cabin"
            title="Add your first property"
            message="Say what you need, and co-hosts who work in your town will pitch you. It’s free."
            action={addAction}
            secondaryAction={claimAction}
          />
        }
      />
    </Screen>
  );
}
