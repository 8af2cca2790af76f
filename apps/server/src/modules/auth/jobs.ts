import { subDays } from 'date-fns/subDays';
import { lt, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { authTokens, oneTimeCodes, rateLimits } from '../../db/schema/auth';
import { EVERY_HOUR, type Job } from '../../jobs/Job';

async function deleteExpiredCredentials({ db }: AppContext, now: Date): Promise<void> {
  await db.delete(authTokens).where(lt(authTokens.expiresAt, now));
  // A code's row outlives the code by a day, so that waiting does not reset its failed attempts.
  await db
    .delete(oneTimeCodes)
    .where(
      lt(sql`greatest(${oneTimeCodes.expiresAt}, ${oneTimeCodes.lockedUntil})`, subDays(now, 1)),
    );
  // rate-limiter-flexible reads the system clock, not `now`.
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}

export const authJobs: Job[] = [
  { name: 'deleteExpiredCredentials', schedule: EVERY_HOUR, run: deleteExpiredCredentials },
];
