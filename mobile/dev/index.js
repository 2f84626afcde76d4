import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../App';
import { createSocket } from '../src/api/socket';
import { showNotificationToast } from '../src/services/toasts';
import { RecordingPushService } from './RecordingPushService';
import { TestLoginButtons } from './TestLoginButtons';

const { extra, hostUri } = Constants.expoConfig;
// The API runs on the machine that serves the bundle.
const hostname = hostUri?.split(':')[0] ?? 'localhost';

const pushService = new RecordingPushService({
  onPresent: (notification) =>
    showNotificationToast({
      ...notification,
      onPress: () => pushService.tapNotification(notification),
    }),
});
setInterval(() => pushService.fireDueNotifications(Date.now()), 1_000);

const services = {
  apiUrl: extra.apiUrl ?? `http://${hostname}:${extra.apiPort}`,
  createSocket,
  platformSignIn: { isAvailable: true, Buttons: TestLoginButtons },
  pushService,
};

registerRootComponent(() => <App services={services} />);
