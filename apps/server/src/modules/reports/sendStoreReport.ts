import { getStoreReportFileName } from '@pasyal/core/contracts/admin/reports';
import type { Response } from 'express';
import type { Database } from '../../db/database';
import { sendCsv, type CsvRow } from '../csv/sendCsv';
import {
  listStoreSales,
  type SalesAmounts,
  type StoreReportRequest,
  type StoreSales,
} from './listStoreSales';

const AMOUNT_HEADERS: Record<keyof SalesAmounts, string> = {
  grossSales: 'Gross sales',
  couponDiscounts: 'Coupon discounts',
  voucherDiscounts: 'Voucher discounts',
  refunds: 'Refunds',
  cancelledCash: 'Cancelled cash on delivery',
  netSales: 'Net sales',
  paidOnline: 'Paid online',
  cashCollected: 'Cash collected',
  cashDue: 'Cash to collect',
};
const AMOUNT_FIELDS = Object.keys(AMOUNT_HEADERS) as (keyof SalesAmounts)[];

function formatRow(sales: StoreSales): CsvRow {
  return [
    sales.mallName,
    sales.brandName ?? '(Delivery fees)',
    sales.orderCount,
    ...AMOUNT_FIELDS.map(field => sales[field] / 100),
  ];
}

/** Sends the report as CSV, with amounts in pesos. */
export async function sendStoreReport(
  db: Database,
  request: StoreReportRequest,
  response: Response,
): Promise<void> {
  const storeSales = await listStoreSales(db, request);
  await sendCsv(response, {
    fileName: getStoreReportFileName(request),
    header: ['Mall', 'Store', 'Orders', ...Object.values(AMOUNT_HEADERS)],
    batches: [storeSales.map(formatRow)],
  });
}
