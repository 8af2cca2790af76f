import { auditEndpoints } from '@pasyal/core/contracts/admin/audit';
import { defineRoute, type Route } from '../../http/defineRoute';
import { listAuditEntries } from './listAuditEntries';

export const auditRoutes: Route[] = [
  defineRoute(auditEndpoints.list, ({ context, input }) => listAuditEntries(context.db, input)),
];
