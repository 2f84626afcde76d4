import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { addUnloadGuard } from '../../platform/unloadGuard';
import { requestConfirmation } from '../../stores/dialogStore';

/**
 * Asks before leaving a screen with unsaved input, and calls `onLeave` when the user does leave.
 * Returns a function to call once the input is saved, before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges, onLeave) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) {
      onLeave?.();
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => (hasUnsavedChanges ? addUnloadGuard() : undefined), [hasUnsavedChanges]);

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
