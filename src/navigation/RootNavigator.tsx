import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement, ReactNode} from 'react';
import {SignInRequired} from '../components/account/SignInRequired';
import {useSessionServices} from '../hooks/account/useSessionServices';
import {useApprovedOrganizerId} from '../hooks/account/useUserId';
import {usePushNotifications} from '../hooks/notifications/usePushNotifications';
import {useNavigationSessionLifecycle} from '../hooks/venueNavigation/useNavigationSessionLifecycle';
import {STACK_ROUTES, type RootStackParamList} from './rootRoutes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

type RootStack = typeof Stack;

// Gives useNavigation and ScreenProps their route types without an import from this directory.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which competes with maps, sliders and the photo viewer.
  fullScreenGestureEnabled: false,
};

/** A form that edits a failed action opens as a screen of its own, also above another instance of that form. */
function getRouteId({params}: {params?: object}): string | undefined {
  return (params as {actionId?: string} | undefined)?.actionId;
}

function renderSignedInLayout({children}: {children: ReactNode}): ReactElement {
  return <SignInRequired>{children}</SignInRequired>;
}

export function RootNavigator(): ReactNode {
  useSessionServices();
  usePushNotifications();
  useNavigationSessionLifecycle();
  const isOrganizer = useApprovedOrganizerId() !== undefined;
  const routes = STACK_ROUTES.filter(
    ([, {access}]) => access !== 'organizer' || isOrganizer,
  );
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {routes.map(([name, {screen, access}]) => (
        <Stack.Screen
          key={name}
          name={name}
          getId={getRouteId}
          // RouteTable has checked each screen's props against its own parameters.
          component={screen as ComponentType}
          layout={access === 'user' ? renderSignedInLayout : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
