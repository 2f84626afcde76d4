import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createPrivateCopy, updateProperty, updatePropertyPrivacy } from '../../api/properties';
import { cacheProperty } from '../../services/propertyCache';
import { toPropertyBody } from '../../utils/property/propertyValues';
import { useOnlineMutation } from '../useOnlineMutation';

async function updatePrivacy(propertyId, { changes, brief }) {
  // The server checks the saved brief against the new settings, so the correction goes first.
  if (brief !== undefined) {
    await updateProperty(propertyId, { brief });
  }
  return updatePropertyPrivacy(propertyId, toPropertyBody(changes));
}

/** Returns a function that resolves with the saved property, or with its fresh copy. */
export function usePrivacySave(propertyId) {
  // One key per body: a replay would return the first copy, without the settings edited since.
  const [idempotencyKeyByBody] = useState(() => new Map());

  function createCopy({ changes: { isPrivate, ...copyChanges }, brief }) {
    const body = toPropertyBody({ ...copyChanges, brief });
    const bodyJson = JSON.stringify(body);
    const idempotencyKey = idempotencyKeyByBody.get(bodyJson) ?? randomUUID();
    idempotencyKeyByBody.set(bodyJson, idempotencyKey);
    return createPrivateCopy(propertyId, body, { headers: { 'Idempotency-Key': idempotencyKey } });
  }

  return useOnlineMutation(
    (variables) =>
      variables.isFreshCopy ? createCopy(variables) : updatePrivacy(propertyId, variables),
    // The form shows the error.
    { onSuccess: cacheProperty, onError: undefined },
  ).mutateAsync;
}
