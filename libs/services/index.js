import AsyncStorage from '@react-native-async-storage/async-storage';
import { StatusBar } from 'react-native';
import { WebView } from 'react-native-webview';

import * as accessibility from './Accessibility';
import * as appIcon from './AppIcon';
import * as authentication from './Authentication';
import * as favicons from './Favicons';
import * as files from './Files';
import * as haptics from './Haptics';
import * as keyboard from './Keyboard';
import * as lifecycle from './Lifecycle';
import * as linking from './Linking';
import * as localization from './Localization';
import * as network from './Network';
import SafeAreaProvider from './SafeAreaProvider';
import * as sharing from './Sharing';
import * as splashScreen from './SplashScreen';
import { createWebEngine } from './WebEngine';

export default {
  WebView,
  SafeAreaProvider,
  StatusBar,
  storage: AsyncStorage,
  webEngine: createWebEngine(),
  accessibility,
  appIcon,
  authentication,
  favicons,
  files,
  haptics,
  keyboard,
  lifecycle,
  linking,
  localization,
  network,
  sharing,
  splashScreen
};
