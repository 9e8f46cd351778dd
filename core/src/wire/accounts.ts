import { z } from 'zod';
import { airportCodeSchema } from '../entry/fields';
import { publicName } from '../text/publicName';
import { subscriptionSchema } from './billing';

const emailSchema = z
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long.')
  .pipe(z.email('Enter an e-mail address, such as name@example.com.'));

const passwordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(200, 'A password has at most 200 characters.');

const newPasswordSchema = passwordSchema.min(8, 'A password has at least 8 characters.');

export const displayNameSchema = publicName(
  z
    .string('Choose a display name.')
    .trim()
    .normalize('NFC')
    .min(3, 'A display name has at least 3 characters.')
    .max(24, 'A display name has at most 24 characters.'),
  3,
  'A display name has only visible characters.',
);

const codeSchema = z
  .string('Enter the code from the e-mail.')
  .trim()
  .regex(/^\d{8}$/, 'Enter the 8-digit code from the e-mail.');

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  /** Absent for Google and Apple accounts. */
  email: z.string().optional(),
  /** An address whose mailed code is awaited: `email` itself, or the one that will replace it. */
  unconfirmedEmail: z.string().optional(),
  homeAirportIcao: z.string().optional(),
  createdAt: z.string(),
  isPro: z.boolean(),
  /** Null for someone who has never had Pro. */
  proExpiresAt: z.string().nullable(),
  subscription: subscriptionSchema.optional(),
  currentStreak: z.number(),
  bestStreak: z.number(),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
});

export const emailSignInSchema = z.object({
  method: z.literal('email'),
  email: emailSchema,
  password: passwordSchema,
});

export const socialSignInSchema = z.object({
  method: z.enum(['google', 'apple']),
  idToken: z.string().max(8192),
  /** Apple only: the secret whose SHA-256, in hex, is the token's `nonce`. */
  nonceSecret: z.string().max(200).optional(),
  /** Apple only: lets the server revoke the sign-in when the account is deleted. */
  authorizationCode: z.string().max(2000).optional(),
  /** Names a new account. */
  displayName: displayNameSchema.optional(),
});

/** 400: the Google or Apple sign-in is sound but new. Send it again with a display name. */
export const DISPLAY_NAME_NEEDED = 'display_name_needed';

export const signInSchema = z.discriminatedUnion('method', [emailSignInSchema, socialSignInSchema]);

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
});

export const emailChangeSchema = z.object({ email: emailSchema, password: passwordSchema });

export const emailConfirmationSchema = z.object({ code: codeSchema });

/** 403: until its address is confirmed, an account can neither buy Pro nor upload anything. */
export const EMAIL_UNCONFIRMED = 'email_unconfirmed';

export const mustConfirmEmail = ({ email, unconfirmedEmail }: User): boolean =>
  email !== undefined && email === unconfirmedEmail;

export const profileChangeSchema = z.object({
  displayName: displayNameSchema.optional(),
  homeAirportIcao: airportCodeSchema.nullable().optional(),
});

/** The reply of a call that has nothing to return. It tells our server from a Wi-Fi portal. */
export const doneSchema = z.object({ done: z.literal(true) });

export const deletionSchema = doneSchema.extend({
  /** Apple could not be told, so the user removes the sign-in in the iPhone's settings. */
  appleGrantRemains: z.literal(true).optional(),
});

export const accountStandingSchema = z.object({ exists: z.boolean() });

export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SignUp = z.infer<typeof signUpSchema>;
export type SocialSignIn = z.infer<typeof socialSignInSchema>;
export type SignIn = z.infer<typeof signInSchema>;
export type PasswordReset = z.infer<typeof resetSchema>;
export type EmailChange = z.infer<typeof emailChangeSchema>;
export type Deletion = z.infer<typeof deletionSchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;
