import type { ErrorCode, ErrorDetails } from '@pasyal/core/contracts/errors';

/** `OFFLINE` means no response arrived. After `TIMEOUT`, a write may still have taken effect. */
type RequestErrorCode = ErrorCode | 'OFFLINE' | 'TIMEOUT';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(`API request failed with ${code}`);
  }
}

export type ErrorMessages = Partial<
  Record<RequestErrorCode, string | ((details: ErrorDetails) => string)>
>;

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

export function getErrorDetails(error: unknown): ErrorDetails {
  return error instanceof RequestError ? error.details : {};
}
