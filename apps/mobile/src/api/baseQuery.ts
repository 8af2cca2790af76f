import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Services } from '../services/Services';
import { connectionFailed, serverResponded, type ConnectionState } from '../store/connectionSlice';
import { signedOut, type SessionState } from '../store/sessionSlice';
import { getRequestError, type RequestError } from './RequestError';

const REQUEST_TIMEOUT_MS = 15_000;

export type BaseQuery = BaseQueryFn<AxiosRequestConfig, unknown, RequestError>;

/** Sends one request and never retries it. It also tracks reachability and an expired token. */
export const baseQuery: BaseQuery = async (request, { dispatch, getState, extra }) => {
  const readState = getState as () => { session: SessionState; connection: ConnectionState };
  const { token } = readState().session;
  if (!readState().connection.isDeviceConnected) return { error: { code: 'OFFLINE' } };

  let response: AxiosResponse<unknown>;
  try {
    response = await axios.request({
      ...request,
      baseURL: (extra as Services).apiUrl,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      validateStatus: null,
    });
  } catch (error) {
    dispatch(connectionFailed());
    return {
      error: { code: (error as AxiosError).code === AxiosError.ETIMEDOUT ? 'TIMEOUT' : 'OFFLINE' },
    };
  }

  // A response to the previous user's request must not reach the current user's state.
  if (token && token !== readState().session.token) return { error: { code: 'UNAUTHENTICATED' } };

  if (response.status < 300) {
    const deviceTime = Date.now();
    dispatch(
      serverResponded({
        serverTime: Date.parse(String(response.headers.date)) || deviceTime,
        deviceTime,
      }),
    );
    return { data: response.status === 204 ? null : response.data };
  }

  const error = getRequestError(response.data);
  if (!error) {
    // A proxy answered in place of the server.
    dispatch(connectionFailed());
    return { error: { code: 'OFFLINE' } };
  }
  if (error.code === 'UNAUTHENTICATED' && token) dispatch(signedOut('tokenExpired'));
  return { error };
};
