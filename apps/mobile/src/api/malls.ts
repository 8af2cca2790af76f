import { mallEndpoints } from '@pasyal/core/contracts/malls';
import { api } from './api';
import { buildQuery } from './buildEndpoints';

export const { useListMallsQuery } = api.injectEndpoints({
  endpoints: builder => ({ listMalls: buildQuery(builder, mallEndpoints.listMalls) }),
});
