import type { MALL_SERVICE_ERROR_STATUSES } from '@pasyal/core/contracts/errors/mallServices';
import { formatCount } from '@pasyal/core/rules/text';
import type { ErrorMessages } from '../RequestError';

type MallServiceErrorCode = keyof typeof MALL_SERVICE_ERROR_STATUSES;

export const MALL_SERVICE_ERROR_MESSAGES: ErrorMessages<MallServiceErrorCode> = {
  PARKING_TICKET_UNKNOWN: 'We can’t find that ticket. Check the number and try again.',
  PARKING_DISABLED: 'This mall doesn’t take parking payments in the app.',
  PARKING_TICKET_OTHER_MALL: ({ mallName }) =>
    `This ticket is from ${String(mallName)}. Switch to that mall to pay it.`,
  PARKING_TICKET_PAID: 'This ticket is already paid.',
  PARKING_TICKET_EXITED: 'This ticket was already used at the exit. There’s nothing to pay.',
  PARKING_FEE_CHANGED: 'The fee has changed. Check the new amount, then pay.',
  EVENT_CAPACITY_EXCEEDED: ({ remainingCount }) =>
    remainingCount === 0
      ? 'This event is full.'
      : `Only ${formatCount(Number(remainingCount), 'spot')} left. Try a smaller group.`,
  EVENT_STARTED: 'This event has started, so registration is closed.',
  EVENT_CANCELLED: 'This event was cancelled.',
  REGISTRATION_CHECKED_IN: 'You’re already checked in, so this can’t be changed.',
};
