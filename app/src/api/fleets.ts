import {
  fleetAirlinesSchema,
  fleetSchema,
  trackingReplySchema,
  type TrackingChoice,
} from '@spotting/core/wire/fleets';
import type { ApiClient } from './client';

export const fleetsApi = ({ call }: ApiClient) => ({
  airlines: () => call(fleetAirlinesSchema, { url: '/fleets' }),
  fleet: (airlineId: string) => call(fleetSchema, { url: `/fleets/${airlineId}` }),
  track: (changes: readonly TrackingChoice[]) =>
    call(trackingReplySchema, { method: 'PUT', url: '/tracked-fleets', data: { changes } }),
});

export type FleetsApi = ReturnType<typeof fleetsApi>;
