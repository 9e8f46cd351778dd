import type { ErrorReply } from '@spotting/core/wire/errors';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { driverErrorOf, isDatabaseUnavailable } from '../db/driverError';
import { accountUnknown, HttpError, notFound, serverBusy } from './httpError';

const CODE_OF_STATUS: Record<number, string> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

/** SQLSTATE class 22, such as a NUL in text or a date out of range. */
const isUnstorable = (error: unknown) => driverErrorOf(error)?.code?.startsWith('22');

/** The account was deleted while this request was writing for it. */
const lostItsAccount = (error: unknown) =>
  /(user_id|created_by)_users_id_fk$/.test(driverErrorOf(error)?.constraint ?? '');

const FOREIGN_KEY_BROKEN = '23503';

export function asHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || undefined;
    return new HttpError(400, 'invalid_request', issue.message ?? error.message, { field });
  }
  if (lostItsAccount(error)) return accountUnknown();
  if (driverErrorOf(error)?.code === FOREIGN_KEY_BROKEN) return notFound('That has been removed.');
  if (isDatabaseUnavailable(error)) return serverBusy();
  if (isUnstorable(error)) {
    return new HttpError(
      400,
      'invalid_request',
      'The request holds a value that cannot be stored.',
    );
  }
  const status = error.statusCode ?? 500;
  return status >= 400 && status < 500
    ? new HttpError(status, CODE_OF_STATUS[status] ?? 'invalid_request', error.message)
    : new HttpError(500, 'server_error', 'The server had a problem. Try again shortly.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message, details } = asHttpError(error);
  if (code === 'server_error' || isUnstorable(error)) request.log.error(error);
  else if (isDatabaseUnavailable(error)) request.log.warn(error);
  if (details.retryAfterSeconds) reply.header('retry-after', Math.ceil(details.retryAfterSeconds));
  const body: ErrorReply = { code, message, field: details.field };
  void reply.status(statusCode).type('application/json').send(JSON.stringify(body));
}

/** A request cut short by a weak signal gets no answer, since a 4xx would read as a refusal. */
const CUT_SHORT = ['ERR_HTTP_REQUEST_TIMEOUT', 'HPE_INVALID_EOF_STATE'];

/** Answers what Node could not read as HTTP, which never reaches a route. */
export function sendConnectionError({ code }: ConnectionError, socket: Socket) {
  const status = code === 'HPE_HEADER_OVERFLOW' ? 431 : 400;
  const body: ErrorReply = { code: 'invalid_request', message: `${STATUS_CODES[status]}.` };
  if (socket.writable && !CUT_SHORT.includes(code)) {
    const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nContent-Type: application/json`;
    socket.write(`${head}\r\nConnection: close\r\n\r\n${JSON.stringify(body)}`);
  }
  socket.destroy();
}
