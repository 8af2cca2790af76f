import { subMinutes } from 'date-fns/subMinutes';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../src/context';
import { malls } from '../src/db/schema/malls';
import { parkingTickets } from '../src/db/schema/parking';
import { generateDigits } from '../src/randomCodes';

const PARKED_MINUTES = 222;

/** Issues one ticket number at every mall with parking, so that it works at whichever is chosen. */
export async function issueParkingTicket({
  db,
  clock,
}: AppContext): Promise<{ message: string; ticketNo: string }> {
  const ticketNo = `PK${generateDigits(6)}`;
  const entryAt = subMinutes(clock.now(), PARKED_MINUTES);
  const parkingMalls = await db
    .select({ mallId: malls.id })
    .from(malls)
    .where(eq(malls.parkingEnabled, true));
  await db
    .insert(parkingTickets)
    .values(parkingMalls.map(({ mallId }) => ({ mallId, ticketNo, entryAt })));
  return { message: `Issued ticket ${ticketNo}`, ticketNo };
}
