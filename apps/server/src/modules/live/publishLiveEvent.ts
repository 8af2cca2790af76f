import type { LiveEvent } from '@pasyal/core/contracts/liveEvents';
import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Queryable } from '../../db/database';

export const LIVE_EVENT_CHANNEL = 'live_events';

export type Audience = `user:${string}` | `store:${string}`;

export interface LiveMessage {
  audiences: Audience[];
  /** `tokensRevoked` makes each server process check its sockets' tokens; clients never see it. */
  event: LiveEvent | { type: 'tokensRevoked' };
}

const notifyListeners = definePreparedQuery(db =>
  db
    .select({})
    .from(sql`pg_notify(${LIVE_EVENT_CHANNEL}, ${sql.placeholder('payload')})`)
    .prepare('notify_listeners'),
);

/** Reaches clients on every server process, once the surrounding transaction commits. */
export async function publishLiveEvent(
  db: Queryable,
  audiences: Audience[],
  event: LiveMessage['event'],
): Promise<void> {
  const message: LiveMessage = { audiences, event };
  await notifyListeners(db).execute({ payload: JSON.stringify(message) });
}
