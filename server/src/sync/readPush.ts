import { pushRequestSchema, type PushRequest } from '@spotting/core/wire/sync';
import { HttpError } from '../http/httpError';

function parse(body: Buffer | undefined): unknown {
  try {
    return JSON.parse(body?.toString() ?? '');
  } catch {
    throw new HttpError(400, 'invalid_request', 'The body is not valid JSON.');
  }
}

/** Checks the envelope. Its entries are checked one by one later. */
export function readPush(body: Buffer | undefined): PushRequest {
  const { data, error } = pushRequestSchema.safeParse(parse(body));
  if (data) return data;
  const [issue] = error.issues;
  const field = issue?.path.join('.') || undefined;
  throw new HttpError(400, 'invalid_request', issue?.message ?? error.message, { field });
}
