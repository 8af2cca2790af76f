import type { Cart, CartLine } from '@pasyal/core/contracts/carts';
import { formatInManila, getInstant } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import { describeGroupIssue, describeLineIssue } from '../../components/cartIssues';
import { formatLineName } from '../../components/formatLineName';

function listLines(cart: Cart): CartLine[] {
  return cart.groups.flatMap(group => group.lines);
}

function describeAmountChange(label: string, previous: number, current: number): string | null {
  if (previous === current) return null;
  return `${label}: now ${formatPesos(current)}, was ${formatPesos(previous)}`;
}

function describeLineChange(line: CartLine, previousLines: CartLine[]): string | null {
  const name = formatLineName(line);
  if (line.issue) return `${name}: ${describeLineIssue(line)}`;
  const previousLine = previousLines.find(({ variantId }) => variantId === line.variantId);
  if (previousLine?.qty !== line.qty) return `${name}: now ${line.qty} in your cart`;
  return describeAmountChange(name, previousLine.unitPriceCentavos, line.unitPriceCentavos);
}

/** Lists, in the shopper's words, how `cart` differs from the `previousCart` that they submitted. */
export function describeCartChanges(previousCart: Cart, cart: Cart): string[] {
  const previousLines = listLines(previousCart);
  const day = formatInManila(getInstant(cart.fulfillmentDate), 'EEEE, MMM d');
  return [
    ...cart.groups.map(
      group => group.issue && `${group.store.brand.name}: ${describeGroupIssue(group)}`,
    ),
    ...listLines(cart).map(line => describeLineChange(line, previousLines)),
    cart.fulfillmentDate === previousCart.fulfillmentDate ? null : `You’ll now get it on ${day}`,
    describeAmountChange('Delivery fee', previousCart.deliveryFee, cart.deliveryFee),
    describeAmountChange('Coupon', previousCart.couponDiscount, cart.couponDiscount),
    describeAmountChange('Voucher', previousCart.voucherDiscount, cart.voucherDiscount),
    cart.blockers.length > 0 ? null : describeAmountChange('Total', previousCart.total, cart.total),
  ].filter(change => change !== null);
}
