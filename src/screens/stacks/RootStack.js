import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import RecordingBarLayout from '../../components/audio/recording_bar_layout';
import {useTheme} from '../../theme/use_theme';
import {ATTACHMENT_ROUTES} from '../attachments/routes';
import {BACKUP_ROUTES} from '../backup/routes';
import {LIBRARY_ROUTES} from '../library/routes';
import {READER_ROUTES} from '../reader/routes';
import {REMINDER_ROUTES} from '../reminders/routes';
import {useNotificationNavigation} from '../reminders/use_notification_navigation';
import {REVISION_ROUTES} from '../revision/routes';
import {SEARCH_ROUTES} from '../search/routes';
import RouteLayout from './RouteLayout';

// With Metro's inline requires, a route's `getComponent` loads its screen on first use.
const ROUTES = [
  ...LIBRARY_ROUTES,
  ...READER_ROUTES,
  ...ATTACHMENT_ROUTES,
  ...REVISION_ROUTES,
  ...REMINDER_ROUTES,
  ...BACKUP_ROUTES,
  ...SEARCH_ROUTES,
];

const Stack = createNativeStackNavigator();

function renderRouteLayout({children}) {
  return <RouteLayout>{children}</RouteLayout>;
}

export default function RootStack() {
  const {colors, isDark} = useTheme();
  const navigationRef = useNavigationContainerRef();
  useNotificationNavigation(navigationRef);

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <RecordingBarLayout>
        <Stack.Navigator
          initialRouteName="Library"
          screenOptions={{headerShown: false}}
          screenLayout={renderRouteLayout}>
          {ROUTES.map(route => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Navigator>
      </RecordingBarLayout>
    </NavigationContainer>
  );
}
