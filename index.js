import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';

import App from './App';
import services from './libs/services';

function PhoneApp() {
  return <App services={services} />;
}

services.splashScreen.preventAutoHide();
registerRootComponent(PhoneApp);
