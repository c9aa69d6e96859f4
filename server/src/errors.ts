import type { FastifyError, FastifyRequest } from 'fastify';

const API_ERRORS = {
  invalid_request: { status: 400, message: 'The request is invalid.' },
  invalid_code: { status: 401, message: 'That code is wrong or has expired.' },
  invalid_token: { status: 401, message: 'The bearer token is missing, revoked or expired.' },
  no_backup: { status: 404, message: 'The account has no backup.' },
  not_found: { status: 404, message: 'No route matches the method and path.' },
  revision_conflict: { status: 409, message: 'baseRevision is not the stored revision.' },
  body_too_large: { status: 413, message: 'The request body exceeds the size limit.' },
  unsupported_encoding: { status: 415, message: 'Content-Encoding must be gzip or identity.' },
  rate_limited: { status: 429, message: 'There have been too many attempts. Try again later.' },
  internal_error: { status: 500, message: 'The request could not be completed. Try again later.' },
  mail_unavailable: { status: 503, message: 'The code could not be sent. Try again later.' },
  database_unavailable: { status: 503, message: 'The database is not responding.' },
} as const;

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: keyof typeof API_ERRORS,
    { message = API_ERRORS[code].message, cause }: { message?: string; cause?: unknown } = {},
  ) {
    super(message, { cause });
    this.status = API_ERRORS[code].status;
  }
}

/**
 * Returns the class and code of `error` and of its causes. Messages are omitted, because those of
 * Drizzle and nodemailer contain query parameters and recipients.
 */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const description = error.constructor.name + ('code' in error ? ` ${String(error.code)}` : '');
  return error.cause ? `${description}: ${describeError(error.cause)}` : description;
}

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError('body_too_large');
  if (statusCode < 500) return new ApiError('invalid_request', { message: error.message });
  return new ApiError('internal_error');
}

/** Returns the error to send to the client, and logs the failure if it is the server's. */
export function reportError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  const apiError = toApiError(error);
  if (apiError.status >= 500) request.log.error({ err: error }, 'request failed');
  return apiError;
}
