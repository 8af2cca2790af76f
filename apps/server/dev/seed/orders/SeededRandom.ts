import { requireFound } from '../../../src/errors';

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator. The same seed gives the same demo data on every run. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns an integer from `min` to `max`, both included. */
  nextInteger(min: number, max: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return min + Math.floor((this.state / MODULUS) * (max - min + 1));
  }

  pickOne<Item>(items: readonly Item[]): Item {
    return requireFound(items[this.nextInteger(0, items.length - 1)], 'item to pick');
  }

  /** Returns from 1 to `maxCount` distinct items. */
  pickSome<Item>(items: readonly Item[], maxCount: number): Item[] {
    const length = this.nextInteger(1, maxCount);
    return [...new Set(Array.from({ length }, () => this.pickOne(items)))];
  }
}
