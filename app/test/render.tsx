import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import AppProviders from '../src/components/AppProviders';
import { queryClient } from '../src/hooks/queryClient';
import type { StackRoutes } from '../src/navigation/routes';

type RouteName = keyof StackRoutes;

const Stack = createStackNavigator();
const Blank = () => null;
const ROUTES: RouteName[] = [
  'Tabs',
  'SignIn',
  'EmailSignIn',
  'ChooseName',
  'PasswordReset',
  'EntryEditor',
  'EntryDetail',
  'RecentlyDeleted',
  'Conflicts',
  'FleetDetail',
  'Paywall',
  'Badges',
  'Leaderboard',
  'Locations',
  'EditProfile',
  'About',
  'Import',
  'Export',
];

// A cache timer would keep jest running.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});
afterEach(() => queryClient.clear());

/**
 * Shows one screen in a real stack, above Tabs, with the app's providers, toasts and dialogs.
 * Every other route is blank: `currentRoute()` tells where the screen went.
 */
export function renderScreen(name: RouteName, component: ComponentType<any>, params?: object) {
  const navigation = createNavigationContainerRef<StackRoutes>();
  const routes = [...(name === 'Tabs' ? [] : [{ name: 'Tabs' }]), { name, params }];
  const view = render(
    <AppProviders>
      <NavigationContainer ref={navigation} initialState={{ routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          {ROUTES.map((route) => (
            <Stack.Screen key={route} name={route} component={route === name ? component : Blank} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { ...view, navigation, currentRoute: () => navigation.getCurrentRoute() };
}

/** The same, for a component or a tab's screen. */
export const renderWithProviders = (element: ReactElement) => renderScreen('Tabs', () => element);
