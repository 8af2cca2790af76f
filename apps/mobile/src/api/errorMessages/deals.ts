import type { DEAL_ERROR_STATUSES } from '@pasyal/core/contracts/errors/deals';
import { formatInManila } from '@pasyal/core/rules/manilaTime';
import type { ErrorMessages } from '../RequestError';

export const DEAL_ERROR_MESSAGES: ErrorMessages<keyof typeof DEAL_ERROR_STATUSES> = {
  COUPON_CODE_UNKNOWN: 'No coupon has that code. Check it and try again.',
  COUPON_FULLY_CLAIMED: 'Fully claimed',
  COUPON_ALREADY_CLAIMED: 'This one is already in My coupons.',
  COUPON_NOT_STARTED: 'This coupon isn’t valid yet.',
  COUPON_EXPIRED: 'This coupon has expired.',
  COUPON_ALREADY_USED: ({ usedAt }) =>
    typeof usedAt === 'string'
      ? `This coupon was already used on ${formatInManila(usedAt, "MMM d 'at' h:mm a")}.`
      : 'This coupon was already used.',
  COUPON_OTHER_BRAND: ({ brandName }) => `This coupon is for ${String(brandName)} only.`,
  COUPON_OTHER_MALL: ({ mallName }) => `This coupon is valid at ${String(mallName)} only.`,
  VOUCHER_CODE_UNKNOWN: 'We couldn’t find that voucher. Check the code.',
  VOUCHER_EXPIRED: 'This voucher has expired.',
  VOUCHER_ALREADY_USED: 'You’ve already used this voucher.',
  LOYALTY_CARD_UNKNOWN:
    'We couldn’t find that card. Check the number, or ask at the mall’s service desk.',
  LOYALTY_CARD_IN_USE: 'This card is linked to another account. Unlink it there first.',
  LOYALTY_LINK_EXISTS: 'You already have a linked card. Unlink it first.',
  LOYALTY_LINK_REQUIRED: 'Link your Pasyal Rewards card to see this.',
};
