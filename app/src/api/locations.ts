import { doneSchema } from '@spotting/core/wire/accounts';
import {
  locationsSchema,
  ratingSummarySchema,
  spottingLocationSchema,
  type LocationsQuery,
  type NewLocation,
  type NewRating,
} from '@spotting/core/wire/locations';
import type { ApiClient } from './client';

export const locationsApi = ({ call }: ApiClient) => ({
  list: async (params: Partial<LocationsQuery>) =>
    (await call(locationsSchema, { url: '/locations', params })).locations,
  add: (data: NewLocation) =>
    call(spottingLocationSchema, { method: 'POST', url: '/locations', data }),
  change: ({ id, ...data }: NewLocation) =>
    call(spottingLocationSchema, { method: 'PATCH', url: `/locations/${id}`, data }),
  remove: (id: string) => call(doneSchema, { method: 'DELETE', url: `/locations/${id}` }),
  report: (id: string) => call(doneSchema, { method: 'PUT', url: `/locations/${id}/report` }),
  rate: (id: string, data: NewRating) =>
    call(ratingSummarySchema, { method: 'PUT', url: `/locations/${id}/rating`, data }),
});
