import type { Cart } from '@pasyal/core/contracts/carts';
import type { OrderMode } from '@pasyal/core/contracts/enums';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { definePreparedQuery, getOnlyRow, type Queryable } from '../../db/database';
import { matchAnyId } from '../../db/placeholders';
import { carts } from '../../db/schema/carts';
import { installmentPlans, type InstallmentPlanRow } from '../../db/schema/catalog';
import { loyaltyLinks } from '../../db/schema/loyalty';
import { malls, type MallRow } from '../../db/schema/malls';
import { addresses, users } from '../../db/schema/users';
import {
  findAddedVoucher,
  findClaimedCoupon,
  type AddedVoucher,
  type ClaimedCoupon,
} from './cartDiscounts';
import { cartItemsJson, takesOrdersSql, type CartItem } from './cartItems';

type CartMall = Pick<
  MallRow,
  'id' | 'name' | 'lat' | 'lng' | 'roadDistanceFactor' | 'maxDeliveryKm'
> & { takesOrders: boolean };

/** Every stored value that the price of a cart depends on. */
export interface CartContents {
  mall: CartMall | null;
  mode: OrderMode;
  address: Cart['address'];
  items: CartItem[];
  coupon: ClaimedCoupon | undefined;
  voucher: AddedVoucher | undefined;
  plans: InstallmentPlanRow[];
  hasLoyaltyCard: boolean;
}

// Starts at users, because a user has no carts row before their first change to the cart.
const selectCart = definePreparedQuery(db =>
  db
    .select({
      mode: carts.mode,
      userCouponId: carts.userCouponId,
      voucherId: carts.voucherId,
      loyaltyCardId: loyaltyLinks.cardId,
      items: cartItemsJson,
      mall: {
        id: malls.id,
        name: malls.name,
        lat: malls.lat,
        lng: malls.lng,
        roadDistanceFactor: malls.roadDistanceFactor,
        maxDeliveryKm: malls.maxDeliveryKm,
        takesOrders: takesOrdersSql,
      },
      address: {
        id: addresses.id,
        label: addresses.label,
        unit: addresses.unit,
        line: addresses.line,
        barangay: addresses.barangay,
        city: addresses.city,
        landmark: addresses.landmark,
        lat: addresses.lat,
        lng: addresses.lng,
      },
    })
    .from(users)
    .leftJoin(carts, eq(carts.userId, users.id))
    .leftJoin(malls, eq(malls.id, carts.mallId))
    .leftJoin(
      addresses,
      and(
        eq(addresses.userId, users.id),
        sql`coalesce(${addresses.id} = ${carts.addressId}, ${addresses.isDefault})`,
      ),
    )
    .leftJoin(loyaltyLinks, eq(loyaltyLinks.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_cart'),
);

const selectPlans = definePreparedQuery(db =>
  db
    .select()
    .from(installmentPlans)
    .where(and(matchAnyId(installmentPlans.id, 'planIds'), isNull(installmentPlans.archivedAt)))
    .orderBy(installmentPlans.months, installmentPlans.interestPct)
    .prepare('select_installment_plans'),
);

/** Returns the plans of the first item: a plan applies only if every item lists it. */
async function listCandidatePlans(db: Queryable, items: CartItem[]): Promise<InstallmentPlanRow[]> {
  const planIds = items[0]?.installmentPlanIds ?? [];
  return planIds.length === 0 ? [] : selectPlans(db).execute({ planIds });
}

export async function loadCart(db: Queryable, userId: string): Promise<CartContents> {
  const { mall, mode, address, items, userCouponId, voucherId, loyaltyCardId } = getOnlyRow(
    await selectCart(db).execute({ userId }),
  );
  return {
    mall: items.length > 0 ? mall : null,
    mode: mode ?? 'delivery',
    address,
    items,
    coupon: userCouponId ? await findClaimedCoupon(db, userId, userCouponId) : undefined,
    voucher: voucherId ? await findAddedVoucher(db, userId, voucherId) : undefined,
    plans: await listCandidatePlans(db, items),
    hasLoyaltyCard: loyaltyCardId !== null,
  };
}
