import type { ApiClientOptions } from './client';

export type Connection = Pick<ApiClientOptions, 'baseUrl' | 'adapter'>;

/** With no address set, the browser build calls the server that served it. */
export const connection: Connection = { baseUrl: process.env.EXPO_PUBLIC_API_URL ?? '' };

if (process.env.NODE_ENV !== 'production' && process.env.EXPO_PUBLIC_API_STAND_IN) {
  // Unlike an import, this leaves the stand-in out of release bundles.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const standIn: typeof import('./standIn/standInAdapter') = require('./standIn/standInAdapter');
  connection.adapter = standIn.standInAdapter(process.env.EXPO_PUBLIC_API_STAND_IN);
}
