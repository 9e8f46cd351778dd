import { HttpError } from '../http/httpError';

export const liveUnavailable = () =>
  new HttpError(503, 'live_unavailable', 'Live data unavailable, try again shortly');
