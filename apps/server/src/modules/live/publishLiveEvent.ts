import type { LiveEvent } from '@pasyal/core/contracts/liveEvents';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';

export const LIVE_EVENT_CHANNEL = 'live_events';

export type Audience = `user:${string}` | `store:${string}`;

export interface LiveMessage {
  audiences: Audience[];
  /** `tokensRevoked` makes each server process check its sockets' tokens; clients never see it. */
  event: LiveEvent | { type: 'tokensRevoked' };
}

/** Reaches clients on every server process, once the surrounding transaction commits. */
export async function publishLiveEvent(
  db: Queryable,
  audiences: Audience[],
  event: LiveMessage['event'],
): Promise<void> {
  const message: LiveMessage = { audiences, event };
  await db.execute(sql`select pg_notify(${LIVE_EVENT_CHANNEL}, ${JSON.stringify(message)})`);
}
