import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../db/database';
import { ApiError } from '../../errors';
import { hashToken } from '../../randomCodes';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

function createLimiter(db: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

/** Counts one attempt by `key`, across all server processes. Throws RATE_LIMITED above `maxCount`. */
export async function consumeRateLimit(db: Database, limit: RateLimit, key: string): Promise<void> {
  try {
    // Hashed because `key` can be personal data, or longer than the column.
    await createLimiter(db, limit).consume(hashToken(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError(
      'RATE_LIMITED',
      `${limit.name} exceeds ${limit.maxCount} per ${limit.windowSeconds} seconds`,
      {
        retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
      },
    );
  }
}

/** Runs `action` as one attempt by `key`. The attempt does not count if `action` throws. */
export async function runRateLimited(
  db: Database,
  limit: RateLimit,
  key: string,
  action: () => Promise<void>,
): Promise<void> {
  await consumeRateLimit(db, limit, key);
  try {
    await action();
  } catch (error) {
    await createLimiter(db, limit).reward(hashToken(key));
    throw error;
  }
}
