import { and, eq, ne, sql } from 'drizzle-orm';
import { eventRegistrations, events } from '../../src/db/schema/events';
import { users } from '../../src/db/schema/users';
import { generateTicketCode } from '../../src/modules/events/registrations';
import type { SeedContext } from './SeedContext';

const MAX_HEADCOUNT = 4;

/** Registers the seeded shoppers until each event's guest list adds up to its `registeredCount`. */
export async function seedGuestLists({ tx, now, shopper }: SeedContext): Promise<void> {
  const guests = await tx
    .select({ userId: users.id, name: sql<string>`${users.name}` })
    .from(users)
    .where(and(eq(users.role, 'shopper'), ne(users.id, shopper.id)));
  const listedCount = sql`coalesce(sum(${eventRegistrations.headcount}), 0)`;
  const eventRows = await tx
    .select({
      eventId: events.id,
      missingCount: sql<number>`${events.registeredCount} - ${listedCount}`,
    })
    .from(events)
    .leftJoin(eventRegistrations, eq(eventRegistrations.eventId, events.id))
    .groupBy(events.id);

  const registrations = eventRows.flatMap(({ eventId, missingCount }) =>
    guests.slice(0, Math.ceil(missingCount / MAX_HEADCOUNT)).map((guest, index) => ({
      ...guest,
      eventId,
      headcount: Math.min(MAX_HEADCOUNT, missingCount - index * MAX_HEADCOUNT),
      ticketCode: generateTicketCode(),
      createdAt: now,
    })),
  );
  await tx.insert(eventRegistrations).values(registrations);
}
