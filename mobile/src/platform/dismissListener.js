import { BackHandler } from 'react-native';

/** Makes Android's back button call `onDismiss`. Returns a function that unsubscribes. */
export function addDismissListener(onDismiss) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onDismiss();
    return true;
  });
  return () => subscription.remove();
}
