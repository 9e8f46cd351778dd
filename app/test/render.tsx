import {
  createNavigationContainerRef,
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import AppProviders from '../src/components/shell/AppProviders';
import { queryClient } from '../src/hooks/queryClient';
import type { StackRoutes } from '../src/navigation/routes';
import { useDialogStore } from '../src/store/dialogStore';
import { useLogbook } from '../src/store/logbookStore';
import { dismissToast } from '../src/store/toastStore';

type RouteName = keyof StackRoutes;

/** The stack's router without its cards, whose timers would update the screen behind a test's back. */
function StillStack(props: any) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} aria-hidden={index !== state.index}>
          {descriptors[key]!.render()}
        </View>
      ))}
    </NavigationContent>
  );
}

const Stack = createNavigatorFactory(StillStack)();
const Blank = () => null;
const ROUTES: RouteName[] = [
  'Tabs',
  'SignIn',
  'EmailSignIn',
  'ChooseName',
  'ConfirmEmail',
  'PasswordReset',
  'EntryEditor',
  'EntryDetail',
  'RecentlyDeleted',
  'Conflicts',
  'FleetDetail',
  'Paywall',
  'Totals',
  'Badges',
  'Leaderboard',
  'Locations',
  'EditProfile',
  'About',
  'Import',
  'PasteList',
  'Export',
  'PhotoReview',
];

// A cache timer would keep jest running.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});
afterEach(() => {
  act(() => {
    dismissToast();
    useDialogStore.setState({ dialog: undefined });
  });
  queryClient.clear();
});
// So would the timers of an open logbook.
afterAll(() => useLogbook.getState().open?.close());

/**
 * Shows one screen in a stack, above Tabs, with the app's providers, toasts and dialogs.
 * Every other route is blank: `currentRoute()` tells where the screen went.
 */
export function renderScreen(name: RouteName, component: ComponentType<any>, params?: object) {
  const navigation = createNavigationContainerRef<StackRoutes>();
  const routes = [...(name === 'Tabs' ? [] : [{ name: 'Tabs' }]), { name, params }];
  const view = render(
    <AppProviders>
      <NavigationContainer ref={navigation} initialState={{ routes }}>
        <Stack.Navigator>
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
