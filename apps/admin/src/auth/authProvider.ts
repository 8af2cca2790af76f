import { authEndpoints } from '@pasyal/core/contracts/auth';
import type { RequestOf } from '@pasyal/core/contracts/endpoint';
import { userEndpoints } from '@pasyal/core/contracts/users';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import type { AuthProvider } from 'react-admin';
import { callEndpoint } from '../api/callEndpoint';
import { getErrorMessage } from '../api/getErrorMessage';
import { hasErrorCode, RequestError } from '../api/RequestError';
import { clearToken, getToken, saveToken } from '../api/tokenStorage';

/** Clears the stored token even if the server cannot be reached to revoke it. */
async function signOut(): Promise<void> {
  if (getToken()) await Promise.allSettled([callEndpoint(authEndpoints.logOut, {})]);
  clearToken();
}

export const authProvider: AuthProvider = {
  async login(request: RequestOf<typeof authEndpoints.verifyCode>) {
    const { token, user } = await callEndpoint(authEndpoints.verifyCode, request);
    saveToken(token);
    if (user.role !== 'admin') {
      await signOut();
      throw new RequestError('FORBIDDEN');
    }
  },

  logout: signOut,

  checkAuth: () => (getToken() ? Promise.resolve() : Promise.reject(new Error('Please sign in.'))),

  checkError(error: unknown) {
    if (!hasErrorCode(error, 'UNAUTHENTICATED')) return Promise.resolve();
    clearToken();
    return Promise.reject(new Error(getErrorMessage(error)));
  },

  async getIdentity() {
    const { id, name, authId } = await callEndpoint(userEndpoints.getProfile, {});
    return { id, fullName: name ?? formatMobileNumber(authId) };
  },
};
