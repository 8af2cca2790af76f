import { authEndpoints } from '@pasyal/core/contracts/auth';
import { signedIn } from '../store/sessionSlice';
import { api } from './api';
import { buildMutation, buildQuery, runOnSuccess } from './buildEndpoints';

export const authApi = api.injectEndpoints({
  endpoints: builder => ({
    listSignInMethods: buildQuery(builder, authEndpoints.listSignInMethods),
    requestCode: buildMutation(builder, authEndpoints.requestCode),
    verifyCode: buildMutation(builder, authEndpoints.verifyCode, {
      onQueryStarted: (_request, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, session => dispatch(signedIn(session))),
    }),
    logOut: buildMutation(builder, authEndpoints.logOut),
  }),
});

export const {
  useListSignInMethodsQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useLogOutMutation,
} = authApi;
