import type { SameDayResult } from '../contracts/carts';
import type { StoreCategory } from '../contracts/enums';
import { addLocalDays, getInstant, getLocalDate } from './manilaTime';

export const SAME_DAY_CUTOFF_TIME = '19:00';
export const SAME_DAY_MAX_DISTANCE_KM = 10;

interface SameDayLine {
  productName: string;
  category: StoreCategory;
  sameDayEligible: boolean;
}

/** Tests each same-day condition for a delivery that is placed at `now`. */
export function evaluateSameDay(
  lines: SameDayLine[],
  distanceKm: number,
  now: Date,
): SameDayResult {
  const cutoffAt = getInstant(getLocalDate(now), SAME_DAY_CUTOFF_TIME);
  const ineligibleLines = lines.filter(line => !line.sameDayEligible);

  const failedConditions: SameDayResult['failedConditions'] = [];
  if (now >= cutoffAt) failedConditions.push('cutoff');
  if (distanceKm > SAME_DAY_MAX_DISTANCE_KM) failedConditions.push('distance');
  if (ineligibleLines.length > 0) failedConditions.push('items');

  const isSameDay = failedConditions.length === 0;
  return {
    isSameDay,
    failedConditions,
    ineligibleItemNames: [...new Set(ineligibleLines.map(line => line.productName))],
    cutoffAt: cutoffAt.toISOString(),
    maxDistanceKm: SAME_DAY_MAX_DISTANCE_KM,
    suggestsPickup: !isSameDay && lines.some(line => line.category === 'food'),
  };
}

export function getFulfillmentDate(isSameDay: boolean, now: Date): string {
  return addLocalDays(getLocalDate(now), isSameDay ? 0 : 1);
}
