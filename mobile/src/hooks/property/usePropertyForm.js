import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { showToast } from '../../services/toasts';
import {
  DEFAULT_DETAILS,
  DEFAULT_PRIVACY,
  pickDetails,
  pickPrivacy,
} from '../../utils/property/propertyValues';
import { findRefusedEdit, listUncorrectedErrors } from '../../utils/property/queuedProperty';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { useFormSubmit, useRefusedFields } from '../form/useFormSubmit';
import { useRecoverableChanges } from '../form/useRecoverableChanges';
import { useAddressResolution } from './useAddressResolution';
import { usePropertySave } from './usePropertySave';

// Unsaved photos are in the cache directory, which may not survive a restart.
const RECOVERABLE_FIELDS = [...Object.keys(DEFAULT_DETAILS), 'privacy'];

/** `privacy` is a field only while it can be part of the request that creates the property. */
function buildInitialValues(property) {
  if (!property) {
    return { ...DEFAULT_DETAILS, privacy: DEFAULT_PRIVACY, photos: [] };
  }
  const isCreationRefused = property.isLocalOnly && findRefusedEdit(property);
  return { ...pickDetails(property), ...(isCreationRefused && { privacy: pickPrivacy(property) }) };
}

function findUncorrectedRefusal(property) {
  const fieldErrors = property ? listUncorrectedErrors(property) : [];
  return fieldErrors.length > 0 ? { reason: fieldErrors[0].reason, fieldErrors } : undefined;
}

/** The editor's state, for an OwnProperty or, when `property` is undefined, a new one. */
export function usePropertyForm(property, onSaved) {
  const [initialValues] = useState(() => buildInitialValues(property));
  const [initialRefusal] = useState(() => findUncorrectedRefusal(property));
  const form = useForm({
    defaultValues: initialValues,
    // Otherwise an error that the form opens with would stay until the first Save.
    mode: initialRefusal ? 'onChange' : 'onSubmit',
  });
  const scrollRef = useRef(null);
  const address = useAddressResolution(form);
  const saveProperty = usePropertySave(property);
  const draftKey = `property:${property?.id ?? 'new'}`;
  const clearDraft = useRecoverableChanges(form, draftKey, RECOVERABLE_FIELDS);
  const allowLeaving = useDiscardGuard(form.formState.isDirty, clearDraft);

  useRefusedFields(form, initialRefusal);

  const submitForm = useFormSubmit(form, async () => {
    if (!(await address.confirmLocation())) {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: 0 });
      showToast('Check the county before you save.');
      return;
    }
    const propertyId = await saveProperty(form.getValues(), initialValues);
    allowLeaving();
    onSaved(propertyId);
  });

  return {
    form,
    address,
    scrollRef,
    hasPrivacyField: 'privacy' in initialValues,
    allowLeaving,
    submitForm,
  };
}
