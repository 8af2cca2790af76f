import { expect, it } from 'vitest';
import { formatOpeningHours, getStoreState, isOpenAt } from './storeHours';

it.each([
  ['10:00', '21:00', '09:59:59', false],
  ['10:00', '21:00', '10:00:00', true],
  ['10:00', '21:00', '21:00:00', false],
  ['17:00', '01:00', '00:30:00', true],
  ['17:00', '01:00', '01:00:00', false],
  ['08:00', '08:00', '07:59:59', true],
])('with hours %s to %s, at %s returns %s', (openTime, closeTime, time, expected) => {
  expect(isOpenAt({ openTime, closeTime }, `2027-01-08T${time}+08:00`)).toBe(expected);
});

it.each([
  ['12:00', 'paused'],
  ['22:00', 'closed'],
])('reports a paused store at %s as %s', (time, expected) => {
  const store = { openTime: '10:00', closeTime: '21:00', paused: true };

  expect(getStoreState(store, `2027-01-08T${time}:00+08:00`)).toBe(expected);
});

it.each([
  ['10:00', '21:00', '10:00 AM to 9:00 PM'],
  ['00:00', '00:00', '24 hours'],
])('formats the hours %s to %s', (openTime, closeTime, expected) => {
  expect(formatOpeningHours({ openTime, closeTime })).toBe(expected);
});
