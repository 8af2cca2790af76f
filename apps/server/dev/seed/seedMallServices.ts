import { addLocalDays, getInstant, getLocalDate } from '@pasyal/core/rules/manilaTime';
import { subHours } from 'date-fns/subHours';
import { getOnlyRow } from '../../src/db/database';
import { communities, memberships, posts } from '../../src/db/schema/communities';
import { eventRegistrations, events } from '../../src/db/schema/events';
import { parkingSessions, parkingTickets } from '../../src/db/schema/parking';
import { payments } from '../../src/db/schema/payments';
import { requireFound } from '../../src/errors';
import { generateTicketCode } from '../../src/modules/events/registrations';
import { TEST_SHOPPER } from '../testLogins';
import { createCoverArtwork, createTileArtwork, saveArtwork, type Artwork } from './artwork';
import { DEMO_COMMUNITIES, type DemoCommunity } from './demoCommunities';
import { ACOUSTIC_NIGHT, DEMO_EVENTS, type DemoEvent } from './demoEvents';
import type { SeedContext } from './SeedContext';
import { seedGuestLists } from './seedGuestLists';

const HOURS_SINCE_SHOPPER_JOINED = 72;

/** The side emojis lie outside the center square, which is all that an event card shows. */
function createWideArtwork(
  [left, center, right]: [string, string, string],
  background: Artwork['background'],
): Artwork {
  return {
    width: 1_170,
    height: 600,
    background,
    layers: [
      { emoji: left, x: 200, y: 400, size: 130, rotation: -12 },
      { emoji: center, x: 585, y: 305, size: 360 },
      { emoji: right, x: 975, y: 340, size: 140, rotation: 12 },
    ],
  };
}

/** Creates `demoEvent` at every mall, and returns its ID at the main mall. */
async function seedEvent(
  { tx, now, mediaStorage, malls, mainMall }: SeedContext,
  demoEvent: DemoEvent,
): Promise<string> {
  const { title, venue, description, capacity, registeredCount, emojis, background } = demoEvent;
  const imageUrl = await saveArtwork(mediaStorage, createWideArtwork(emojis, background));
  const localDate = addLocalDays(getLocalDate(now), demoEvent.daysFromToday);
  const startsAt = getInstant(localDate, demoEvent.localTime);
  const event = { title, venue, description, capacity, registeredCount, imageUrl, startsAt };
  const rows = await tx
    .insert(events)
    .values(malls.map(mall => ({ ...event, mallId: mall.id })))
    .returning();
  return getOnlyRow(rows.filter(row => row.mallId === mainMall.id)).id;
}

async function seedCommunity(
  { tx, now, mediaStorage, shopper }: SeedContext,
  demoCommunity: DemoCommunity,
  eventIds: Map<DemoEvent, string>,
): Promise<void> {
  const { name, description, iconEmoji, tint, coverEmojis, coverBackground } = demoCommunity;
  const iconUrl = await saveArtwork(mediaStorage, createTileArtwork(iconEmoji, tint));
  const coverUrl = await saveArtwork(
    mediaStorage,
    createCoverArtwork(coverEmojis, coverBackground),
  );
  const memberCount = demoCommunity.isJoinedByShopper ? 1 : 0;
  const { id: communityId } = getOnlyRow(
    await tx
      .insert(communities)
      .values({ name, description, iconUrl, coverUrl, memberCount })
      .returning(),
  );

  for (const { hoursAgo, body, exclusive, emojis, event } of demoCommunity.posts) {
    await tx.insert(posts).values({
      communityId,
      body,
      exclusive,
      imageUrl:
        emojis && (await saveArtwork(mediaStorage, createWideArtwork(emojis, [tint, tint]))),
      eventId: event && eventIds.get(event),
      createdAt: subHours(now, hoursAgo),
    });
  }
  if (demoCommunity.isJoinedByShopper) {
    const joinedAt = subHours(now, HOURS_SINCE_SHOPPER_JOINED);
    await tx
      .insert(memberships)
      .values({ communityId, userId: shopper.id, joinedAt, lastReadAt: joinedAt });
  }
}

async function seedParkingReceipt({ tx, now, mainMall, shopper }: SeedContext): Promise<void> {
  const localDate = addLocalDays(getLocalDate(now), -5);
  const paidAt = getInstant(localDate, '18:30');
  const feeCentavos = 7_000;
  const payer = { userId: shopper.id, mallId: mainMall.id };
  const ticket = getOnlyRow(
    await tx
      .insert(parkingTickets)
      .values({
        mallId: mainMall.id,
        ticketNo: 'BC198342',
        entryAt: getInstant(localDate, '14:48'),
        exitAt: getInstant(localDate, '18:39'),
      })
      .returning(),
  );
  const session = getOnlyRow(
    await tx
      .insert(parkingSessions)
      .values({
        ...payer,
        ticketId: ticket.id,
        feeCentavos,
        status: 'paid',
        quotedAt: paidAt,
        paidAt,
      })
      .returning(),
  );
  await tx.insert(payments).values({
    ...payer,
    parkingSessionId: session.id,
    method: 'wallet',
    status: 'paid',
    amountCentavos: feeCentavos,
    capturedCentavos: feeCentavos,
    createdAt: paidAt,
    paidAt,
  });
}

export async function seedMallServices(context: SeedContext): Promise<void> {
  const eventIds = new Map<DemoEvent, string>();
  for (const demoEvent of DEMO_EVENTS) eventIds.set(demoEvent, await seedEvent(context, demoEvent));
  await context.tx.insert(eventRegistrations).values({
    eventId: requireFound(eventIds.get(ACOUSTIC_NIGHT), ACOUSTIC_NIGHT.title),
    userId: context.shopper.id,
    name: TEST_SHOPPER.name,
    headcount: 2,
    ticketCode: generateTicketCode(),
    createdAt: context.now,
  });
  await seedGuestLists(context);

  for (const demoCommunity of DEMO_COMMUNITIES)
    await seedCommunity(context, demoCommunity, eventIds);
  await seedParkingReceipt(context);
}
