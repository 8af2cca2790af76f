import { z } from 'zod';
import { addLocalDays } from '../../rules/manilaTime';
import { defineEndpoint } from '../endpoint';
import { centavosSchema, idSchema, localDateSchema, timestampSchema } from '../fields';
import { listedOrderSchema } from './orders';

const MAX_OVERVIEW_DAY_COUNT = 31;
/** The longest calendar quarter. */
const MAX_REPORT_DAY_COUNT = 92;

/** Covers paid and cash-on-delivery orders, by the time at which they were placed. */
const salesSchema = z.object({
  orderCount: z.int(),
  /** Order totals, delivery fees included, less what was cancelled or rejected. */
  netSalesCentavos: centavosSchema,
});
export type Sales = z.infer<typeof salesSchema>;

const dailySalesSchema = salesSchema.extend({ date: localDateSchema });
export type DailySales = z.infer<typeof dailySalesSchema>;

const periodTotalsSchema = salesSchema.extend({
  /** The rejected share of the sub-orders that entered a store's queue. Null if none did. */
  rejectedPct: z.number().nullable(),
});

/** The state at this moment, whatever the period. */
const alertsSchema = z.object({
  overdueOrders: z.object({ count: z.int(), brandNames: z.array(z.string()) }),
  /** Deliveries that are due today or earlier, with every store ready. */
  readyDeliveries: z.object({ count: z.int(), oldestCreatedAt: timestampSchema.nullable() }),
  failedRefunds: z.object({ count: z.int(), nextAttemptAt: timestampSchema.nullable() }),
  soldOutProducts: z.object({ count: z.int(), storeCount: z.int() }),
});
export type Alerts = z.infer<typeof alertsSchema>;

const overviewSchema = z.object({
  now: timestampSchema,
  totals: periodTotalsSchema,
  /** The period moved back by its own length. It ends at the same time of day as `now`. */
  previousTotals: periodTotalsSchema,
  /** From entering a store's queue to being accepted. Null if no sub-order was accepted. */
  medianAcceptSeconds: z.number().nullable(),
  /** Every Manila date of the period. The last is today. */
  days: z.array(dailySalesSchema),
  alerts: alertsSchema,
  latestOrders: z.array(listedOrderSchema),
});
export type Overview = z.infer<typeof overviewSchema>;

export function getStoreReportFileName(period: { startDate: string; endDate: string }): string {
  return `store-sales-${period.startDate}-to-${period.endDate}.csv`;
}

export const reportEndpoints = {
  getOverview: defineEndpoint({
    method: 'get',
    path: '/admin/overview',
    access: 'admin',
    summary: 'Get sales, store response and alerts for the last dayCount Manila days',
    request: z.object({
      mallId: idSchema.optional(),
      dayCount: z.coerce.number<number>().int().min(1).max(MAX_OVERVIEW_DAY_COUNT).default(14),
    }),
    response: overviewSchema,
  }),
  exportStoreReport: defineEndpoint({
    method: 'get',
    path: '/admin/store-report',
    access: 'admin',
    summary: "Export each store's sales for the orders placed from startDate through endDate",
    request: z
      .object({
        mallId: idSchema.nullish(),
        storeId: idSchema.nullish(),
        startDate: localDateSchema,
        endDate: localDateSchema,
      })
      .refine(({ startDate, endDate }) => endDate >= startDate, {
        path: ['endDate'],
        error: 'Choose the start date or a later one',
      })
      .refine(({ startDate, endDate }) => endDate < addLocalDays(startDate, MAX_REPORT_DAY_COUNT), {
        path: ['endDate'],
        error: `Choose a period of up to ${MAX_REPORT_DAY_COUNT} days`,
        // addLocalDays throws for an invalid date.
        when: ({ issues }) => issues.length === 0,
      }),
    response: z.void(),
    responseContentType: 'text/csv',
  }),
};
