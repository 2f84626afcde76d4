import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { RouteName } from '../../constants/routeNames';
import { showSuccessToast } from '../../services/toasts';
import { requestConfirmation } from '../../stores/dialogStore';
import { pickChanges } from '../../utils/form/objectFields';
import { buildPrivacyConfirmation } from '../../utils/property/privacyConfirmation';
import { pickPrivacy } from '../../utils/property/propertyValues';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { useFormSubmit, useRefusedFields } from '../form/useFormSubmit';
import { useAppNavigation } from '../useAppNavigation';
import { usePrivacySave } from './usePrivacySave';

/** The privacy screen's state. `form` holds only the brief, which shows once it is refused. */
export function usePrivacyForm(savedProperty) {
  const navigation = useAppNavigation();
  const savePrivacy = usePrivacySave(savedProperty.id);
  const form = useForm({
    mode: 'onChange',
    values: { brief: savedProperty.brief },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const [editedSettings, setEditedSettings] = useState({});
  const [isCopyPreferred, setIsCopyPreferred] = useState(true);
  const [isBriefShown, setIsBriefShown] = useState(false);
  const { briefWarning } = savedProperty;

  const refusal = useMemo(() => briefWarning && { fieldErrors: [briefWarning] }, [briefWarning]);
  useRefusedFields(form, refusal);

  if (form.formState.errors.brief && !isBriefShown) {
    setIsBriefShown(true);
  }

  const savedSettings = pickPrivacy(savedProperty);
  const settings = { ...savedSettings, ...editedSettings };
  const changes = pickChanges(savedSettings, settings);
  const isCopyOffered = Boolean(savedProperty.canCreatePrivateCopy && changes.isPrivate);
  const isFreshCopy = isCopyOffered && isCopyPreferred;
  const isBriefEdited = useWatch({ control: form.control, name: 'brief' }) !== savedProperty.brief;
  const allowLeaving = useDiscardGuard(isBriefEdited || Object.keys(changes).length > 0);

  const submitForm = useFormSubmit(form, async ({ brief }) => {
    const confirmation = buildPrivacyConfirmation({ savedSettings, settings, isFreshCopy });
    if (confirmation && !(await requestConfirmation(confirmation))) {
      return;
    }
    const { id: propertyId } = await savePrivacy({
      changes,
      brief: isBriefEdited ? brief : undefined,
      isFreshCopy,
    });
    showSuccessToast(isFreshCopy ? 'Your private copy is ready' : 'Privacy settings saved');
    allowLeaving();
    if (isFreshCopy && navigation.isFocused()) {
      navigation.openTab(RouteName.PROPERTIES);
      navigation.navigate(RouteName.PROPERTY, { propertyId });
    } else {
      navigation.goBack();
    }
  });

  return {
    form,
    settings,
    changeSettings: (fields) => setEditedSettings((current) => ({ ...current, ...fields })),
    freshCopy: {
      isOffered: isCopyOffered,
      isSelected: isFreshCopy,
      setIsSelected: setIsCopyPreferred,
    },
    isBriefShown,
    submitForm,
  };
}
