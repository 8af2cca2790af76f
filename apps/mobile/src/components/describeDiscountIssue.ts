import type { CouponOption, VoucherOption } from '@pasyal/core/contracts/carts';
import { formatPrice } from '@pasyal/core/rules/money';

/** Returns why `option` does not apply to the cart, in the user's words, or undefined if it applies. */
export function describeDiscountIssue(option: CouponOption | VoucherOption): string | undefined {
  switch (option.issue) {
    case null:
      return undefined;
    case 'used':
      return 'Already used';
    case 'expired':
      return 'Expired';
    case 'notStarted':
      return 'Not valid yet';
    case 'otherMall':
      return 'Valid at another mall';
    case 'brandNotInCart':
    case 'belowMinSpend':
      return 'brand' in option
        ? `Add an item from ${option.brand.name}`
        : `Add ${formatPrice(option.shortfallCentavos)} more`;
  }
}
