import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const useDialogStore = create(() => ({ dialog: null }));

/**
 * Shows a dialog and resolves with whether the user confirmed.
 *
 * @param {{ title: string, message?: string, bulletPoints?: string[], confirmLabel: string,
 *   cancelLabel?: string, isDestructive?: boolean }} options
 */
export function requestConfirmation(options) {
  closeDialog(false);
  // A phone's keyboard would cover the dialog's buttons, and consume the first tap on them.
  Keyboard.dismiss();
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...options, resolve } }));
}

export function closeDialog(isConfirmed) {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}
