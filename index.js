// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {nativePlatform} from './src/platform/native/nativePlatform';
import {registerNotificationHandlers} from './src/platform/native/notifications';

// Notification events can arrive while no component is mounted.
registerNotificationHandlers();

function PhoneApp() {
  return <App platform={nativePlatform} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
