import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { addDismissListener } from '../platform/dismissListener';

/** While `isEnabled`, Android's back button calls `onBack` instead of closing the screen. */
export function useSystemBack(isEnabled, onBack) {
  const isActive = useIsFocused() && isEnabled;
  const handleBack = useEffectEvent(onBack);
  useEffect(() => (isActive ? addDismissListener(() => handleBack()) : undefined), [isActive]);
}
