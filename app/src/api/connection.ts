import type { ApiClientOptions } from './client';

export type Connection = Pick<ApiClientOptions, 'baseUrl' | 'adapter'>;

/** With no address set, the browser build calls the server that served it. */
export const connection: Connection = { baseUrl: process.env.EXPO_PUBLIC_API_URL ?? '' };
