import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { EntryFields } from '@spotting/core/entry/fields';
import type { SocialSignIn } from '@spotting/core/wire/accounts';

export type TabRoutes = {
  Logbook: undefined;
  Fleets: undefined;
  Live: undefined;
  Map: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: undefined;
  EmailSignIn: { newAccount: boolean };
  ChooseName: SocialSignIn;
  ConfirmEmail: undefined;
  ChangeEmail: undefined;
  LeftLogbooks: undefined;
  PasswordReset: { email?: string } | undefined;
  EntryEditor: { entryId?: string; prefill?: Partial<EntryFields> } | undefined;
  EntryDetail: { entryId: string };
  RecentlyDeleted: undefined;
  Conflicts: undefined;
  FleetDetail: { airlineId: string };
  Paywall: undefined;
  Totals: undefined;
  Badges: undefined;
  Leaderboard: undefined;
  Locations: { airportIcao?: string } | undefined;
  EditProfile: undefined;
  About: undefined;
  Import: undefined;
  PasteList: undefined;
  Export: { entryIds: readonly string[] } | undefined;
  /** Opened through `useAddPhotos`, which fills it. */
  PhotoReview: { day?: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

declare global {
  // React Navigation reads this name to type `useNavigation()`.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
