/** Makes the Escape key call `onDismiss`. Returns a function that unsubscribes. */
export function addDismissListener(onDismiss) {
  const handleKeyDown = (event) => event.key === 'Escape' && onDismiss();
  // Capturing, because a focused TextInput stops key events from bubbling.
  document.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
}
