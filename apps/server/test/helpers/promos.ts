import { promos, type PromoRow } from '../../src/db/schema/promos';
import { getNextSequenceNumber, insertRow } from '../insertRow';

/** Creates a sale at every mall that runs from January 1 through January 31, 2027. */
export function createPromo(overrides: Partial<PromoRow> = {}) {
  return insertRow(promos, {
    kind: 'sale',
    title: `Promo ${getNextSequenceNumber()}`,
    body: 'Selected items are on sale.',
    startsAt: new Date('2027-01-01T00:00:00+08:00'),
    endsAt: new Date('2027-01-31T23:59:59.999+08:00'),
    ...overrides,
  });
}
