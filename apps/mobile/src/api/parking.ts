import { parkingEndpoints } from '@pasyal/core/contracts/parking';
import { api } from './api';
import { buildMutation, buildPagedQuery, buildQuery } from './buildEndpoints';

export const {
  useGetParkingTariffQuery,
  useGetParkingQuoteQuery,
  useStartParkingPaymentMutation,
  useGetParkingSessionQuery,
  useListParkingReceiptsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: builder => ({
    getParkingTariff: buildQuery(builder, parkingEndpoints.getParkingTariff),
    getParkingQuote: buildQuery(builder, parkingEndpoints.getParkingQuote, {
      providesTags: ['Parking'],
      // The fee grows with time, so a cached quote would be wrong.
      keepUnusedDataFor: 0,
    }),
    startParkingPayment: buildMutation(builder, parkingEndpoints.startParkingPayment, {
      invalidatesTags: (_payment, error) => (error ? ['Parking'] : []),
    }),
    getParkingSession: buildQuery(builder, parkingEndpoints.getParkingSession, {
      providesTags: ['Parking'],
    }),
    listParkingReceipts: buildPagedQuery(builder, parkingEndpoints.listParkingReceipts, {
      providesTags: ['Parking'],
    }),
  }),
});
