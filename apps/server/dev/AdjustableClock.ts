import type { Clock } from '../src/context';

/** Runs at the speed of the system clock, from any instant. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(instant: Date): void {
    this.offsetMs = instant.getTime() - Date.now();
  }
}
