import type { Cart, CartBlocker, CartGroup } from '@pasyal/core/contracts/carts';
import { calculateDeliveryFee } from '@pasyal/core/rules/deliveryFee';
import { allocateDiscounts, type LineDiscounts } from '@pasyal/core/rules/discounts';
import { calculateRoadDistanceKm } from '@pasyal/core/rules/distance';
import { calculatePoints } from '@pasyal/core/rules/loyalty';
import { sumCentavos } from '@pasyal/core/rules/money';
import { sumLines } from '@pasyal/core/rules/orderAmounts';
import { evaluateSameDay, getFulfillmentDate } from '@pasyal/core/rules/sameDay';
import type { AppContext } from '../../context';
import { evaluateCoupon, evaluateVoucher } from './cartDiscounts';
import { groupCartItems } from './cartGroups';
import { getAvailableQty, getUnitPrice, type CartItem } from './cartItems';
import { loadCart, type CartContents } from './loadCart';
import { listPaymentOptions } from './paymentOptions';

interface PricedItem extends CartItem {
  unitPriceCentavos: number;
  totalCentavos: number;
}

export interface PricedCart {
  cart: Cart;
  /** The lines that count toward the amounts, each with its share of the discounts. */
  lines: (PricedItem & LineDiscounts)[];
}

interface Delivery extends Pick<Cart, 'distanceKm' | 'deliveryFee' | 'sameDay'> {
  blocker?: CartBlocker;
}

type Discounts = Pick<
  Cart,
  'coupon' | 'voucher' | 'subtotal' | 'couponDiscount' | 'voucherDiscount'
>;

function priceAvailableItems(items: CartItem[]): PricedItem[] {
  return items
    .filter(item => getAvailableQty(item) > 0)
    .map(item => {
      const unitPriceCentavos = getUnitPrice(item);
      return { ...item, unitPriceCentavos, totalCentavos: unitPriceCentavos * item.qty };
    });
}

function priceDelivery(
  { mall, mode, address }: CartContents,
  items: PricedItem[],
  now: Date,
): Delivery {
  const distanceKm = mall && address && calculateRoadDistanceKm(mall, address);
  const noDelivery = { distanceKm, deliveryFee: 0, sameDay: null };
  if (!mall || mode === 'pickup') return noDelivery;
  if (distanceKm === null) return { ...noDelivery, blocker: 'addressRequired' };
  if (distanceKm > mall.maxDeliveryKm) return { ...noDelivery, blocker: 'addressOutOfRange' };
  return {
    distanceKm,
    deliveryFee: calculateDeliveryFee(distanceKm),
    sameDay: evaluateSameDay(items, distanceKm, now),
  };
}

function applyDiscounts(contents: CartContents, items: PricedItem[], now: Date): Discounts {
  const subtotal = sumCentavos(items.map(item => item.totalCentavos));
  const coupon = contents.coupon
    ? evaluateCoupon(contents.coupon, { mallId: contents.mall?.id, lines: items }, now)
    : null;
  const couponDiscount = coupon?.savingsCentavos ?? 0;
  const voucher = contents.voucher
    ? evaluateVoucher(contents.voucher, subtotal - couponDiscount, now)
    : null;
  return {
    subtotal,
    coupon,
    couponDiscount,
    voucher,
    voucherDiscount: voucher?.savingsCentavos ?? 0,
  };
}

function listBlockers(
  { mall }: CartContents,
  groups: CartGroup[],
  delivery: Delivery,
): CartBlocker[] {
  if (!mall) return ['empty'];
  const blockers = new Set<CartBlocker>();
  if (!mall.takesOrders) blockers.add('orderingUnavailable');
  for (const { issue, lines } of groups) {
    if (issue) blockers.add(issue === 'pickupOnly' ? 'pickupOnly' : 'storeUnavailable');
    if (lines.some(line => line.issue)) blockers.add('itemUnavailable');
  }
  if (delivery.blocker) blockers.add(delivery.blocker);
  return [...blockers];
}

/** Points are earned per sub-order, so each store's amount is rounded down on its own. */
function sumPoints(groups: CartGroup[], lines: PricedCart['lines']): number {
  return groups
    .map(({ store }) => sumLines(lines.filter(line => line.store.id === store.id)).netAmount)
    .reduce((points, amountCentavos) => points + calculatePoints(amountCentavos), 0);
}

export function priceCart(
  { paymentGateway }: AppContext,
  contents: CartContents,
  now: Date,
): PricedCart {
  const { mall, mode, address, hasLoyaltyCard } = contents;
  const groups = groupCartItems(contents.items, mode, now);
  const items = priceAvailableItems(contents.items);
  const delivery = priceDelivery(contents, items, now);
  const discounts = applyDiscounts(contents, items, now);
  const { subtotal, coupon, couponDiscount, voucherDiscount } = discounts;
  const total = subtotal - couponDiscount - voucherDiscount + delivery.deliveryFee;
  const lines = allocateDiscounts(
    items.map(item => ({ ...item, isCouponBrand: item.brand.id === coupon?.brand.id })),
    discounts,
  );

  const cart: Cart = {
    mall: mall && { id: mall.id, name: mall.name, maxDeliveryKm: mall.maxDeliveryKm },
    mode,
    itemCount: contents.items.reduce((count, item) => count + item.qty, 0),
    groups,
    address,
    distanceKm: delivery.distanceKm,
    sameDay: delivery.sameDay,
    fulfillmentDate: getFulfillmentDate(delivery.sameDay?.isSameDay ?? true, now),
    deliveryFee: delivery.deliveryFee,
    ...discounts,
    total,
    ...listPaymentOptions(contents, { subtotal, total }, paymentGateway !== undefined),
    pointsToEarn: sumPoints(groups, lines),
    hasLoyaltyCard,
    blockers: listBlockers(contents, groups, delivery),
  };
  return { cart, lines };
}

export async function getCart(context: AppContext, userId: string): Promise<Cart> {
  return priceCart(context, await loadCart(context.db, userId), context.clock.now()).cart;
}
