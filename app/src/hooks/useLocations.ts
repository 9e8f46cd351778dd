import type { Position } from '@spotting/core/map/sphere';
import {
  MAX_LOCATIONS_LISTED,
  type LocationsQuery,
  type NewLocation,
  type NewRating,
  type SpottingLocation,
} from '@spotting/core/wire/locations';
import { locationsApi } from '../api/locations';
import { api } from '../store/sessionStore';
import { queryClient } from './queryClient';
import { noticeLostPro, useServerQuery } from './useServerQuery';

const locations = locationsApi(api);
const EVERY_LIST = { queryKey: ['locations'] };

/** Asks for nothing while there is no `query`. */
export const useLocations = (query: Partial<LocationsQuery> | undefined) =>
  useServerQuery([...EVERY_LIST.queryKey, query], () => locations.list(query ?? {}), {
    enabled: query !== undefined,
    // Pins stay while those of the next area load.
    placeholderData: (previous) => (query?.lat === undefined ? undefined : previous),
  });

const toHalfDegree = (degrees: number) => Math.round(degrees * 2) / 2;

/** Every location while they fit one reply. Only past that is the server told, roughly, where. */
export function useLocationsAround({ lat, lon }: Position) {
  const all = useLocations({});
  const areTooMany = all.data?.length === MAX_LOCATIONS_LISTED;
  const near = useLocations(
    areTooMany ? { lat: toHalfDegree(lat), lon: toHalfDegree(lon) } : undefined,
  );
  return areTooMany ? near : all;
}

export const refreshLocations = (): void => void queryClient.invalidateQueries(EVERY_LIST);

/** Shows the answer at once. The lists are read again even on failure, as it may be a lost reply. */
async function save<Answer>(
  id: string,
  call: Promise<Answer>,
  revise: (shown: SpottingLocation, answer: Answer) => SpottingLocation | [],
): Promise<void> {
  try {
    const answer = await call.catch(noticeLostPro);
    // A list that was already on its way would bring the old details back.
    await queryClient.cancelQueries(EVERY_LIST);
    queryClient.setQueriesData<SpottingLocation[]>(EVERY_LIST, (list) =>
      list?.flatMap((shown) => (shown.id === id ? revise(shown, answer) : shown)),
    );
  } finally {
    refreshLocations();
  }
}

export const addLocation = (place: NewLocation) =>
  save(place.id, locations.add(place), (_, added) => added);
export const changeLocation = (place: NewLocation) =>
  save(place.id, locations.change(place), (_, changed) => changed);
export const deleteLocation = (id: string) => save(id, locations.remove(id), () => []);
export const reportLocation = (id: string) => save(id, locations.report(id), () => []);
export const rateLocation = (id: string, rating: NewRating) =>
  save(id, locations.rate(id, rating), (shown, summary) => ({
    ...shown,
    ...summary,
    myRating: rating,
  }));
