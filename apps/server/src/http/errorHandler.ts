import { ERROR_STATUSES, type ErrorResponse } from '@pasyal/core/contracts/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/isDatabaseUnavailable';
import { ApiError } from '../errors';

/** Express gives a 4xx `status` to an undecodable URL, an unsatisfiable Range and a failed If-Match. */
function isExpressClientError(error: unknown): boolean {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  return status >= 400 && status < 500;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isExpressClientError(error))
    return new ApiError('VALIDATION_FAILED', 'request has an invalid URL or header');
  if (isDatabaseUnavailable(error))
    return new ApiError('SERVICE_UNAVAILABLE', 'database is unavailable');
  return new ApiError('INTERNAL_ERROR', 'unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code, message, details } = convertToApiError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500)
      logger.error({ error, method: request.method, path: request.path }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details?.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    // A handler that was about to send a file has already set that file's headers.
    response.type('json').set('Cache-Control', 'no-store').removeHeader('Content-Disposition');
    response.status(status).json({ code, message, details } satisfies ErrorResponse);
  };
}
