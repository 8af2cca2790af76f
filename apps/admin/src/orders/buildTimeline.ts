import type { AdminOrder, PaymentAttempt, StatusEvent } from '@pasyal/core/contracts/admin/orders';
import type { AdminRefund } from '@pasyal/core/contracts/admin/refunds';
import { formatPesos } from '@pasyal/core/rules/money';
import {
  PAYMENT_METHOD_LABELS,
  REFUND_REASON_LABELS,
  STATUS_REASON_LABELS,
} from '@pasyal/core/rules/orderLabels';
import type { Tone } from '../theme';
import { STATUS_BADGES } from './orderText';

export interface TimelineEntry {
  title: string;
  tone: Tone;
  createdAt: string;
  detail?: string | null;
  note?: string | null;
  actorName?: string | null;
}

function describePayment(payment: PaymentAttempt): TimelineEntry[] {
  const detail = PAYMENT_METHOD_LABELS[payment.method];
  if (payment.status === 'failed')
    return [{ title: 'Payment failed', tone: 'error', detail, createdAt: payment.createdAt }];
  if (!payment.paidAt) return [];
  const title = `Paid ${formatPesos(payment.capturedCentavos)}`;
  return [{ title, tone: 'success', detail, createdAt: payment.paidAt }];
}

function describeRefund({ amountCentavos, reason, completedAt }: AdminRefund): TimelineEntry[] {
  if (!completedAt) return [];
  const title = `Refunded ${formatPesos(amountCentavos)}`;
  return [{ title, tone: 'neutral', detail: REFUND_REASON_LABELS[reason], createdAt: completedAt }];
}

function describeStatusEvent(order: AdminOrder, event: StatusEvent): TimelineEntry[] {
  const { brandName, status, reason, ...entry } = event;
  const { label, tone } = STATUS_BADGES[status];
  const isHandover = status === 'out_for_delivery' || status === 'completed';
  if (order.mode === 'pickup' || !isHandover) {
    const detail = reason && STATUS_REASON_LABELS[reason];
    return [{ ...entry, title: `${label}: ${brandName}`, tone, detail }];
  }

  // The sub-orders of a delivery leave and arrive together, so the first stands for all.
  if (event !== order.events.find(otherEvent => otherEvent.status === status)) return [];
  return status === 'completed'
    ? [{ ...entry, title: 'Delivered', tone: 'success' }]
    : [{ ...entry, title: `Handed to ${order.riderName ?? 'a rider'}`, tone }];
}

/** Returns what happened to `order`, oldest first. */
export function buildTimeline(order: AdminOrder): TimelineEntry[] {
  const entries: TimelineEntry[] = [
    {
      title: 'Order placed',
      tone: 'info',
      actorName: order.contactName,
      createdAt: order.createdAt,
    },
    ...order.payments.flatMap(describePayment),
    ...order.events.flatMap(event => describeStatusEvent(order, event)),
    ...order.refunds.flatMap(describeRefund),
  ];
  return entries.toSorted(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}
