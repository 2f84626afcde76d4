import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

/** Unlike selectionAsync, which drives the vibrator, this obeys the touch feedback setting. */
export function playSelectionHaptic() {
  performAndroidHapticsAsync(AndroidHaptics.Clock_Tick).catch(() => {});
}
