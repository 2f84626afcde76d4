import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorReason } from '../utils/errors';

const NOTIFICATION_DURATION_MS = 6_000;

function presentToast(type, text) {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

export const showToast = (text) => presentToast('info', text);
export const showSuccessToast = (text) => presentToast('success', text);
export const showErrorToast = (error) => presentToast('error', getErrorReason(error));

export function showNotificationToast({ title, body, onPress }) {
  Toast.show({
    type: 'notification',
    text1: title,
    text2: body,
    visibilityTime: NOTIFICATION_DURATION_MS,
    onPress: () => {
      Toast.hide();
      onPress();
    },
  });
  AccessibilityInfo.announceForAccessibility(title);
}

/** Confirms the outcome of useQueuedWrite: `sentText` when the server has it. */
export const showWriteToast = ({ isSent }, sentText) =>
  isSent
    ? showSuccessToast(sentText)
    : showToast('Saved on this device. We’ll send it when we can.');
