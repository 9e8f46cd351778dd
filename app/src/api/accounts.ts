import {
  doneSchema,
  sessionSchema,
  userSchema,
  type PasswordReset,
  type ProfileChange,
  type SignIn,
  type SignUp,
} from '@spotting/core/wire/accounts';
import type { ApiClient } from './client';

export const accountsApi = ({ call }: ApiClient) => ({
  signUp: (data: SignUp) => call(sessionSchema, { method: 'POST', url: '/auth/signup', data }),
  signIn: (data: SignIn) => call(sessionSchema, { method: 'POST', url: '/auth/signin', data }),
  renew: () => call(sessionSchema, { method: 'POST', url: '/auth/renew', data: {} }),
  requestResetCode: (email: string) =>
    call(doneSchema, { method: 'POST', url: '/auth/reset-code', data: { email } }),
  resetPassword: (data: PasswordReset) =>
    call(sessionSchema, { method: 'POST', url: '/auth/reset', data }),
  changeProfile: (data: ProfileChange) => call(userSchema, { method: 'PATCH', url: '/me', data }),
  deleteAccount: () => call(doneSchema, { method: 'DELETE', url: '/me' }),
});
