import { reportEndpoints } from '@pasyal/core/contracts/admin/reports';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getOverview } from './getOverview';
import { sendStoreReport } from './sendStoreReport';

export const reportRoutes: Route[] = [
  defineRoute(reportEndpoints.getOverview, ({ context, input }) => getOverview(context, input)),
  defineRoute(reportEndpoints.exportStoreReport, ({ context, input, response }) =>
    sendStoreReport(context.db, input, response),
  ),
];
