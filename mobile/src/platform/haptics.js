import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic() {
  // A device without a haptic engine rejects, which changes nothing for the user.
  selectionAsync().catch(() => {});
}
