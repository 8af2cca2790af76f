import { beforeEach, expect, it } from 'vitest';
import { createAdminClient, createShopperClient, type TestClient } from '../../../test/clients';
import { createEvent, createRegistration } from '../../../test/helpers/events';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

let admin: TestClient;
let shopper: TestClient;
let path: string;

beforeEach(async () => {
  admin = await createAdminClient();
  shopper = await createShopperClient();
  const event = await createEvent({ title: 'Fun Run' });
  await createRegistration({
    eventId: event.id,
    userId: shopper.user.id,
    name: 'Maria Santos',
    headcount: 3,
    ticketCode: 'H7RM42KD9XQ2',
  });
  path = `/admin/events/${event.id}`;
});

async function saveChanges(changes: object) {
  const { body } = await admin.get(path);
  return admin.put(path).send({ ...body, ...changes });
}

function checkIn(ticketCode = 'H7RM42KD9XQ2') {
  return admin.post(`${path}/check-ins`).send({ ticketCode });
}

async function listNotificationTitles() {
  return (await shopper.get('/notifications')).body.items.map(item => item.title);
}

it('refuses to cancel an event that has ended', async () => {
  const event = await createEvent({ startsAt: new Date('2027-01-07T15:00:00+08:00') });

  expect((await admin.post(`/admin/events/${event.id}/cancellation`)).body.code).toBe(
    'EVENT_ENDED',
  );
});

it('refuses a capacity under registeredCount', async () => {
  const response = await saveChanges({ capacity: 2 });

  expect(response.body.details.fields).toEqual({
    capacity: 'Enter at least 3, the number already registered',
  });
});

it('keeps registrations that were made while the form was open', async () => {
  await saveChanges({ capacity: 3, registeredCount: 0 });

  expect((await admin.get(path)).body).toMatchObject({ capacity: 3, registeredCount: 3 });
});

it('notifies registrants of a new start time', async () => {
  await saveChanges({ startsAt: '2027-01-17T15:00:00+08:00' });

  expect(await listNotificationTitles()).toEqual(['Fun Run has a new time or place']);
});

it('sends no notification for a new description', async () => {
  await saveChanges({ description: 'Bring water' });

  expect(await listNotificationTitles()).toEqual([]);
});

it('notifies registrants of a cancellation', async () => {
  await admin.post(`${path}/cancellation`);

  expect(await listNotificationTitles()).toEqual(['Fun Run was cancelled']);
});

it('checks in a code that is typed in lower case with spaces', async () => {
  const response = await checkIn('h7rm 42kd 9xq2');

  expect(response.body).toMatchObject({
    name: 'Maria Santos',
    checkedInAt: '2027-01-08T04:00:00.000Z',
  });
});

it('adds the headcount to checkedInCount', async () => {
  await checkIn();

  expect((await admin.get(path)).body.checkedInCount).toBe(3);
});

it('filters registrations by check-in', async () => {
  await checkIn();

  expect((await admin.get(`${path}/registrations`).query({ checkedIn: false })).body.items).toEqual(
    [],
  );
});

it('accepts one of two concurrent check-ins', async () => {
  const responses = await Promise.all([checkIn(), checkIn()]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

it('returns EVENT_TICKET_UNKNOWN for an unknown code', async () => {
  expect((await checkIn('ZZZZ')).body.code).toBe('EVENT_TICKET_UNKNOWN');
});

it('names the event that a ticket belongs to', async () => {
  const otherEvent = await createEvent({ title: 'Pet Parade' });
  const { ticketCode } = await createRegistration({
    eventId: otherEvent.id,
    userId: shopper.user.id,
  });

  expect((await checkIn(ticketCode)).body.details).toEqual({ eventTitle: 'Pet Parade' });
});

it('refuses a check-in for a cancelled event', async () => {
  await admin.post(`${path}/cancellation`);

  expect((await checkIn()).body.code).toBe('EVENT_CANCELLED');
});
