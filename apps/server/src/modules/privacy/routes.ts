import { privacyEndpoints } from '@pasyal/core/contracts/privacy';
import { defineRoute, type Route } from '../../http/defineRoute';
import { cancelDeletion, requestDeletion } from './accountDeletion';
import { createDataExportLink, getDataExport } from './dataExportLinks';

export const privacyRoutes: Route[] = [
  defineRoute(privacyEndpoints.requestDeletion, ({ context, user }) =>
    requestDeletion(context, user),
  ),
  defineRoute(privacyEndpoints.cancelDeletion, ({ context, user }) =>
    cancelDeletion(context.db, user.id),
  ),
  defineRoute(privacyEndpoints.createDataExportLink, ({ context, user }) =>
    createDataExportLink(context, user.id),
  ),
  defineRoute(privacyEndpoints.downloadDataExport, async ({ context, input, response }) => {
    const content = await getDataExport(context, input);
    response.set('Cache-Control', 'no-store').attachment('pasyal-data.json').send(content);
  }),
];
