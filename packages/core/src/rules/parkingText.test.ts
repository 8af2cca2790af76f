import { expect, it } from 'vitest';
import { formatParkedTime, formatTicketNo } from './parkingText';

it.each([
  ['BC204817', 'BC-204817'],
  ['204817', '204817'],
  ['A1B2C3', 'A1B2C3'],
])('formats ticketNo %s as %s', (ticketNo, expected) => {
  expect(formatTicketNo(ticketNo)).toBe(expected);
});

it.each([
  ['12:00:00', '1 min'],
  ['12:42:00', '42 min'],
  ['15:00:00', '3 h'],
  ['15:00:01', '3 h 1 min'],
  ['15:42:00', '3 h 42 min'],
])('formats the time from 12:00 to %s as %s', (time, expected) => {
  expect(formatParkedTime('2027-01-08T12:00:00Z', `2027-01-08T${time}Z`)).toBe(expected);
});
