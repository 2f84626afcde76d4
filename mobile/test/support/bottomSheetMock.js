// The library's own mock renders a sheet's content even while the sheet is closed.
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export { TextInput as BottomSheetTextInput, View as BottomSheetScrollView } from 'react-native';

export const BottomSheetModalProvider = ({ children }) => children;

export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? <View>{children}</View> : null;
}
