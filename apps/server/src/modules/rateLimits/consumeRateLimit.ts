import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../db/database';
import { ApiError } from '../../errors';
import { hashToken } from '../../randomCodes';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts one attempt by `key`, across all server processes. Throws RATE_LIMITED above `maxCount`. */
export async function consumeRateLimit(db: Database, limit: RateLimit, key: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  try {
    // Hashed because `key` can be personal data, or longer than the column.
    await limiter.consume(hashToken(key));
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
