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

export const notFound = (message: string) => new HttpError(404, 'not_found', message);
