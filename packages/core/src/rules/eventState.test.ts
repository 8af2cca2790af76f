import { expect, it } from 'vitest';
import { getEventState } from './eventState';

const event = {
  startsAt: '2027-01-16T09:00:00Z',
  capacity: 10,
  registeredCount: 9,
  isCancelled: false,
};

it.each([
  ['open', '08:59:59', {}],
  ['full', '08:59:59', { registeredCount: 10 }],
  ['started', '09:00:00', { registeredCount: 10 }],
  ['started', '20:59:59', {}],
  ['ended', '21:00:00', {}],
  ['cancelled', '21:00:00', { isCancelled: true }],
])('reports a 09:00 event as %s at %s with %j', (expected, time, overrides) => {
  expect(getEventState({ ...event, ...overrides }, new Date(`2027-01-16T${time}Z`))).toBe(expected);
});
