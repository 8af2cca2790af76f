import { userEndpoints } from '@pasyal/core/contracts/users';
import { userUpdated } from '../store/sessionSlice';
import { api } from './api';
import { buildMutation, buildQuery, runOnSuccess } from './buildEndpoints';

export const usersApi = api.injectEndpoints({
  endpoints: builder => ({
    getProfile: buildQuery(builder, userEndpoints.getProfile, {
      onQueryStarted: (_request, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, user => dispatch(userUpdated(user))),
    }),
    updateProfile: buildMutation(builder, userEndpoints.updateProfile, {
      onQueryStarted: (_request, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, user => dispatch(userUpdated(user))),
    }),
  }),
});

export const { useGetProfileQuery, useUpdateProfileMutation } = usersApi;
