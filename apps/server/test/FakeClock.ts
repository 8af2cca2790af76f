import type { Clock } from '../src/context';

/** A Friday noon in Manila. */
export const TEST_START_TIME = '2027-01-08T12:00:00+08:00';

/** Returns the same instant until `setTime` is called. */
export class FakeClock implements Clock {
  private instant = new Date(TEST_START_TIME);

  now(): Date {
    return new Date(this.instant);
  }

  setTime(instant: Date | string): void {
    this.instant = new Date(instant);
  }
}
