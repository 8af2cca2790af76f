import { ERROR_STATUSES, type ErrorResponse } from '@pasyal/core/contracts/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../errors';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError)
    return new ApiError('VALIDATION_FAILED', 'URL has an invalid percent-encoding');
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
    response.status(status).json({ code, message, details } satisfies ErrorResponse);
  };
}
