import {
  buildRequest,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from '@pasyal/core/contracts/endpoint';
import type { Page } from '@pasyal/core/contracts/fields';
import type {
  EndpointBuilder,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import type { Tag } from './api';
import type { BaseQuery } from './baseQuery';

// These turn an endpoint of the shared contract into an RTK Query endpoint with the same types.

type Builder = EndpointBuilder<BaseQuery, Tag, 'api'>;
type Query<E extends Endpoint> = QueryDefinition<
  RequestOf<E>,
  BaseQuery,
  Tag,
  ResponseOf<E>,
  'api'
>;
type PagedQuery<E extends Endpoint> = InfiniteQueryDefinition<
  RequestOf<E>,
  string | null,
  BaseQuery,
  Tag,
  ResponseOf<E>,
  'api'
>;
type Mutation<E extends Endpoint> = MutationDefinition<
  RequestOf<E>,
  BaseQuery,
  Tag,
  ResponseOf<E>,
  'api'
>;
type QueryOption = 'providesTags' | 'keepUnusedDataFor' | 'onQueryStarted';

export function buildQuery<E extends Endpoint>(
  builder: Builder,
  endpoint: E,
  options?: Pick<Query<E>, QueryOption>,
): Query<E> {
  return builder.query<ResponseOf<E>, RequestOf<E>>({
    ...options,
    query: request => buildRequest(endpoint, request),
  });
}

export function buildPagedQuery<E extends Endpoint>(
  builder: Builder,
  endpoint: E,
  options?: Pick<PagedQuery<E>, QueryOption>,
): PagedQuery<E> {
  return builder.infiniteQuery<ResponseOf<E>, RequestOf<E>, string | null>({
    ...options,
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: page => (page as Page<unknown>).nextCursor,
    },
    query: ({ queryArg, pageParam }) =>
      buildRequest(endpoint, { ...queryArg, cursor: pageParam ?? undefined }),
  });
}

export function buildMutation<E extends Endpoint>(
  builder: Builder,
  endpoint: E,
  options?: Pick<Mutation<E>, 'invalidatesTags' | 'onQueryStarted'>,
): Mutation<E> {
  return builder.mutation<ResponseOf<E>, RequestOf<E>>({
    ...options,
    query: request => buildRequest(endpoint, request),
  });
}

/** For `onQueryStarted`: calls `handleResponse` on success. The caller of the hook shows a failure. */
export async function runOnSuccess<Response>(
  queryFulfilled: PromiseLike<{ data: Response }>,
  handleResponse: (response: Response) => unknown,
): Promise<void> {
  const [result] = await Promise.allSettled([queryFulfilled]);
  if (result.status === 'fulfilled') handleResponse(result.value.data);
}
