import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ROUTES } from './constants/Routes';
import useNotices from './hooks/app/useNotices';
import useRelockReset from './hooks/app/useRelockReset';
import useBrowserStore from './hooks/useBrowserStore';
import useDeviceSettings from './hooks/useDeviceSettings';
import useTheme from './hooks/useTheme';
import ArchiveScreen from './screens/ArchiveScreen';
import BrowserScreen from './screens/BrowserScreen';
import FavoritesScreen from './screens/FavoritesScreen';
import FirstRunScreen from './screens/FirstRunScreen';
import HistoryScreen from './screens/HistoryScreen';
import ReaderScreen from './screens/ReaderScreen';
import SettingsScreen from './screens/SettingsScreen';
import SiteRulesScreen from './screens/SiteRulesScreen';
import SpaceEditorScreen from './screens/SpaceEditorScreen';
import SpacesScreen from './screens/SpacesScreen';
import TabSwitcherScreen from './screens/TabSwitcherScreen';

const Stack = createNativeStackNavigator();

export default function AppNavigator() {
  const theme = useTheme();
  const { isReduceMotionEnabled } = useDeviceSettings();
  const hasSpaces = useBrowserStore((state) => state.spaces.length > 0);
  const navigationRef = useNavigationContainerRef();

  useNotices(() => navigationRef.navigate(ROUTES.archive));
  useRelockReset(() => navigationRef.dispatch(StackActions.popTo(ROUTES.browser)));

  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: theme.background }
  };
  const getTransition = (animation) => ({
    animation: isReduceMotionEnabled ? 'none' : animation,
    animationDuration: 220
  });

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, ...getTransition('default') }}>
        {hasSpaces ? (
          <>
            <Stack.Group screenOptions={getTransition('fade')}>
              <Stack.Screen name={ROUTES.browser} component={BrowserScreen} />
              <Stack.Screen name={ROUTES.tabSwitcher} component={TabSwitcherScreen} />
              <Stack.Screen name={ROUTES.reader} component={ReaderScreen} />
            </Stack.Group>
            <Stack.Screen name={ROUTES.archive} component={ArchiveScreen} />
            <Stack.Screen name={ROUTES.favorites} component={FavoritesScreen} />
            <Stack.Screen name={ROUTES.history} component={HistoryScreen} />
            <Stack.Screen name={ROUTES.spaces} component={SpacesScreen} />
            <Stack.Screen name={ROUTES.spaceEditor} component={SpaceEditorScreen} />
            <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
            <Stack.Screen name={ROUTES.siteRules} component={SiteRulesScreen} />
          </>
        ) : (
          <Stack.Screen name={ROUTES.firstRun} component={FirstRunScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
