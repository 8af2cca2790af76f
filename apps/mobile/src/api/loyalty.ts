import { loyaltyEndpoints } from '@pasyal/core/contracts/loyalty';
import { api } from './api';
import { buildMutation, buildPagedQuery, buildQuery } from './buildEndpoints';

const loyaltyApi = api.injectEndpoints({
  endpoints: builder => ({
    getLoyaltyCard: buildQuery(builder, loyaltyEndpoints.getLoyaltyCard, {
      providesTags: ['Loyalty'],
    }),
    linkLoyaltyCard: buildMutation(builder, loyaltyEndpoints.linkLoyaltyCard, {
      invalidatesTags: ['Loyalty', 'Cart'],
    }),
    verifyLoyaltyLink: buildMutation(builder, loyaltyEndpoints.verifyLoyaltyLink, {
      invalidatesTags: ['Loyalty', 'Cart'],
    }),
    unlinkLoyaltyCard: buildMutation(builder, loyaltyEndpoints.unlinkLoyaltyCard, {
      invalidatesTags: ['Loyalty', 'Cart'],
    }),
    listLoyaltyEntries: buildPagedQuery(builder, loyaltyEndpoints.listLoyaltyEntries, {
      providesTags: ['Loyalty'],
    }),
    listMemberOffers: buildPagedQuery(builder, loyaltyEndpoints.listMemberOffers, {
      providesTags: ['Loyalty'],
    }),
  }),
});

export const {
  useGetLoyaltyCardQuery,
  useLinkLoyaltyCardMutation,
  useVerifyLoyaltyLinkMutation,
  useUnlinkLoyaltyCardMutation,
  useListLoyaltyEntriesInfiniteQuery,
  useListMemberOffersInfiniteQuery,
} = loyaltyApi;
