import { packedRegisterSchema } from '@spotting/core/register/packedRegister';
import { registerReplySchema } from '@spotting/core/wire/register';
import type { ApiClient } from './client';

/** Enough for a worldwide register over a poor link. */
const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

export const registerApi = ({ call }: ApiClient) => ({
  offered: () => call(registerReplySchema, { url: '/register' }),
  download: (version: string) =>
    call(packedRegisterSchema, { url: `/register/${version}`, timeout: DOWNLOAD_TIMEOUT_MS }),
});
