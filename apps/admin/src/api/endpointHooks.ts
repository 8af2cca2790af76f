import type { Endpoint, RequestOf, ResponseOf } from '@pasyal/core/contracts/endpoint';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLogoutIfAccessDenied, useNotify } from 'react-admin';
import { callEndpoint } from './callEndpoint';

/** Returns `callEndpoint`, extended to open the sign-in page when the token is refused. */
function useCallEndpoint(): typeof callEndpoint {
  const logOutIfAccessDenied = useLogoutIfAccessDenied();
  return async (endpoint, request) => {
    try {
      return await callEndpoint(endpoint, request);
    } catch (error) {
      await logOutIfAccessDenied(error);
      throw error;
    }
  };
}

/** The query key is `[endpoint.path, request]`. */
export function useEndpointQuery<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options?: Omit<UseQueryOptions<ResponseOf<E>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<ResponseOf<E>> {
  const call = useCallEndpoint();
  return useQuery({
    queryKey: [endpoint.path, request],
    queryFn: () => call(endpoint, request),
    ...options,
  });
}

/** Refetches every `intervalMs` once the first response has arrived. See `StaleDataNotice`. */
export function usePolledQuery<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  intervalMs: number,
): UseQueryResult<ResponseOf<E>> {
  return useEndpointQuery(endpoint, request, {
    refetchInterval: ({ state }) => (state.data === undefined ? false : intervalMs),
  });
}

/** Refetches what is on screen afterwards, also after a refusal, which often means stale data. */
export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  successMessage?: string,
): UseMutationResult<ResponseOf<E>, Error, RequestOf<E>> {
  const call = useCallEndpoint();
  const queryClient = useQueryClient();
  const notify = useNotify();
  return useMutation({
    mutationFn: (request: RequestOf<E>) => call(endpoint, request),
    onSuccess: () => {
      if (successMessage) notify(successMessage);
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
