import { test } from '../support/demoTest';
import { NARROW_SIZE } from '../support/Phone';

const LONG_NAME = 'The Grand Pasyal Anniversary Lantern Parade and Street Party';

test('event registration', async ({ phone, server, mall }) => {
  const user = await server.createUser({ preferredMallId: mall.id, name: null });
  await phone.captureStates('events', { user, link: 'events', text: 'Sunrise 5K fun run' });
  await phone.pressButton('My registrations');
  await phone.waitForText('No registrations yet');
  await phone.captureScreen('registrations-empty');
  await phone.pressButton('Browse events');

  await phone.pressButton(/Ube cupcake workshop/);
  await phone.pressButton('Register');
  await phone.pressButton('Register 1 person');
  await phone.captureScreen('event-registration-invalid');
  await phone.fillField('Name on the ticket', 'Test Shopper');
  await phone.captureScreen('event-registration-default');
  await phone.pressButton('Increase headcount');
  await phone.captureScreen('event-registration-disabled');
  await phone.captureAtSize('event-registration-narrow', NARROW_SIZE);

  await phone.openApp({ user, link: 'events' });
  await phone.pressButton(/Mobile esports cup/);
  await phone.waitForText('This event is full');
  await phone.captureScreen('event-full');

  await server.setClock('2027-03-01T12:00:00+08:00');
  await phone.openApp({ user, link: 'events' });
  await phone.waitForText('No events here yet');
  await phone.captureScreen('events-empty');
});

test('event with its ticket', async ({ phone, server, mall }) => {
  const user = await server.createUser({ preferredMallId: mall.id });
  const event = await server.getEventByTitle(mall.id, 'Paws on Parade');
  await phone.captureStates('event', {
    user,
    link: `events/${event.id}`,
    text: 'About this event',
  });

  await server.createRegistration({ eventId: event.id, userId: user.id, headcount: 2 });
  await phone.captureStates('event-ticket', {
    user,
    link: `events/${event.id}/ticket`,
    text: 'Admits',
  });
  await phone.openApp({ user, link: `events/${event.id}` });
  await phone.waitForText('View ticket');
  await phone.captureScreen('event-registered');
  await phone.pressButton('View ticket');
  await phone.pressButton('Cancel registration');
  await phone.captureScreen('event-ticket-cancel');
  await phone.pressButton('Yes, cancel it');
  await phone.waitForText('Registration cancelled');

  await server.setClock(event.startsAt);
  await phone.openApp({ user, link: `events/${event.id}` });
  await phone.waitForText('has started');
  await phone.captureScreen('event-started');
});

test('cancelled event with a long name', async ({ phone, server, mall }) => {
  const user = await server.createUser({ preferredMallId: mall.id });
  const funRun = await server.getEventByTitle(mall.id, 'Sunrise 5K fun run');
  const event = await server.createEvent({ mallId: mall.id, title: LONG_NAME });
  await server.createRegistration({ eventId: funRun.id, userId: user.id });
  await server.createRegistration({ eventId: event.id, userId: user.id, name: LONG_NAME });
  await server.cancelEventById(event.id);

  await phone.captureStates('registrations', {
    user,
    link: 'registrations',
    text: 'Past or cancelled',
  });
  await phone.pressButton(/Lantern Parade/);
  await phone.captureScreen('event-ticket-cancelled');
  await phone.openApp({ user, link: `events/${event.id}` });
  await phone.waitForText('won’t go ahead');
  await phone.captureAtSize('event-cancelled', NARROW_SIZE);
});
