export const ADMIN_RECORD_ERROR_STATUSES = {
  EVENT_TICKET_UNKNOWN: 404,
  /** `details.eventTitle` names the ticket's event. */
  EVENT_TICKET_OTHER_EVENT: 409,
  /** `details.dependent` is the kind of record that prevents the deletion. */
  RECORD_IN_USE: 409,
  /** `details.currentValues`, if set, holds the fields to replace before repeating the request. */
  RECORD_CHANGED: 409,
  RECORD_LOCKED: 409,
  EVENT_ENDED: 409,
  LAST_ADMIN: 409,
} as const;

export type Dependent =
  | 'stores'
  | 'staff'
  | 'activeOrders'
  | 'coupons'
  | 'promos'
  | 'upcomingEvents'
  | 'memberOffers'
  | 'registrations'
  | 'loyaltyLink'
  | 'loyaltyEntries'
  | 'parkingPayments';
