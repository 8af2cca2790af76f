import { paymentHistoryEndpoints } from '@pasyal/core/contracts/paymentHistory';
import { defineRoute, type Route } from '../../http/defineRoute';
import { listPaymentHistory } from './listPaymentHistory';

export const paymentHistoryRoutes: Route[] = [
  defineRoute(paymentHistoryEndpoints.listPaymentHistory, ({ context, user, input }) =>
    listPaymentHistory(context.db, user.id, input),
  ),
];
