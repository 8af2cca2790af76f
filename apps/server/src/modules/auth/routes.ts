import { authEndpoints } from '@pasyal/core/contracts/auth';
import { getBearerToken } from '../../http/authorizeRequest';
import { defineRoute, type Route } from '../../http/defineRoute';
import { revokeToken } from './authTokens';
import { listSignInMethods } from './codeSender';
import { requestSignInCode, signIn } from './signIn';

export const authRoutes: Route[] = [
  defineRoute(authEndpoints.listSignInMethods, ({ context }) => listSignInMethods(context)),
  defineRoute(authEndpoints.requestCode, ({ context, input, request }) =>
    requestSignInCode(context, input.recipient, String(request.ip)),
  ),
  defineRoute(authEndpoints.verifyCode, ({ context, input, request }) =>
    signIn(context, input, String(request.ip)),
  ),
  defineRoute(authEndpoints.logOut, ({ context, user, request }) =>
    revokeToken(context.db, user.id, getBearerToken(request)),
  ),
];
