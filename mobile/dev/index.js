import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../App';
import { createSocket } from '../src/api/socket';
import { TestLoginButtons } from './TestLoginButtons';

const { extra, hostUri } = Constants.expoConfig;
// The API runs on the machine that serves the bundle.
const hostname = hostUri?.split(':')[0] ?? 'localhost';

const services = {
  apiUrl: extra.apiUrl ?? `http://${hostname}:${extra.apiPort}`,
  createSocket,
  platformSignIn: { isAvailable: true, Buttons: TestLoginButtons },
};

registerRootComponent(() => <App services={services} />);
