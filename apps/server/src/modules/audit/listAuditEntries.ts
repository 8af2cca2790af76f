import type { auditEndpoints, AuditEntry } from '@pasyal/core/contracts/admin/audit';
import type { List } from '@pasyal/core/contracts/admin/lists';
import type { InputOf } from '@pasyal/core/contracts/endpoint';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  getSearchSortKeys,
  matchFilter,
  matchIndexedWords,
  matchWords,
  selectList,
} from '../../db/adminLists';
import type { Queryable } from '../../db/database';
import { formatTimestampColumn } from '../../db/dateColumns';
import { auditEntries } from '../../db/schema/audit';
import { DELETED_USER_LABEL, users } from '../../db/schema/users';

// Names are joined, not stored, so that deleting an account removes its name from the log too.
const changedUsers = alias(users, 'changed_users');

/** Matches the label that the list shows, which for a staff account is the joined name. */
async function matchRecordLabel(db: Queryable, q: string): Promise<SQL | undefined> {
  // As a subquery under `or`, this would make the planner test every entry.
  const members = await db
    .selectDistinct({ id: users.id })
    .from(auditEntries)
    .innerJoin(users, eq(users.id, auditEntries.recordId))
    .where(and(eq(auditEntries.resource, 'staff'), matchWords(q, [users.name])));
  const memberIds = members.map(member => member.id);
  return or(
    inArray(auditEntries.recordId, memberIds),
    matchIndexedWords(q, auditEntries.recordLabel),
  );
}

export async function listAuditEntries(
  db: Queryable,
  request: InputOf<typeof auditEndpoints.list>,
): Promise<List<AuditEntry>> {
  const query = db
    .select({
      id: auditEntries.id,
      actorName: sql<string>`case when ${users.anonymizedAt} is null
        then coalesce(${users.name}, ${users.authId}) else ${DELETED_USER_LABEL} end`,
      action: auditEntries.action,
      resource: auditEntries.resource,
      recordId: auditEntries.recordId,
      recordLabel: sql<string>`coalesce(${changedUsers.name}, ${auditEntries.recordLabel})`,
      changes: auditEntries.changes,
      createdAt: formatTimestampColumn(auditEntries.createdAt),
    })
    .from(auditEntries)
    .innerJoin(users, eq(users.id, auditEntries.actorId))
    .leftJoin(changedUsers, eq(changedUsers.id, auditEntries.recordId))
    .where(
      and(
        request.q ? await matchRecordLabel(db, request.q) : undefined,
        matchFilter(auditEntries.actorId, request.actorId),
        matchFilter(auditEntries.resource, request.resource),
        matchFilter(auditEntries.recordId, request.recordId),
      ),
    );
  return selectList(
    query,
    request,
    getSearchSortKeys(request.q, [auditEntries.createdAt, auditEntries.sequenceNumber]),
  );
}
