import type { ErrorCode, ErrorDetails } from '@pasyal/core/contracts/errors';

/** `OFFLINE` means no response arrived. After `TIMEOUT`, a write may still have taken effect. */
export type RequestErrorCode = ErrorCode | 'OFFLINE' | 'TIMEOUT';

export interface RequestError {
  code: RequestErrorCode;
  details?: ErrorDetails;
}

export type ErrorMessages<Code extends string> = Record<
  Code,
  string | ((details: ErrorDetails) => string)
>;

/** Narrows the `error` of a query or mutation result, which may also be a thrown exception. */
export function getRequestError(error: unknown): RequestError | undefined {
  return typeof error === 'object' && error !== null && 'code' in error
    ? (error as RequestError)
    : undefined;
}
