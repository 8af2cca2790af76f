import type {
  AdminImport,
  importEndpoints,
  ListedImport,
} from '@pasyal/core/contracts/admin/imports';
import type { List } from '@pasyal/core/contracts/admin/lists';
import type { InputOf } from '@pasyal/core/contracts/endpoint';
import { getTableColumns } from 'drizzle-orm';
import { selectList } from '../../db/adminLists';
import type { Queryable } from '../../db/database';
import { formatTimestampColumn } from '../../db/dateColumns';
import { imports } from '../../db/schema/imports';
import { loadImport } from './importStatus';

export function listImports(
  db: Queryable,
  request: InputOf<typeof importEndpoints.list>,
): Promise<List<ListedImport>> {
  const { actorId, format, errors, notices, ...columns } = getTableColumns(imports);
  const query = db
    .select({ ...columns, createdAt: formatTimestampColumn(imports.createdAt) })
    .from(imports);
  return selectList(query, { ...request, q: '' }, [imports.createdAt, imports.id]);
}

export async function getImport(db: Queryable, id: string): Promise<AdminImport> {
  const { actorId, format, createdAt, ...fields } = await loadImport(db, id);
  return { ...fields, createdAt: createdAt.toISOString() };
}
