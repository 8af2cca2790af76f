import { addressEndpoints } from '@pasyal/core/contracts/addresses';
import { api } from './api';
import { buildMutation, buildQuery } from './buildEndpoints';

// The cart's fee and delivery date depend on its address.
const WRITE_OPTIONS = { invalidatesTags: ['Addresses', 'Cart'] } as const;

export const {
  useListAddressesQuery,
  useCreateAddressMutation,
  useUpdateAddressMutation,
  useDeleteAddressMutation,
} = api.injectEndpoints({
  endpoints: builder => ({
    listAddresses: buildQuery(builder, addressEndpoints.listAddresses, {
      providesTags: ['Addresses'],
    }),
    createAddress: buildMutation(builder, addressEndpoints.createAddress, WRITE_OPTIONS),
    updateAddress: buildMutation(builder, addressEndpoints.updateAddress, WRITE_OPTIONS),
    deleteAddress: buildMutation(builder, addressEndpoints.deleteAddress, WRITE_OPTIONS),
  }),
});
