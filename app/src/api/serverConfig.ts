import { serverConfigSchema } from '@spotting/core/wire/serverConfig';
import type { ApiClient } from './client';

export const fetchServerConfig = ({ call }: ApiClient) =>
  call(serverConfigSchema, { url: '/config' });
