import { ACCOUNT_UNKNOWN } from '@spotting/core/wire/errors';
import type { ZodType } from 'zod';

interface Details {
  /** The input at fault. */
  field?: string;
  retryAfterSeconds?: number;
}

/** Thrown by a route to answer with `{code, message, field?}`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

export const invalidField = (field: string, message: string) =>
  new HttpError(400, 'invalid_request', message, { field });

/** For input that no route schema has checked. */
export function checked<Value>(schema: ZodType<Value>, input: unknown): Value {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [issue] = error.issues;
  const field = issue?.path.join('.') || undefined;
  throw new HttpError(400, 'invalid_request', issue?.message ?? error.message, { field });
}

export const notFound = (message: string) => new HttpError(404, 'not_found', message);

export const tooLarge = (advice: string) =>
  new HttpError(413, 'too_large', `The request is too large. ${advice}`);

/** The wait varies, so that those who were refused together do not come back together. */
export const serverBusy = () =>
  new HttpError(503, 'server_busy', 'The server is busy. Try again shortly.', {
    retryAfterSeconds: 1 + Math.random() * 3,
  });

export function tooManyRequests(waitMs: number) {
  const minutes = Math.ceil(waitMs / 60_000);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new HttpError(429, 'rate_limited', `Too many tries. Try again in ${wait}.`, {
    retryAfterSeconds: waitMs / 1000,
  });
}

export const accountUnknown = () =>
  new HttpError(401, ACCOUNT_UNKNOWN, 'This account no longer exists.');
