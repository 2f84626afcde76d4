import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './App';
import { createSocket } from './src/api/socket';
import { platformSignIn } from './src/platform/platformSignIn';
import { pushService } from './src/platform/pushService';

const services = {
  apiUrl: Constants.expoConfig.extra.apiUrl,
  createSocket,
  platformSignIn,
  pushService,
};

registerRootComponent(() => <App services={services} />);
