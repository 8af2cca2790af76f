import type { AuditEntry } from '@pasyal/core/contracts/admin/audit';
import { isDeepStrictEqual } from 'node:util';

export type Changes = AuditEntry['changes'];

/** Records that a field changed, without its values. */
export const REDACTED_CHANGE = { from: null, to: null };

/** Returns the fields of `after` that differ from `before`. Pass `{}` as `before` for a new record. */
export function getChanges(before: object, after: object, fieldPrefix = ''): Changes {
  const changes: Changes = {};
  for (const [field, to] of Object.entries(after)) {
    const from = (before as Record<string, unknown>)[field] ?? null;
    if (!isDeepStrictEqual(from, to)) changes[fieldPrefix + field] = { from, to };
  }
  return changes;
}

export function redactChanges(changes: Changes): Changes {
  return Object.fromEntries(Object.keys(changes).map(field => [field, REDACTED_CHANGE]));
}
