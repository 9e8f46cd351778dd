import type { User } from '@spotting/core/wire/accounts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { renderWithProviders } from '../../../../test/render';
import { useLogbook } from '../../../store/logbookStore';
import { usePreferences } from '../../../store/preferencesStore';
import { useSession } from '../../../store/sessionStore';
import MapScreen from '../MapScreen';

const mockMoveTo = jest.fn();
const mockPin = { id: 'a', airportIcao: 'EGLL', name: 'Myrtle Avenue', lat: 51.46, lon: -0.43 };

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class MapView extends Component {
    animateToRegion = mockMoveTo;
    componentDidMount = () => this.props.onMapReady();
    render = () => <View {...this.props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    PROVIDER_GOOGLE: 'google',
    Marker: (props: object) => <View testID="marker" {...props} />,
    Polyline: (props: object) => <View testID="line" {...props} />,
  };
});
jest.mock('expo-location');
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {},
  ExecutionEnvironment: { StoreClient: 'storeClient' },
}));
jest.mock('../../../api/connection', () => ({
  connection: {
    adapter: async () => ({ data: { locations: [{ ...mockPin, avgRating: 4, ratingCount: 2 }] } }),
  },
}));

const location = jest.mocked(Location) as any;
const permission = (status: string) => ({ status, granted: status === 'granted' });
const flown = (originIcao: string, destIcao: string) => ({ kind: 'flown', originIcao, destIcao });
const map = () => screen.getByTestId('map');
const lastCentre = () => {
  const [{ latitude, longitude }] = mockMoveTo.mock.lastCall;
  return [Math.round(latitude), Math.round(longitude)];
};

async function openMap({ hasKey = true, inExpoGo = false, entries = [] as object[] } = {}) {
  Object.assign(Constants, {
    executionEnvironment: inExpoGo ? 'storeClient' : 'standalone',
    expoConfig: { extra: { hasGoogleMapsKey: { [Platform.OS]: hasKey } } },
  });
  useLogbook.setState({ entries: entries as any });
  const view = renderWithProviders(<MapScreen />);
  await screen.findByRole('button', { name: 'Spotting locations' });
  if (screen.queryByTestId('map')) await screen.findByLabelText(mockPin.name);
  return view;
}

beforeEach(() => {
  mockMoveTo.mockClear();
  const user = { id: 'ann', isPro: true, proExpiresAt: null, homeAirportIcao: 'YSSY' } as User;
  useSession.setState({ status: 'signedIn', user, token: 'token' });
  location.getForegroundPermissionsAsync = jest.fn(async () => permission('undetermined'));
  location.requestForegroundPermissionsAsync = jest.fn(async () => permission('denied'));
  location.getLastKnownPositionAsync = jest.fn(async () => null);
  location.getCurrentPositionAsync = jest.fn(async () => ({
    coords: { latitude: 35.5, longitude: 139.8 },
  }));
});

it('uses Google with a key, and never mounts Google’s view without one', async () => {
  await openMap();
  expect(map()).toHaveProp('provider', 'google');
  screen.unmount();

  const { currentRoute } = await openMap({ hasKey: false });
  if (Platform.OS === 'ios') {
    expect(map()).not.toHaveProp('provider', 'google');
  } else {
    expect(screen.queryByTestId('map')).toBeNull();
    expect(screen.getByText('This build has no map')).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByRole('button', { name: 'Spotting locations' }));
  expect(currentRoute()?.name).toBe('Locations');
});

it('in Expo Go, uses Apple’s map on iOS, and says that Android has none', async () => {
  await openMap({ inExpoGo: true });
  if (Platform.OS === 'ios') expect(map()).not.toHaveProp('provider', 'google');
  else expect(screen.getByText('This build has no map')).toBeOnTheScreen();
});

it('makes the map anew for another theme, where it was left', async () => {
  await openMap();
  const region = { latitude: 50, longitude: 8, latitudeDelta: 4, longitudeDelta: 4 };
  fireEvent(map(), 'regionChangeComplete', region);
  const before = map();
  act(() => usePreferences.setState({ theme: 'light' }));
  expect(map() === before).toBe(false);
  expect(map()).toHaveProp('initialRegion', region);
});

it('draws a route once with its count, splits it at 180 degrees, and marks a local flight', async () => {
  const [out, back] = [flown('EGLL', 'KJFK'), flown('KJFK', 'EGLL')];
  await openMap({ entries: [out, out, back, flown('VHHH', 'KLAX'), flown('EKRK', 'EKRK')] });
  const [atlantic, east, west, ...others] = screen
    .getAllByTestId('line')
    .map((line) => line.props.coordinates);
  expect(atlantic).toHaveLength(64);
  expect([east.at(-1).longitude, west[0].longitude, others]).toEqual([-180, 180, []]);
  expect(screen.getByText('×3')).toBeOnTheScreen();
  expect(screen.getByText('RKE ×1')).toBeOnTheScreen();
});

it('draws at most 400 routes, and the others where the user zooms in', async () => {
  const { catalog } = require('@spotting/data/catalog');
  const european = catalog.allAirports().filter(({ icao }: any) => /^E[DG]/.test(icao));
  const busy = european.slice(0, 450).map(({ icao }: any) => flown('LSZH', icao));
  await openMap({ entries: [...busy, flown('NZAA', 'NZWN')] });
  const settleOn = (latitude: number, longitude: number, delta: number) =>
    fireEvent(map(), 'regionChangeComplete', {
      latitude,
      longitude,
      latitudeDelta: delta,
      longitudeDelta: delta,
    });

  settleOn(50, 8, 40);
  expect(screen.getAllByTestId('line')).toHaveLength(400);
  expect(screen.getByText(/Showing 400 of 451 routes/)).toBeOnTheScreen();
  settleOn(-39, 175, 10);
  expect(screen.getAllByTestId('line')).toHaveLength(1);
});

it('centres on the phone when location is allowed', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue(permission('granted'));
  await openMap();
  await waitFor(() => expect(lastCentre()).toEqual([36, 140]));
});

it('centres on the home airport after a refusal, and asks again only from the button', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue(permission('denied'));
  await openMap();
  expect(lastCentre()).toEqual([-34, 151]);
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Centre the map' })));
  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
  expect(lastCentre()).toEqual([-34, 151]);
});

it('centres on the home airport when location is allowed but switched off', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  location.getForegroundPermissionsAsync.mockResolvedValue(permission('granted'));
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is off'));
  await openMap();
  expect(location.getCurrentPositionAsync).toHaveBeenCalled();
  expect(lastCentre()).toEqual([-34, 151]);
  warn.mockRestore();
});

it('opens a pin’s sheet, and offers the nearest airport after a long press', async () => {
  await openMap();
  fireEvent.press(screen.getByLabelText(mockPin.name));
  expect(screen.getByText('4.0 from 2 ratings')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  const coordinate = { latitude: 52.33, longitude: 4.71 };
  fireEvent(map(), 'longPress', { nativeEvent: { coordinate } });
  expect(screen.getByRole('button', { name: /^Airport: AMS/ })).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Polderbaan');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(await screen.findByText('Close without saving?')).toBeOnTheScreen();
});
