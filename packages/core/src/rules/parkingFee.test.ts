import { expect, it } from 'vitest';
import { calculateParkingBalance, getExitDeadline } from './parkingFee';

const tariff = { baseFeeCentavos: 5_000, baseHours: 3, hourlyFeeCentavos: 2_000 };

function parseTime(time: string) {
  return new Date(`2027-01-08T${time}+08:00`);
}

/** Returns the amount due at `time` on a ticket issued at 12:00. */
function getAmountDue(time: string, payments = []) {
  const entryAt = parseTime('12:00:00');
  return calculateParkingBalance({ tariff, entryAt, payments }, parseTime(time)).amountDueCentavos;
}

function createPayment(amountCentavos: number, time: string) {
  return { amountCentavos, quotedAt: parseTime(time), paidAt: parseTime(time) };
}

it.each([
  ['11:59:00', 5_000],
  ['12:00:00', 5_000],
  ['15:00:00', 5_000],
  ['15:00:01', 7_000],
  ['15:42:00', 7_000],
  ['16:00:01', 9_000],
  ['23:30:00', 23_000],
])('charges a 12:00 entry at %s %i centavos', (time, expected) => {
  expect(getAmountDue(time)).toBe(expected);
});

it('charges nothing exactly 15 minutes after a payment, although another hour has started', () => {
  expect(getAmountDue('16:10:00', [createPayment(7_000, '15:55:00')])).toBe(0);
});

it('charges the difference once 15 minutes have passed', () => {
  expect(getAmountDue('16:10:01', [createPayment(7_000, '15:55:00')])).toBe(2_000);
});

it('charges nothing after 15 minutes while the paid hours last', () => {
  expect(getAmountDue('14:30:00', [createPayment(5_000, '13:00:00')])).toBe(0);
});

it('subtracts every earlier payment', () => {
  const payments = [createPayment(5_000, '13:00:00'), createPayment(2_000, '15:30:00')];

  expect(getAmountDue('17:30:00', payments)).toBe(4_000);
});

it('never returns a negative amount after the tariff is lowered', () => {
  expect(getAmountDue('14:00:00', [createPayment(8_000, '13:00:00')])).toBe(0);
});

it.each([
  ['15:02:00', '15:17:00'],
  ['15:10:00', '15:25:00'],
  ['15:20:00', '15:25:00'],
])('lets a 15:00 quote that is paid at %s exit until %s', (paidTime, expectedTime) => {
  expect(getExitDeadline(parseTime('15:00:00'), parseTime(paidTime))).toEqual(
    parseTime(expectedTime),
  );
});
