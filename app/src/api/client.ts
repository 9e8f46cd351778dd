import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';
import { ApiError, toApiError } from './apiError';
import { watchForSilence } from './silenceWatch';

export const SILENCE_MS = 15_000;

export interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  /** Called with the token that the server refused, which may no longer be the current one. */
  onUnauthorized: (token: string, error: ApiError) => void;
  /** Replaces the network, as the stand-in does. */
  adapter?: AxiosAdapter;
}

export interface ApiClient {
  /** Sends a request and returns its reply, checked against `reply`. `timeout` is for silence. */
  call: <Reply>(reply: ZodType<Reply>, request: AxiosRequestConfig) => Promise<Reply>;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: options.baseUrl,
    ...(options.adapter && { adapter: options.adapter }),
  });

  return {
    async call(reply, request) {
      const token = options.getToken();
      const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
      const silence = watchForSilence(request, request.timeout ?? SILENCE_MS);
      const response = await http
        .request({ ...request, ...silence.settings, headers })
        .catch((cause: unknown) => {
          const error = toApiError(cause);
          if (token && error.failure === 'unauthorized') options.onUnauthorized(token, error);
          throw error;
        })
        .finally(silence.end);
      const parsed = reply.safeParse(response.data);
      if (!parsed.success) throw new ApiError('unreachable', 'The reply was not from the server.');
      return parsed.data;
    },
  };
}
