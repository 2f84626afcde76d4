import { IconButton } from '../../../components/ui';
import { requestConfirmation } from '../../../stores/dialogStore';

/** Removes an item of a list, and asks first if any of `textFieldNames` holds text. */
export function RemoveItemButton({ form, textFieldNames, label, onRemove, ...buttonProps }) {
  async function confirmRemoval() {
    const isConfirmed =
      form.getValues(textFieldNames).every((text) => text.trim() === '') ||
      (await requestConfirmation({
        title: `${label}?`,
        message: 'What you wrote for it is removed too.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) {
      onRemove();
    }
  }

  return (
    <IconButton icon="trash-outline" label={label} onPress={confirmRemoval} {...buttonProps} />
  );
}
