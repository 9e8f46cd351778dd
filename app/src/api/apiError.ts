import { errorReplySchema, PRO_REQUIRED } from '@spotting/core/wire/errors';
import { isAxiosError } from 'axios';
import { parseJson } from '../utils/parseJson';

export type ApiFailure =
  /** No connection, or an answer that did not come from our server, such as a Wi-Fi portal. */
  | 'unreachable'
  | 'timedOut'
  /** A 5xx or a 429: worth trying again later. */
  | 'unavailable'
  /** A 4xx that is not our server's: a proxy or a firewall on the way refused the request. */
  | 'blocked'
  | 'unauthorized'
  | 'needsPro'
  /** Any other 4xx: the same request would be refused again. */
  | 'refused';

interface Details {
  status?: number;
  code?: string;
  field?: string;
  retryAfterMs?: number;
}

/** Every call in `api/` rejects with this and nothing else. */
export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }

  get isOffline(): boolean {
    return this.failure === 'unreachable' || this.failure === 'timedOut';
  }
}

export const isApiFailure = (error: unknown, failure: ApiFailure): error is ApiError =>
  error instanceof ApiError && error.failure === failure;

function retryAfterMs(header: unknown): number | undefined {
  const seconds = Number(header);
  const wait = Number.isNaN(seconds) ? Date.parse(String(header)) - Date.now() : seconds * 1000;
  return wait > 0 ? wait : undefined;
}

/** A reply that was cut short, a portal's redirect or sign-in, or a proxy tired of waiting. */
const isLinkAtFault = (status: number) => status < 400 || [401, 407, 408].includes(status);

function failureOf(status: number, code: string | undefined): ApiFailure {
  if (status >= 500 || status === 429) return 'unavailable';
  // Without our error body it is from a portal or a proxy, and must not end the session.
  if (code === undefined) return isLinkAtFault(status) ? 'unreachable' : 'blocked';
  if (status === 401) return 'unauthorized';
  return code === PRO_REQUIRED ? 'needsPro' : 'refused';
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return new ApiError('unreachable', String(error));
  if (!error.response) {
    const timedOut = ['ERR_CANCELED', 'ECONNABORTED', 'ETIMEDOUT'].includes(`${error.code}`);
    return new ApiError(timedOut ? 'timedOut' : 'unreachable', error.message);
  }
  const { status, headers, data } = error.response;
  // The refusal of a download arrives as bytes.
  const isBytes = error.config?.responseType === 'arraybuffer' && data?.byteLength;
  const body = errorReplySchema.safeParse(
    isBytes ? parseJson(new TextDecoder().decode(data)) : data,
  ).data;
  return new ApiError(failureOf(status, body?.code), body?.message ?? error.message, {
    status,
    code: body?.code,
    field: body?.field,
    retryAfterMs: retryAfterMs(headers['retry-after']),
  });
}
