import { importEndpoints } from '@pasyal/core/contracts/admin/imports';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getUploadedFile } from '../../http/requestBody';
import { copyCatalog } from './copyCatalog';
import { sendErrors, sendExport, sendTemplate } from './downloads';
import { validateUpload } from './files/validateUpload';
import { listChanges } from './listChanges';
import { getImport, listImports } from './listImports';
import { confirmImport, createImport, discardImport, recheckImport } from './manageImports';

export const importRoutes: Route[] = [
  defineRoute(importEndpoints.list, ({ context, input }) => listImports(context.db, input)),
  defineRoute(importEndpoints.create, ({ context, user, input: { kind, fileName }, request }) => {
    const { buffer } = getUploadedFile(request);
    const format = validateUpload(fileName, buffer);
    return createImport(context, { actorId: user.id, kind, name: fileName, format }, () => [
      buffer,
    ]);
  }),
  defineRoute(importEndpoints.get, ({ context, input }) => getImport(context.db, input.id)),
  defineRoute(importEndpoints.listChanges, ({ context, input }) => listChanges(context.db, input)),
  defineRoute(importEndpoints.downloadErrors, ({ context, input, response }) =>
    sendErrors(response, context.db, input.id),
  ),
  defineRoute(importEndpoints.confirm, ({ context, input, user }) =>
    confirmImport(context.db, input.id, user.id),
  ),
  defineRoute(importEndpoints.recheck, ({ context, input }) => recheckImport(context.db, input.id)),
  defineRoute(importEndpoints.discard, ({ context, input }) => discardImport(context.db, input.id)),
  defineRoute(importEndpoints.copyCatalog, copyCatalog),
  defineRoute(importEndpoints.downloadTemplate, ({ input, response }) =>
    sendTemplate(response, input.kind),
  ),
  defineRoute(importEndpoints.downloadExport, request => sendExport(request.response, request)),
];
