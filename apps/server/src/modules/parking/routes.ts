import { parkingEndpoints } from '@pasyal/core/contracts/parking';
import { GATE_KEY_HEADER, parkingGateEndpoints } from '@pasyal/core/contracts/parkingGate';
import { defineRoute, type Route } from '../../http/defineRoute';
import { reportEntry, requestExit } from './gate';
import { getParkingQuote, getParkingTariff } from './quotes';
import { getParkingSession, listParkingReceipts } from './sessions';
import { startParkingPayment } from './startParkingPayment';

export const parkingRoutes: Route[] = [
  defineRoute(parkingEndpoints.getParkingTariff, ({ context, input }) =>
    getParkingTariff(context.db, input.mallId),
  ),
  defineRoute(parkingEndpoints.getParkingQuote, ({ context, user, input }) =>
    getParkingQuote(context, user.id, input),
  ),
  defineRoute(parkingEndpoints.startParkingPayment, ({ context, user, input }) =>
    startParkingPayment(context, user.id, input),
  ),
  defineRoute(parkingEndpoints.getParkingSession, ({ context, user, input }) =>
    getParkingSession(context.db, user.id, input.sessionId),
  ),
  defineRoute(parkingEndpoints.listParkingReceipts, ({ context, user, input }) =>
    listParkingReceipts(context.db, user.id, input),
  ),
  defineRoute(parkingGateEndpoints.reportEntry, ({ context, request, input }) =>
    reportEntry(context, request.get(GATE_KEY_HEADER), input),
  ),
  defineRoute(parkingGateEndpoints.requestExit, ({ context, request, input }) =>
    requestExit(context, request.get(GATE_KEY_HEADER), input),
  ),
];
