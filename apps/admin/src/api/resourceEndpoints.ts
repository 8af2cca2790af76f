import type { Endpoint } from '@pasyal/core/contracts/endpoint';

export type Operation = 'list' | 'get' | 'create' | 'update' | 'delete';

/** The endpoints that the data provider calls for each react-admin resource. */
export const RESOURCE_ENDPOINTS: Record<string, Partial<Record<Operation, Endpoint>>> = {};
