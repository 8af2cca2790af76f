import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { renderSignedInApp, restartApp } from '../../../test/renderApp';
import { waitUntilCached } from '../../../test/shopping';

let mallId;
let user;

useAppServer();

beforeEach(async () => {
  mallId = (await server.createMall({ name: 'Pasyal Bay City' })).id;
  user = await server.createUser({ preferredMallId: mallId });
});

/** Creates an event that the user's registration for 3 people fills. */
async function createRegisteredEvent() {
  const event = await server.createEvent({ mallId, capacity: 3 });
  await server.createRegistration({
    eventId: event.id,
    userId: user.id,
    headcount: 3,
    ticketCode: 'H7RM42QXK9TB',
  });
  return event;
}

it('lists the events of the mall that the filter selects', async () => {
  const otherMall = await server.createMall({ name: 'Pasyal Cebu' });
  await server.createEvent({ mallId: otherMall.id, title: 'Sinulog dance class' });
  await renderSignedInApp({ user, link: 'events' });

  await pressButton('Pasyal Bay City');
  await pressControl('radio', /Pasyal Cebu/);

  expect(await screen.findByText('Sinulog dance class')).toBeOnTheScreen();
});

it('shows the ticket after registering', async () => {
  const event = await server.createEvent({ mallId });
  await renderSignedInApp({ user, link: `events/${event.id}` });

  await pressButton('Register');
  await fillField('Name on the ticket', 'Guest Name');
  await pressButton('Increase headcount');
  await pressButton('Register 2 people');

  expect(await screen.findByLabelText('Name: Guest Name')).toBeOnTheScreen();
  expect(screen.getByLabelText('Admits: 2 people')).toBeOnTheScreen();
});

it.each([
  [/This event is full/, { capacity: 5, registeredCount: 5 }],
  [/This event has started/, { startsAt: new Date('2027-01-08T11:00:00+08:00') }],
  [/This event was cancelled/, { cancelledAt: new Date('2027-01-07') }],
])('disables Register with the reason %s', async (reason, overrides) => {
  const event = await server.createEvent({ mallId, ...overrides });

  await renderSignedInApp({ user, link: `events/${event.id}` });

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Register' })).toBeDisabled();
});

it('lowers the headcount of a registration for a full event', async () => {
  const event = await createRegisteredEvent();
  await renderSignedInApp({ user, link: `events/${event.id}/ticket` });

  await pressButton('Change registration');
  await pressButton('Decrease headcount');
  await pressButton('Save changes');

  expect(await screen.findByLabelText('Admits: 2 people')).toBeOnTheScreen();
});

it('removes a cancelled registration from My registrations', async () => {
  await createRegisteredEvent();
  await renderSignedInApp({ user, link: 'registrations' });

  await pressButton(/You’re going/);
  await pressButton('Cancel registration');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('No registrations yet')).toBeOnTheScreen();
});

it('removes the QR code from an open ticket when the event is cancelled', async () => {
  const event = await createRegisteredEvent();
  await renderSignedInApp({ user, link: `events/${event.id}/ticket` });
  await screen.findByRole('img', { name: /QR code/ });

  await server.cancelEventById(event.id);

  await screen.findByText('This event was cancelled');
  expect(screen.queryByRole('img', { name: /QR code/ })).toBeNull();
});

it('shows a ticket that was never opened after an offline restart', async () => {
  const event = await createRegisteredEvent();
  const services = await renderSignedInApp({ user, link: 'mall' });
  await waitUntilCached(services, 'H7RM42QXK9TB');
  services.network.setConnected(false);

  restartApp({ services, link: `events/${event.id}/ticket` });

  expect(await screen.findByRole('img', { name: 'QR code for H7RM 42QX K9TB' })).toBeOnTheScreen();
});

it('keeps a stored ticket for offline use when a notification arrives on another screen', async () => {
  const event = await createRegisteredEvent();
  const services = await renderSignedInApp({ user, link: 'registrations' });
  await waitUntilCached(services, 'H7RM42QXK9TB');
  // Orders has no subscription to the registrations, which the notification invalidates.
  restartApp({ services, link: 'orders' });
  await screen.findByText('No orders yet');
  services.pushChannel.emitEvent({
    type: 'notificationCreated',
    title: 'Order accepted',
    link: 'orders',
  });
  await screen.findByText('Order accepted');
  services.network.setConnected(false);

  await pressControl('tab', 'Mall');
  await pressButton(/My registrations/);
  await pressButton(new RegExp(event.title));

  expect(await screen.findByRole('img', { name: 'QR code for H7RM 42QX K9TB' })).toBeOnTheScreen();
});
