import { paymentEndpoints } from '@pasyal/core/contracts/payments';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getRawBody } from '../../http/requestBody';
import { SIGNATURE_HEADER } from '../../signatures';
import { receiveCallback } from './receiveCallback';

export const paymentCallbackRoutes: Route[] = [
  defineRoute(paymentEndpoints.receiveCallback, ({ context, input, request }) =>
    receiveCallback(context, input, {
      body: getRawBody(request),
      signature: request.get(SIGNATURE_HEADER),
    }),
  ),
];
