import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { showToast, showWriteToast } from '../../services/toasts';
import { pickDetailChanges, pickDetails } from '../../utils/property/propertyValues';
import { findRefusedEdit, isEditorItem } from '../../utils/property/queuedProperty';
import { useOutbox, useQueuedWrite } from '../useOutbox';
import { usePhotoUpload } from './usePropertyPhotos';

/**
 * Returns a function that saves the editor's values and resolves with the property's id.
 * `property` is undefined for a new one.
 */
export function usePropertySave(property) {
  const outbox = useOutbox();
  const submitCreation = useQueuedWrite('createProperty');
  const submitUpdate = useQueuedWrite('updateProperty');
  const enqueuePhotos = usePhotoUpload();
  const [propertyId] = useState(() => property?.id ?? randomUUID());

  async function saveNewProperty({ privacy, photos, ...details }) {
    const target = { propertyId, title: details.title };
    const values = { ...pickDetails(details), ...privacy };
    const outcome = await submitCreation({ ...target, values });
    await enqueuePhotos(target, photos);
    showWriteToast(outcome, 'Saved as a draft');
  }

  // The edits queued behind the refused one are folded into it, or they would undo the correction.
  function correctRefusedEdit(refusedItem, { title, values }) {
    const editorItems = property.outboxItems.filter(isEditorItem);
    const foldedItems = editorItems.slice(editorItems.indexOf(refusedItem));
    const queuedValues = foldedItems.map((item) => item.variables.values);
    outbox.retry(refusedItem.id, { title, values: Object.assign({}, ...queuedValues, values) });
    foldedItems.slice(1).forEach((item) => outbox.discard(item.id));
    showToast('Saved. We’re sending it again.');
  }

  async function saveChanges(formValues, initialValues) {
    const { title, privacy } = formValues;
    const values = pickDetailChanges(initialValues, formValues);
    const refusedItem = findRefusedEdit(property);
    if (refusedItem) {
      correctRefusedEdit(refusedItem, { title, values: { ...values, ...privacy } });
    } else if (Object.keys(values).length > 0) {
      showWriteToast(await submitUpdate({ propertyId, title, values }), 'Changes saved');
    }
  }

  return async function saveProperty(formValues, initialValues) {
    const values = { ...formValues, listingUrl: formValues.listingUrl?.trim() || null };
    await (property ? saveChanges(values, initialValues) : saveNewProperty(values));
    return propertyId;
  };
}
