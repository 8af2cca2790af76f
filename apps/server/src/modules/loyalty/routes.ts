import { loyaltyEndpoints } from '@pasyal/core/contracts/loyalty';
import { defineRoute, type Route } from '../../http/defineRoute';
import { linkCard, linkCardWithCode, unlinkCard } from './cardLinks';
import { getLoyaltySummary, listLoyaltyEntries, listMemberOffers } from './membership';

export const loyaltyRoutes: Route[] = [
  defineRoute(loyaltyEndpoints.getLoyaltyCard, ({ context, user }) =>
    getLoyaltySummary(context, user.id),
  ),
  defineRoute(loyaltyEndpoints.linkLoyaltyCard, ({ context, user, input }) =>
    linkCard(context, user.id, input.cardNumber),
  ),
  defineRoute(loyaltyEndpoints.verifyLoyaltyLink, ({ context, user, input }) =>
    linkCardWithCode(context, user.id, input),
  ),
  defineRoute(loyaltyEndpoints.unlinkLoyaltyCard, ({ context, user }) =>
    unlinkCard(context.db, user.id),
  ),
  defineRoute(loyaltyEndpoints.listLoyaltyEntries, ({ context, user, input }) =>
    listLoyaltyEntries(context.db, user.id, input),
  ),
  defineRoute(loyaltyEndpoints.listMemberOffers, ({ context, user, input }) =>
    listMemberOffers(context, user.id, input),
  ),
];
