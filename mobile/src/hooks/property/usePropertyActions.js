import { deleteProperty, setPropertyStatus } from '../../api/properties';
import { PROPERTY_ACTION_LABELS, STOP_ACTIONS } from '../../constants/propertyLabels';
import { RouteName } from '../../constants/routeNames';
import { PropertyStatus } from '../../generated/api-enums';
import { cacheProperty, evictProperty } from '../../services/propertyCache';
import { showErrorToast, showSuccessToast, showWriteToast } from '../../services/toasts';
import { requestConfirmation } from '../../stores/dialogStore';
import { isCreationItem } from '../../utils/property/queuedProperty';
import { useAppNavigation } from '../useAppNavigation';
import { useOnlineMutation } from '../useOnlineMutation';
import { useOutbox, useQueuedWrite } from '../useOutbox';

const DELETION_CONFIRMATION = {
  title: 'Delete this property?',
  bulletPoints: [
    'Its details, photos and unsent changes are erased for good.',
    'Its pitches close, and any reveal ends.',
    'Its conversations stay, but become read-only.',
  ],
  confirmLabel: 'Delete property',
  isDestructive: true,
};

/** Publishes, resumes or reopens a search. */
export function usePublication(propertyId) {
  const navigation = useAppNavigation();
  return useOnlineMutation(() => setPropertyStatus(propertyId, PropertyStatus.SEEKING), {
    onSuccess: (property) => {
      cacheProperty(property);
      showSuccessToast('Your search is live');
      navigation.goBack();
    },
  });
}

/** Returns a function that confirms and queues one of STOP_ACTIONS. */
export function useSearchStop({ id: propertyId, title }) {
  const submitStatus = useQueuedWrite('setPropertyStatus');

  return async function confirmStop({ action, status }) {
    const { confirmation, successText } = STOP_ACTIONS[action];
    const confirmLabel = PROPERTY_ACTION_LABELS[action];
    if (await requestConfirmation({ ...confirmation, confirmLabel })) {
      await submitStatus({ propertyId, title, status }).then(
        (outcome) => showWriteToast(outcome, successText),
        showErrorToast,
      );
    }
  };
}

/** `onDeleted` runs just before the app returns to My properties. */
export function usePropertyDeletion(property, onDeleted) {
  const navigation = useAppNavigation();
  const outbox = useOutbox();

  function removeFromDevice() {
    // Newest first, so that discarding an item never releases one that waited for it.
    [...property.outboxItems].reverse().forEach((item) => outbox.discard(item.id));
    onDeleted?.();
    navigation.openTab(RouteName.PROPERTIES);
    evictProperty(property.id);
    showSuccessToast('Property deleted');
  }
  const deletion = useOnlineMutation(deleteProperty, { onSuccess: removeFromDevice });

  async function confirmDeletion() {
    if (!(await requestConfirmation(DELETION_CONFIRMATION))) {
      return;
    }
    // The creation may have been sent while the confirmation was open.
    const creationItem = outbox.findItem(property.outboxItems.find(isCreationItem)?.id);
    if (!property.isLocalOnly || !creationItem) {
      deletion.mutate(property.id);
    } else if (outbox.isBeingSent(creationItem.id)) {
      showErrorToast({ reason: 'This property is being saved. Delete it once that has finished.' });
    } else {
      removeFromDevice();
    }
  }

  return { confirmDeletion, isDeleting: deletion.isPending };
}
