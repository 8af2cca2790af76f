import type { ErrorCode, ErrorDetails } from '@pasyal/core/contracts/errors';

/** A refusal that the error handler sends to the client with the HTTP status of `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

/** Returns `value`, or throws NOT_FOUND for `description`, such as `mallId 42`. */
export function requireFound<Value>(value: Value | undefined, description: string): Value {
  if (value === undefined) throw new ApiError('NOT_FOUND', `${description} not found`);
  return value;
}

export function exitOnStartupError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
