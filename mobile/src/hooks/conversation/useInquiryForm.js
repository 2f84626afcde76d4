import { useState } from 'react';
import { useController } from 'react-hook-form';
import { RouteName } from '../../constants/routeNames';
import { showWriteToast } from '../../services/toasts';
import { useFormSubmit } from '../form/useFormSubmit';
import { useQueuedForm } from '../form/useQueuedForm';
import { useAppNavigation } from '../useAppNavigation';

/** Among several properties none is preselected: the wrong one could identify a private owner. */
function usePropertySelection(form, properties) {
  const navigation = useAppNavigation();
  const { field } = useController({ control: form.control, name: 'propertyId' });
  const [idsBeforeAdding, setIdsBeforeAdding] = useState(null);
  const [newestProperty] = properties;
  const isNewestAdded = idsBeforeAdding !== null && !idsBeforeAdding.includes(newestProperty?.id);

  function selectProperty(propertyId) {
    setIdsBeforeAdding(null);
    field.onChange(propertyId);
  }

  function addProperty() {
    setIdsBeforeAdding(properties.map(({ id }) => id));
    navigation.navigate(RouteName.PROPERTY_EDITOR, { returnsOnSave: 'true' });
  }

  const selectedProperty =
    isNewestAdded || properties.length === 1
      ? newestProperty
      : properties.find(({ id }) => id === field.value);
  return { selectedProperty, selectProperty, addProperty };
}

/** `kind` is a value of INQUIRY_KIND_BY_ROUTE. A delivered inquiry opens its conversation. */
export function useInquiryForm({ kind, cohost, properties }) {
  const navigation = useAppNavigation();
  const { submitVariables, ...queuedForm } = useQueuedForm({
    type: kind.operationType,
    target: { cohostId: cohost.id },
    defaultValues: { propertyId: null, note: '' },
  });
  const selection = usePropertySelection(queuedForm.form, properties);

  const submitForm = useFormSubmit(queuedForm.form, async ({ note }) => {
    const outcome = await submitVariables({
      propertyId: selection.selectedProperty.id,
      note: note.trim(),
      cohostName: cohost.businessName,
    });
    showWriteToast(outcome, kind.sentText);
    if (outcome.result && navigation.isFocused()) {
      navigation.replace(RouteName.CONVERSATION, { conversationId: outcome.result.conversationId });
    } else {
      navigation.goBack();
    }
  });

  return { ...queuedForm, selection, submitForm };
}
