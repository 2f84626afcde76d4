import { DeletePropertyRow } from '../../../components/owner/DeletePropertyRow';
import { ListCard, ListRow } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatCount } from '../../../utils/formatText';

export function SavedPropertyLinks({ property, onDeleted }) {
  const navigation = useAppNavigation();
  const params = { propertyId: property.id };
  return (
    <ListCard>
      <ListRow
        title="Photos"
        subtitle={formatCount(property.photos.length, 'photo')}
        icon="images-outline"
        onPress={() => navigation.navigate(RouteName.PROPERTY_PHOTOS, params)}
      />
      {!property.isLocalOnly && (
        <ListRow
          title="Privacy"
          subtitle="Private search, location and hidden co-hosts"
          icon="lock-closed-outline"
          onPress={() => navigation.navigate(RouteName.PROPERTY_PRIVACY, params)}
        />
      )}
      <DeletePropertyRow property={property} onDeleted={onDeleted} />
    </ListCard>
  );
}
