import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Omits query parameters and row values, which can hold personal data. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  if (error instanceof DrizzleQueryError) return { query: error.query, cause };
  return {
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
