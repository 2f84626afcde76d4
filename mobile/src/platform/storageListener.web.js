/**
 * Calls `onChange` when another tab changes a key that starts with `keyPrefix`. Returns a function
 * that unsubscribes.
 */
export function addStorageListener(keyPrefix, onChange) {
  const handleStorage = ({ key }) => key?.startsWith(keyPrefix) && onChange();
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
