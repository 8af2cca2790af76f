import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Connection exceptions, exhausted resources, shutdowns, and a write to a demoted primary. */
const SQL_STATE_PATTERN = /^(08|53|57P|25006)/;
const SOCKET_ERROR_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** The errors that pg and pg-pool create themselves have no code. */
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|^Query read timeout|is not queryable$/;

/** Returns true if a query failed because of the database's state, so that a retry can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return false;
  const { code = '', message } = cause as NodeJS.ErrnoException;
  if (cause instanceof pg.DatabaseError)
    return cause.severity === 'FATAL' || SQL_STATE_PATTERN.test(code);
  return SOCKET_ERROR_CODE_PATTERN.test(code) || DRIVER_MESSAGE_PATTERN.test(message);
}
