import type { Overview, reportEndpoints } from '@pasyal/core/contracts/admin/reports';
import type { InputOf } from '@pasyal/core/contracts/endpoint';
import { addLocalDays, getInstant, getLocalDate } from '@pasyal/core/rules/manilaTime';
import { sumCentavos } from '@pasyal/core/rules/money';
import { subHours } from 'date-fns/subHours';
import type { AppContext } from '../../context';
import { listOrders } from '../adminOrders/listOrders';
import { getAlerts } from './getAlerts';
import {
  getMedianAcceptSeconds,
  getRejectedPct,
  getSales,
  listDailySales,
  type Period,
} from './periodStatistics';

const LATEST_ORDERS_REQUEST = {
  q: '',
  page: 1,
  perPage: 5,
  sort: 'createdAt',
  order: 'DESC',
} as const;

function getPreviousPeriod({ mallId, startAt, endAt }: Period, dayCount: number): Period {
  const hourCount = dayCount * 24;
  return { mallId, startAt: subHours(startAt, hourCount), endAt: subHours(endAt, hourCount) };
}

export async function getOverview(
  context: AppContext,
  { mallId, dayCount }: InputOf<typeof reportEndpoints.getOverview>,
): Promise<Overview> {
  const { db } = context;
  const now = context.clock.now();
  const startAt = getInstant(addLocalDays(getLocalDate(now), 1 - dayCount));
  const period = { mallId, startAt, endAt: now };
  const previousPeriod = getPreviousPeriod(period, dayCount);

  // Two batches, so that one request leaves most of the connection pool to shoppers.
  const [days, rejectedPct, medianAcceptSeconds, alerts] = await Promise.all([
    listDailySales(db, period),
    getRejectedPct(db, period),
    getMedianAcceptSeconds(db, period),
    getAlerts(db, { mallId, now }),
  ]);
  const [previousSales, previousRejectedPct, latestOrders] = await Promise.all([
    getSales(db, previousPeriod),
    getRejectedPct(db, previousPeriod),
    listOrders(context, { ...LATEST_ORDERS_REQUEST, mallId }),
  ]);

  return {
    now: now.toISOString(),
    totals: {
      orderCount: days.reduce((count, day) => count + day.orderCount, 0),
      netSalesCentavos: sumCentavos(days.map(day => day.netSalesCentavos)),
      rejectedPct,
    },
    previousTotals: { ...previousSales, rejectedPct: previousRejectedPct },
    medianAcceptSeconds,
    days,
    alerts,
    latestOrders: latestOrders.items,
  };
}
