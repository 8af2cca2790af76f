import { describe, expect, it } from 'vitest';
import { calculateInstallment, findDefaultPlan, isPlanOffered } from './installments';

describe('calculateInstallment', () => {
  it.each([
    [3_000_000, 12, 0, 250_000],
    [3_007_900, 12, 0, 250_658],
    [3_000_000, 6, 3, 515_000],
  ])(
    'divides %d over %d months at %d percent into %d',
    (principal, months, interestPct, expectedMonthly) => {
      expect(calculateInstallment(principal, { months, interestPct }).monthlyCentavos).toBe(
        expectedMonthly,
      );
    },
  );

  it('rounds half a centavo up', () => {
    expect(calculateInstallment(600_003, { months: 6, interestPct: 0 }).monthlyCentavos).toBe(
      100_001,
    );
  });

  it('puts the remainder in the last month', () => {
    expect(calculateInstallment(1_000_000, { months: 3, interestPct: 0 })).toMatchObject({
      monthlyCentavos: 333_333,
      lastMonthCentavos: 333_334,
    });
  });
});

describe('isPlanOffered', () => {
  const plan = { id: 'plan', minAmountCentavos: 500_000 };
  const gadget = { category: 'gadgets' as const, installmentPlanIds: ['plan'] };

  it.each([
    [499_999, false],
    [500_000, true],
  ])('with a minimum of 500000 for a total of %d returns %s', (totalCentavos, isOffered) => {
    expect(isPlanOffered(plan, [gadget], totalCentavos)).toBe(isOffered);
  });

  it('requires a total of ₱1 from a plan without a minimum', () => {
    expect(isPlanOffered({ ...plan, minAmountCentavos: 0 }, [gadget], 99)).toBe(false);
  });

  it('requires every line to be from a gadgets store', () => {
    expect(isPlanOffered(plan, [gadget, { ...gadget, category: 'grocery' }], 900_000)).toBe(false);
  });

  it('requires every line to list the plan', () => {
    expect(isPlanOffered(plan, [gadget, { ...gadget, installmentPlanIds: [] }], 900_000)).toBe(
      false,
    );
  });
});

it('defaults to the longest of the plans with the lowest interest', () => {
  const plans = [
    { months: 3, interestPct: 0 },
    { months: 6, interestPct: 0 },
    { months: 12, interestPct: 5 },
  ];

  expect(findDefaultPlan(plans)).toEqual({ months: 6, interestPct: 0 });
});
