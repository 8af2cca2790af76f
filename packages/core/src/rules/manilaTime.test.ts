import { expect, it } from 'vitest';
import {
  addLocalDays,
  formatDay,
  formatLocalTime,
  formatTime,
  getEndOfLocalDate,
  getLocalDate,
  getLocalTime,
} from './manilaTime';

it.each([
  ['2027-01-08T15:59:59Z', '2027-01-08'],
  ['2027-01-08T16:00:00Z', '2027-01-09'],
])('returns the Manila date of %s', (instant, expected) => {
  expect(getLocalDate(instant)).toBe(expected);
});

it('truncates the time of day to minutes', () => {
  expect(getLocalTime('2027-01-08T10:59:59Z')).toBe('18:59');
});

it('ends a "valid until" date at 23:59:59 in Manila', () => {
  expect(getEndOfLocalDate('2027-01-31').toISOString()).toBe('2027-01-31T15:59:59.999Z');
});

it('adds days across a year boundary', () => {
  expect(addLocalDays('2026-12-31', 1)).toBe('2027-01-01');
});

it('formats an instant on the 12-hour clock in Manila', () => {
  expect(formatTime('2027-01-08T09:42:00Z')).toBe('5:42 PM');
});

it('formats a time of day on the 12-hour clock', () => {
  expect(formatLocalTime('00:30')).toBe('12:30 AM');
});

it.each([
  ['2027-01-08T00:00:00+08:00', 'Today'],
  ['2027-01-09T00:00:00+08:00', 'Tomorrow'],
  ['2027-01-07T23:59:59+08:00', 'Yesterday'],
  ['2027-01-05T12:00:00+08:00', 'Jan 5'],
  ['2026-12-24T12:00:00+08:00', 'Dec 24, 2026'],
])('formats the day of %s as %s', (instant, expected) => {
  expect(formatDay(instant, '2027-01-08T18:30:00+08:00')).toBe(expected);
});
