// A react-native-web Modal renders outside the root element, and handles Escape itself.
const isInModal = (element) => element !== document.body && !element.closest('#root');

/** Makes the Escape key call `onDismiss`. Returns a function that unsubscribes. */
export function addDismissListener(onDismiss) {
  const handleKeyDown = ({ key, target }) => key === 'Escape' && !isInModal(target) && onDismiss();
  // Capturing, because a focused TextInput stops key events from bubbling.
  document.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
}
