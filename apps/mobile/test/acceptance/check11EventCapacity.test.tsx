import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../actions';
import { server, useAppServer } from '../appServer';
import { renderSignedInApp } from '../renderApp';

useAppServer();

async function openRegistrationForm({ capacity, registeredCount }) {
  const mall = await server.createMall();
  const event = await server.createEvent({
    mallId: mall.id,
    title: 'Cupcake workshop',
    capacity,
    registeredCount,
  });
  await renderSignedInApp({
    user: await server.createUser({ preferredMallId: mall.id }),
    link: 'mall',
  });
  await pressButton(/Cupcake workshop/);
  await pressButton('Register');
  return event;
}

it('blocks a headcount of 2 when 9 of 10 spots are taken', async () => {
  await openRegistrationForm({ capacity: 10, registeredCount: 9 });

  await pressButton('Increase headcount');

  expect(await screen.findByRole('button', { name: 'Register 2 people' })).toBeDisabled();
  expect(screen.getByText('Only 1 spot left. Try a smaller group.')).toBeOnTheScreen();
});

it('blocks a headcount of 2 when the ninth spot is taken while the form is open', async () => {
  const event = await openRegistrationForm({ capacity: 10, registeredCount: 8 });
  await pressButton('Increase headcount');
  await server.createRegistration({ eventId: event.id, userId: (await server.createUser()).id });

  fireEvent.press(screen.getByRole('button', { name: 'Register 2 people' }));

  await screen.findByRole('button', { name: 'Register 2 people', disabled: true, busy: false });
  expect(screen.getByText('Only 1 spot left. Try a smaller group.')).toBeOnTheScreen();
});

it('registers a headcount of 1 for the last spot', async () => {
  await openRegistrationForm({ capacity: 10, registeredCount: 9 });

  await pressButton('Register 1 person');

  expect(await screen.findByLabelText('Admits: 1 person')).toBeOnTheScreen();
});
