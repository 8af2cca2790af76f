import type { ParkingTariff } from '../contracts/parking';
import { sumCentavos } from './money';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export const EXIT_MINUTES_AFTER_PAYMENT = 15;
export const EXIT_MINUTES_AFTER_QUOTE = 25;

interface ParkingPayment {
  amountCentavos: number;
  quotedAt: Date;
  paidAt: Date;
}

export interface ParkingBalance {
  extraHours: number;
  extraFeeCentavos: number;
  paidCentavos: number;
  amountDueCentavos: number;
  /** Set while a payment covers the exit. */
  exitBy: Date | null;
}

/** The limit after the quote stops a driver from holding an early, lower quote until the exit. */
export function getExitDeadline(quotedAt: Date, paidAt: Date): Date {
  return new Date(
    Math.min(
      paidAt.getTime() + EXIT_MINUTES_AFTER_PAYMENT * MINUTE_MS,
      quotedAt.getTime() + EXIT_MINUTES_AFTER_QUOTE * MINUTE_MS,
    ),
  );
}

/** Each started hour after `tariff.baseHours` is charged in full. */
export function calculateParkingBalance(
  {
    tariff,
    entryAt,
    payments,
  }: { tariff: ParkingTariff; entryAt: Date; payments: ParkingPayment[] },
  now: Date,
): ParkingBalance {
  const startedHours = Math.ceil((now.getTime() - entryAt.getTime()) / HOUR_MS);
  const extraHours = Math.max(0, startedHours - tariff.baseHours);
  const extraFeeCentavos = extraHours * tariff.hourlyFeeCentavos;
  const paidCentavos = sumCentavos(payments.map(payment => payment.amountCentavos));
  const unpaidCentavos = Math.max(0, tariff.baseFeeCentavos + extraFeeCentavos - paidCentavos);
  const exitBy = payments
    .map(({ quotedAt, paidAt }) => getExitDeadline(quotedAt, paidAt))
    .find(deadline => now <= deadline);
  return {
    extraHours,
    extraFeeCentavos,
    paidCentavos,
    amountDueCentavos: exitBy ? 0 : unpaidCentavos,
    exitBy: exitBy ?? null,
  };
}
