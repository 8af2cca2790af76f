import { paymentHistoryEndpoints } from '@pasyal/core/contracts/paymentHistory';
import { privacyEndpoints } from '@pasyal/core/contracts/privacy';
import { signedOut, userUpdated } from '../store/sessionSlice';
import { api } from './api';
import { buildMutation, buildPagedQuery, runOnSuccess } from './buildEndpoints';

export const {
  useListPaymentHistoryInfiniteQuery,
  useCreateDataExportLinkMutation,
  useRequestDeletionMutation,
  useCancelDeletionMutation,
} = api.injectEndpoints({
  endpoints: builder => ({
    listPaymentHistory: buildPagedQuery(builder, paymentHistoryEndpoints.listPaymentHistory, {
      providesTags: ['Orders', 'Parking'],
    }),
    createDataExportLink: buildMutation(builder, privacyEndpoints.createDataExportLink),
    requestDeletion: buildMutation(builder, privacyEndpoints.requestDeletion, {
      onQueryStarted: (_request, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, () => dispatch(signedOut('accountDeleted'))),
    }),
    cancelDeletion: buildMutation(builder, privacyEndpoints.cancelDeletion, {
      onQueryStarted: (_request, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, user => dispatch(userUpdated(user))),
    }),
  }),
});
