import {
  accountStandingSchema,
  deletionSchema,
  doneSchema,
  sessionSchema,
  userSchema,
  type EmailChange,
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
  signOut: () => call(doneSchema, { method: 'POST', url: '/auth/signout', data: {} }),
  requestResetCode: (email: string) =>
    call(doneSchema, { method: 'POST', url: '/auth/reset-code', data: { email } }),
  resetPassword: (data: PasswordReset) =>
    call(sessionSchema, { method: 'POST', url: '/auth/reset', data }),
  changeProfile: (data: ProfileChange) => call(userSchema, { method: 'PATCH', url: '/me', data }),
  changeEmail: (data: EmailChange) => call(userSchema, { method: 'PUT', url: '/me/email', data }),
  sendEmailCode: () => call(userSchema, { method: 'POST', url: '/me/email/code', data: {} }),
  confirmEmail: (code: string) =>
    call(userSchema, { method: 'POST', url: '/me/email/confirm', data: { code } }),
  standing: (userId: string) => call(accountStandingSchema, { url: `/accounts/${userId}` }),
  deleteAccount: (params: { withdrawLocations: boolean }) =>
    call(deletionSchema, { method: 'DELETE', url: '/me', params }),
});
