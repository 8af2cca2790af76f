import type { Dependent } from '@pasyal/core/contracts/errors/adminRecords';
import { formatDateTime } from '../../formatDates';
import type { ErrorMessages } from '../RequestError';

const DEPENDENT_MESSAGES: Record<Dependent, string> = {
  stores: 'It still has stores. Delete those first.',
  staff: 'It still has staff. Move them to another store or remove them first.',
  activeOrders: 'It has orders in progress. Complete or cancel those first.',
  coupons: 'It still has coupons. Delete those first.',
  promos: 'It still has promos or news. Delete those first.',
  upcomingEvents: 'It has upcoming events. Cancel those first.',
  memberOffers: 'It still has member offers. Delete those first.',
  registrations: 'People have registered, so the event is kept. To call it off, cancel it instead.',
  loyaltyLink: 'A shopper has linked this card. Unlink it first.',
  loyaltyEntries: 'This card has a points history, so it is kept.',
  parkingPayments: 'This ticket has a payment, so it is kept. You can mark it as exited instead.',
};

export const RECORD_ERROR_MESSAGES: ErrorMessages = {
  RECORD_IN_USE: ({ dependent }) => DEPENDENT_MESSAGES[dependent as Dependent],
  RECORD_CHANGED: ({ currentValues }) =>
    currentValues
      ? 'The stock changed while you were editing. Check your number, then save again.'
      : 'Someone else changed this product while you were editing. Note your changes, then reload the page.',
  RECORD_LOCKED: 'An import or a nightly update is using this record. Try again in a minute.',
  LAST_ADMIN: 'This is the only admin. Add another admin first.',
  EVENT_CANCELLED: 'This event was cancelled.',
  EVENT_ENDED: 'This event has already taken place.',
  EVENT_TICKET_UNKNOWN: 'No ticket has this code. Check it, or search the guest list by name.',
  EVENT_TICKET_OTHER_EVENT: ({ eventTitle }) =>
    `This ticket is for another event: ${eventTitle as string}.`,
  REGISTRATION_CHECKED_IN: ({ checkedInAt }) =>
    `This ticket was already used on ${formatDateTime(checkedInAt as string)}.`,
};
