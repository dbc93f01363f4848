// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {nativePlatform} from './src/platform/native/nativePlatform';
import {registerNotificationHandlers} from './src/platform/native/notifications';
import {socketPushService} from './src/services/pushService';

// Notification events can arrive while no component is mounted.
registerNotificationHandlers();

// No push vendor is used: messages arrive over the app's own socket.
const platform = {...nativePlatform, push: socketPushService};

function PhoneApp() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
