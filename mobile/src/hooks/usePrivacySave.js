import { createPrivateCopy, updateProperty, updatePropertyPrivacy } from '../api/properties';
import { cacheProperty } from '../services/propertyCache';
import { toPropertyBody } from '../utils/propertyValues';
import { useOnlineMutation } from './useOnlineMutation';

async function savePrivacy(propertyId, { changes, brief, isFreshCopy }) {
  if (isFreshCopy) {
    const { isPrivate, ...copyChanges } = changes;
    return createPrivateCopy(propertyId, toPropertyBody({ ...copyChanges, brief }));
  }
  // The server checks the saved brief against the new settings, so the correction goes first.
  if (brief !== undefined) {
    await updateProperty(propertyId, { brief });
  }
  return updatePropertyPrivacy(propertyId, toPropertyBody(changes));
}

/** Returns a function that resolves with the saved property, or with its fresh copy. */
export const usePrivacySave = (propertyId) =>
  useOnlineMutation((variables) => savePrivacy(propertyId, variables), {
    onSuccess: cacheProperty,
    // The form shows the error.
    onError: undefined,
  }).mutateAsync;
