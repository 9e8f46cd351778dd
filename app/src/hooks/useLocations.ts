import type { Position } from '@spotting/core/map/sphere';
import {
  MAX_LOCATIONS_LISTED,
  type LocationsQuery,
  type NewLocation,
  type Rating,
  type SpottingLocation,
} from '@spotting/core/wire/locations';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { isApiFailure } from '../api/apiError';
import { locationsApi } from '../api/locations';
import { useNetwork } from '../store/networkStore';
import { api, useSession } from '../store/sessionStore';
import { queryClient } from './queryClient';

const locations = locationsApi(api);
const EVERY_LIST = { queryKey: ['locations'] };

/** Asks for nothing while there is no `query`. Loads again each time that its screen is shown. */
export function useLocations(query: Partial<LocationsQuery> | undefined) {
  const online = useNetwork((network) => network.online);
  const isFocused = useIsFocused();
  const userId = useSession(({ status, user }) => (status === 'signedIn' ? user?.id : undefined));
  const { data, error, refetch } = useQuery({
    queryKey: [...EVERY_LIST.queryKey, userId, query],
    queryFn: () => locations.list(query ?? {}),
    enabled: Boolean(query && userId) && online && isFocused,
    // Pins stay while those of the next area load.
    placeholderData: (previous) => (query?.lat === undefined ? undefined : previous),
  });
  return {
    locations: data,
    error,
    isOffline: !online || isApiFailure(error, 'unreachable'),
    retry: () => void refetch(),
  };
}

const toHalfDegree = (degrees: number) => Math.round(degrees * 2) / 2;

/** Every location while they fit one reply. Only past that is the server told, roughly, where. */
export function useLocationsAround({ lat, lon }: Position) {
  const all = useLocations({});
  const areTooMany = all.locations?.length === MAX_LOCATIONS_LISTED;
  const near = useLocations(
    areTooMany ? { lat: toHalfDegree(lat), lon: toHalfDegree(lon) } : undefined,
  );
  return areTooMany ? near : all;
}

export async function rateLocation(id: string, myRating: Rating): Promise<void> {
  const summary = await locations.rate(id, myRating);
  // A list that was already on its way would bring the old rating back.
  await queryClient.cancelQueries(EVERY_LIST);
  queryClient.setQueriesData<SpottingLocation[]>(EVERY_LIST, (list) =>
    list?.map((place) => (place.id === id ? { ...place, ...summary, myRating } : place)),
  );
}

export async function addLocation(location: NewLocation): Promise<void> {
  await locations.add(location);
  await queryClient.invalidateQueries(EVERY_LIST);
}
