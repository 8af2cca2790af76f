import type { Endpoint, RequestOf, ResponseOf } from '@pasyal/core/contracts/endpoint';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLogoutIfAccessDenied } from 'react-admin';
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

/** Refetches what is on screen afterwards, also after a refusal, which often means stale data. */
export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
): UseMutationResult<ResponseOf<E>, Error, RequestOf<E>> {
  const call = useCallEndpoint();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: RequestOf<E>) => call(endpoint, request),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
