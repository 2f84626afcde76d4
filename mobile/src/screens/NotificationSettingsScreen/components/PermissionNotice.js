import { Notice } from '../../../components/ui';
import { NotificationPermission } from '../../../constants/notifications';
import { useServices } from '../../../context/ServicesContext';
import { useNotificationPermission } from '../../../hooks/notification/useNotificationPermission';

export function PermissionNotice() {
  const { pushService } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (!permission) {
    return null;
  }
  if (permission === NotificationPermission.GRANTED) {
    return (
      <Notice
        tone="brand"
        icon="notifications"
        title="Alerts are on for this device"
        message="They never name a person or a property."
      />
    );
  }

  const settingsAction = pushService.openSettings && {
    label: 'Open Settings',
    onPress: () => pushService.openSettings(),
  };
  const action =
    permission === NotificationPermission.REQUESTABLE
      ? { label: 'Turn on alerts', onPress: requestPermission }
      : settingsAction;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title="Alerts are off for this device"
      message={
        action
          ? 'You’ll see updates only in Pinekey and by e-mail.'
          : 'If your browser supports them, allow notifications in its settings for this site.'
      }
      action={action}
    />
  );
}
