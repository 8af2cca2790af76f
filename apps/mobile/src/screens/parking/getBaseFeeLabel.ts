import type { ParkingTariff } from '@pasyal/core/contracts/parking';

export function getBaseFeeLabel({ baseHours }: ParkingTariff): string {
  if (baseHours === 0) return 'Entry fee';
  return baseHours === 1 ? 'First hour' : `First ${baseHours} hours`;
}
