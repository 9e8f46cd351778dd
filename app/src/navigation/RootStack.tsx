import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import LeftLogbooksScreen from '../screens/account/LeftLogbooksScreen';
import ChangeEmailScreen from '../screens/auth/ChangeEmailScreen';
import ChooseNameScreen from '../screens/auth/ChooseNameScreen';
import ConfirmEmailScreen from '../screens/auth/ConfirmEmailScreen';
import EmailSignInScreen from '../screens/auth/EmailSignInScreen';
import PasswordResetScreen from '../screens/auth/PasswordResetScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import BadgesScreen from '../screens/badges/BadgesScreen';
import EntryEditorScreen from '../screens/editor/EntryEditorScreen';
import EntryDetailScreen from '../screens/entry/EntryDetailScreen';
import FleetDetailScreen from '../screens/fleets/FleetDetailScreen';
import LeaderboardScreen from '../screens/leaderboard/LeaderboardScreen';
import LocationsScreen from '../screens/locations/LocationsScreen';
import PaywallScreen from '../screens/paywall/PaywallScreen';
import PhotoReviewScreen from '../screens/photos/PhotoReviewScreen';
import AboutScreen from '../screens/profile/AboutScreen';
import EditProfileScreen from '../screens/profile/EditProfileScreen';
import ConflictsScreen from '../screens/review/ConflictsScreen';
import RecentlyDeletedScreen from '../screens/review/RecentlyDeletedScreen';
import TotalsScreen from '../screens/totals/TotalsScreen';
import ExportScreen from '../screens/transfer/ExportScreen';
import ImportScreen from '../screens/transfer/ImportScreen';
import PasteListScreen from '../screens/transfer/PasteListScreen';
import { inertWhenCovered } from './InertWhenCovered';
import MainTabs from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createStackNavigator<StackRoutes>();

const SCREEN_OPTIONS: StackNavigationOptions = {
  // Each screen draws its own header, through `Screen`.
  headerShown: false,
  // Without these two, a list in a browser has no height limit and mounts every row.
  cardStyle: { flex: 1 },
  detachPreviousScreen: false,
};

export default function RootStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={inertWhenCovered}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
      <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="Conflicts" component={ConflictsScreen} />
      <Stack.Screen name="FleetDetail" component={FleetDetailScreen} />
      <Stack.Screen name="Totals" component={TotalsScreen} />
      <Stack.Screen name="Badges" component={BadgesScreen} />
      <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="PasteList" component={PasteListScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="PhotoReview" component={PhotoReviewScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="Locations" component={LocationsScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
      <Stack.Screen name="ChooseName" component={ChooseNameScreen} />
      <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
      <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      <Stack.Screen name="LeftLogbooks" component={LeftLogbooksScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}
