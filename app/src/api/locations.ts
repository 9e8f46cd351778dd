import {
  locationsSchema,
  ratingSummarySchema,
  spottingLocationSchema,
  type LocationsQuery,
  type NewLocation,
  type Rating,
} from '@spotting/core/wire/locations';
import type { ApiClient } from './client';

export const locationsApi = ({ call }: ApiClient) => ({
  list: async (params: Partial<LocationsQuery>) =>
    (await call(locationsSchema, { url: '/locations', params })).locations,
  add: (data: NewLocation) =>
    call(spottingLocationSchema, { method: 'POST', url: '/locations', data }),
  rate: (id: string, data: Rating) =>
    call(ratingSummarySchema, { method: 'PUT', url: `/locations/${id}/rating`, data }),
});
