import { beforeEach, expect, it } from 'vitest';
import { createAdminClient, createShopperClient, type TestClient } from '../../../test/clients';
import { createEvent, createRegistration } from '../../../test/helpers/events';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

let admin: TestClient;
let shopper: TestClient;
let eventPath: string;
let registration;

beforeEach(async () => {
  admin = await createAdminClient();
  shopper = await createShopperClient();
  const { id: eventId } = await createEvent({ title: 'Pet Fair' });
  eventPath = `/admin/events/${eventId}`;
  registration = await createRegistration({ eventId, userId: shopper.user.id, headcount: 3 });
});

it('releases the spots of a removed registration', async () => {
  await admin.delete(`${eventPath}/registrations/${registration.id}`).expect(204);

  expect((await admin.get(eventPath)).body.registeredCount).toBe(0);
});

it('notifies the shopper of a removed registration', async () => {
  await admin.delete(`${eventPath}/registrations/${registration.id}`);

  expect((await shopper.get('/notifications')).body.items).toMatchObject([
    { title: 'Your registration for Pet Fair was removed' },
  ]);
});

it("does not remove another event's registration", async () => {
  const otherEvent = await createEvent();

  const response = await admin.delete(
    `/admin/events/${otherEvent.id}/registrations/${registration.id}`,
  );

  expect(response.body.code).toBe('NOT_FOUND');
});

it('accepts a ticket again after its check-in is undone', async () => {
  const { id, ticketCode } = registration;
  await admin.post(`${eventPath}/check-ins`).send({ ticketCode });

  await admin.delete(`${eventPath}/check-ins/${id}`);

  expect((await admin.post(`${eventPath}/check-ins`).send({ ticketCode })).status).toBe(200);
});
