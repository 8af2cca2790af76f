import type { Page, PageRequest } from '@pasyal/core/contracts/fields';
import type { PaymentHistoryEntry } from '@pasyal/core/contracts/paymentHistory';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { createPage, matchOlderThanCursor } from '../../db/pagination';

/** Lists the money that moved: captured payments, their refunds, and cash that riders collected. */
export async function listPaymentHistory(
  db: Queryable,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<PaymentHistoryEntry>> {
  const { rows } = await db.execute<PaymentHistoryEntry>(sql`
    with entries (id, kind, method, amount_centavos, order_id, parking_session_id, occurred_at) as (
      select id, 'payment', method, captured_centavos, order_id, parking_session_id, paid_at
      from payments
      where user_id = ${userId} and status = 'paid'
      union all
      select refunds.id, case refunds.status when 'completed' then 'refund' else 'pendingRefund' end,
        method, refunds.amount_centavos, order_id, parking_session_id, refunds.created_at
      from refunds join payments on payments.id = refunds.payment_id
      where user_id = ${userId}
      union all
      select orders.id, 'payment', payment_method, total - cancelled_amount, orders.id, null,
        max(status_events.created_at)
      from orders
        join sub_orders on sub_orders.order_id = orders.id
        join status_events on status_events.sub_order_id = sub_orders.id
      where user_id = ${userId} and payment_method = 'cod' and payment_status = 'paid'
      group by orders.id
    )
    select entries.id, kind, method, amount_centavos as "amountCentavos", order_id as "orderId",
      orders.number as "orderNumber", parking_session_id as "parkingSessionId",
      occurred_at as "occurredAt"
    from entries left join orders on orders.id = entries.order_id
    where ${matchOlderThanCursor(cursor, sql`occurred_at`, sql`entries.id`) ?? sql`true`}
    order by occurred_at desc, entries.id desc
    limit ${limit + 1}`);

  const entries = rows.map(row => ({ ...row, occurredAt: new Date(row.occurredAt).toISOString() }));
  return createPage(entries, limit, entry => [entry.occurredAt, entry.id]);
}
