import { pushRequestSchema, type PushRequest } from '@spotting/core/wire/sync';
import { checked, HttpError } from '../http/httpError';

function parse(body: Buffer | undefined): unknown {
  try {
    return JSON.parse(body?.toString() ?? '');
  } catch {
    throw new HttpError(400, 'invalid_request', 'The body is not valid JSON.');
  }
}

/** Checks the envelope. Its entries are checked one by one later. */
export const readPush = (body: Buffer | undefined): PushRequest =>
  checked(pushRequestSchema, parse(body));
