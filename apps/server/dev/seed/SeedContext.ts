import type { Transaction } from '../../src/db/database';
import type { MallRow } from '../../src/db/schema/malls';
import type { UserRow } from '../../src/db/schema/users';
import type { MediaStorage } from '../../src/providers/MediaStorage';

export interface SeedContext {
  tx: Transaction;
  now: Date;
  mediaStorage: MediaStorage;
  malls: MallRow[];
  /** Pasyal Bay City: it has every brand, the test staff and the test shopper's orders. */
  mainMall: MallRow;
  shopper: UserRow;
}
