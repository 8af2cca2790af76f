import { expect, it } from 'vitest';
import { evaluateSameDay, getFulfillmentDate } from './sameDay';

const NOON = new Date('2027-01-08T12:00:00+08:00');
const EVENING = new Date('2027-01-08T19:05:00+08:00');
const VITAMINS = {
  productName: 'Vitamins',
  category: 'essentials',
  sameDayEligible: true,
} as const;
const JACKET = { productName: 'Jacket', category: 'fashion', sameDayEligible: false } as const;
const MEAL = { productName: 'Adobo', category: 'food', sameDayEligible: true } as const;

it.each([
  ['18:59:59', []],
  ['19:00:00', ['cutoff']],
  ['00:00:00', []],
])('at %s in Manila fails the conditions %j', (time, expectedConditions) => {
  const now = new Date(`2027-01-08T${time}+08:00`);

  expect(evaluateSameDay([VITAMINS], 8, now).failedConditions).toEqual(expectedConditions);
});

it.each([
  [10.0, true],
  [10.1, false],
])('at %d km sets isSameDay to %s', (distanceKm, isSameDay) => {
  expect(evaluateSameDay([VITAMINS], distanceKm, NOON).isSameDay).toBe(isSameDay);
});

it('lists every failed condition', () => {
  expect(evaluateSameDay([JACKET], 12, EVENING).failedConditions).toEqual([
    'cutoff',
    'distance',
    'items',
  ]);
});

it('names each ineligible product once', () => {
  expect(evaluateSameDay([JACKET, VITAMINS, JACKET], 5, NOON).ineligibleItemNames).toEqual([
    'Jacket',
  ]);
});

it.each([
  ['a next-day meal', true, MEAL, EVENING],
  ['a same-day meal', false, MEAL, NOON],
  ['next-day vitamins', false, VITAMINS, EVENING],
])('for %s sets suggestsPickup to %s', (_description, suggestsPickup, line, now) => {
  expect(evaluateSameDay([line], 5, now).suggestsPickup).toBe(suggestsPickup);
});

it('counts the next day from the date in Manila', () => {
  expect(getFulfillmentDate(false, new Date('2027-01-30T17:00:00Z'))).toBe('2027-02-01');
});
