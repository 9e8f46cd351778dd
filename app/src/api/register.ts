import { packedRegisterSchema } from '@spotting/core/register/packedRegister';
import { registerReplySchema } from '@spotting/core/wire/register';
import type { ApiClient } from './client';

export const registerApi = ({ call }: ApiClient) => ({
  offered: () => call(registerReplySchema, { url: '/register' }),
  download: (version: string) => call(packedRegisterSchema, { url: `/register/${version}` }),
});
