import {AppRegistry} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {name as appName} from './app.json';
import {createNativeServices} from './src/native/services';
import App from './src/screens/App';
import {getRootStore} from './src/stores/RootStore';

const services = createNativeServices();

// Android delivers notification events without mounting the app.
getRootStore(services).reminders.subscribeToNotifications();

function NativeApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => NativeApp);
