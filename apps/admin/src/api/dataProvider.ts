import type { List } from '@pasyal/core/contracts/admin/lists';
import type { DataProvider, GetListParams, GetListResult, Identifier } from 'react-admin';
import { callEndpoint } from './callEndpoint';
import { getResourceEndpoint, type Operation } from './resourceEndpoints';

async function callResource<Result>(
  resource: string,
  operation: Operation,
  request: object,
): Promise<Result> {
  const endpoint = getResourceEndpoint(resource, operation);
  return (await callEndpoint(endpoint, { ...request })) as Result;
}

function callForEachId<Result>(
  resource: string,
  operation: Operation,
  ids: Identifier[],
  data?: object,
): Promise<Result[]> {
  return Promise.all(ids.map(id => callResource<Result>(resource, operation, { ...data, id })));
}

async function getList(resource: string, params: GetListParams): Promise<GetListResult> {
  const { pagination, sort } = params;
  const { items, hasNextPage } = await callResource<List<unknown>>(resource, 'list', {
    ...(params.filter as object),
    ...pagination,
    sort: sort?.field,
    order: sort?.order,
  });
  return { data: items, pageInfo: { hasNextPage, hasPreviousPage: (pagination?.page ?? 1) > 1 } };
}

export const dataProvider: DataProvider = {
  getList,
  getManyReference: (resource, params) =>
    getList(resource, {
      ...params,
      filter: { ...(params.filter as object), [params.target]: params.id },
    }),
  getOne: async (resource, { id }) => ({ data: await callResource(resource, 'get', { id }) }),
  getMany: async (resource, { ids }) => ({ data: await callForEachId(resource, 'get', ids) }),
  create: async (resource, { data }) => ({ data: await callResource(resource, 'create', data) }),
  update: async (resource, params) => ({
    data: await callResource(resource, 'update', { ...params.data, id: params.id as Identifier }),
  }),
  updateMany: async (resource, { ids, data }) => {
    await callForEachId(resource, 'update', ids, data);
    return { data: ids };
  },
  delete: async (resource, { id }) => ({ data: await callResource(resource, 'delete', { id }) }),
  deleteMany: async (resource, { ids }) => {
    await callForEachId(resource, 'delete', ids);
    return { data: ids };
  },
};
