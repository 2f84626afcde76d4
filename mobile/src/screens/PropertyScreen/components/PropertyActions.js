import { DeletePropertyRow } from '../../../components/owner/DeletePropertyRow';
import { Button, ListCard, ListRow } from '../../../components/ui';
import { PROPERTY_ACTION_LABELS, STOP_ACTIONS } from '../../../constants/propertyLabels';
import { RouteName } from '../../../constants/routeNames';
import { PropertyStatus } from '../../../generated/api-enums';
import { useSearchStop } from '../../../hooks/property/usePropertyActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { findPublishAction } from '../../../utils/property/publication';

export function PrimaryAction({ property }) {
  const navigation = useAppNavigation();
  const openRoute = (routeName) => navigation.navigate(routeName, { propertyId: property.id });
  if (property.status !== PropertyStatus.SEEKING) {
    const label =
      property.status === PropertyStatus.DRAFT
        ? 'Preview and publish'
        : PROPERTY_ACTION_LABELS[findPublishAction(property).action];
    return <Button label={label} onPress={() => openRoute(RouteName.PUBLISH_PROPERTY)} />;
  }
  return property.pitchCount > 0 ? (
    <Button label="See pitches" onPress={() => openRoute(RouteName.PITCHES)} />
  ) : (
    <Button label="Browse co-hosts" onPress={() => navigation.openTab(RouteName.EXPLORE)} />
  );
}

export function ManageActions({ property }) {
  const confirmStop = useSearchStop(property);
  const stopActions = property.availableActions.filter(({ action }) => action in STOP_ACTIONS);
  return (
    <ListCard>
      {stopActions.map(({ action, status }) => (
        <ListRow
          key={action}
          label={PROPERTY_ACTION_LABELS[action]}
          title={PROPERTY_ACTION_LABELS[action]}
          subtitle={property.queuedStatus === status && 'Takes effect once it’s sent'}
          icon={STOP_ACTIONS[action].icon}
          trailing={null}
          isDisabled={Boolean(property.queuedStatus)}
          onPress={() => confirmStop({ action, status })}
        />
      ))}
      <DeletePropertyRow property={property} />
    </ListCard>
  );
}
