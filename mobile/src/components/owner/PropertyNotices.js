import { RouteName } from '../../constants/routeNames';
import { PropertyAction } from '../../generated/api-enums';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatCount } from '../../utils/formatText';
import { findPublishAction } from '../../utils/property/publication';
import { isEditorItem } from '../../utils/property/queuedProperty';
import { Notice } from '../ui';

function getCorrectionRoute(item) {
  const params = { propertyId: item.variables.propertyId };
  if (isEditorItem(item)) {
    return [RouteName.PROPERTY_EDITOR, params];
  }
  return item.variables.photoId ? [RouteName.PROPERTY_PHOTOS, params] : [RouteName.OUTBOX];
}

/** The first refused change, or else the number that wait, explained by `waitingMessage`. */
export function UnsentChangesNotice({ property, waitingMessage }) {
  const navigation = useAppNavigation();
  const { outboxItems } = property;
  const refusedItem = outboxItems.find((item) => item.error);
  if (refusedItem) {
    const openCorrection = () => navigation.navigate(...getCorrectionRoute(refusedItem));
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        title="A change wasn’t saved"
        message={refusedItem.error.reason}
        action={{ label: 'Review and fix', onPress: openCorrection }}
      />
    );
  }
  return (
    outboxItems.length > 0 && (
      <Notice
        tone="warning"
        icon="time"
        title={`${formatCount(outboxItems.length, 'change')} waiting to send`}
        message={waitingMessage}
      />
    )
  );
}

export function BriefWarningNotice({ property }) {
  const navigation = useAppNavigation();
  const openEditor = () =>
    navigation.navigate(RouteName.PROPERTY_EDITOR, { propertyId: property.id });
  return (
    property.briefWarning && (
      <Notice
        tone="danger"
        icon="alert-circle"
        title="Your brief could identify you"
        message={property.briefWarning.reason}
        action={{ label: 'Edit the brief', onPress: openEditor }}
      />
    )
  );
}

/** The co-host hired in the earlier search is now the owner's manager. */
export function ReopenWarningNotice({ property }) {
  const navigation = useAppNavigation();
  const openPrivacy = () =>
    navigation.navigate(RouteName.PROPERTY_PRIVACY, { propertyId: property.id });
  return (
    findPublishAction(property).action === PropertyAction.REOPEN &&
    property.pitchCount > 0 && (
      <Notice
        tone="warning"
        icon="eye"
        title="Earlier co-hosts will recognize this search"
        message="Unless you hide it from them, anyone who pitched can see that you’re looking again, including a co-host you hired."
        action={{ label: 'Choose who can’t see it', onPress: openPrivacy }}
      />
    )
  );
}
